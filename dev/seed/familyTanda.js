// A pool in mid-cycle: round 1 settled, round 2 missing one share, round 3 due in three days.
import { HOUR_MS } from "@rondara/functions/domain/durations";

import { backdatePool } from "../backend/backdating.js";
import { addMessages, addReport } from "../backend/chat.js";
import {
  confirmSentShares,
  disputeShare,
  sendShare,
  settleRound,
} from "../backend/contributions.js";
import { createActivePool, getDateFromToday, requestSwap } from "../backend/pools.js";

async function seedChat(poolId, [maya, amara, luis, fatima, , kwame]) {
  const buildMessage = (sender, hoursAgo, text) => ({
    sender,
    text,
    sentAt: Date.now() - hoursAgo * HOUR_MS,
  });
  const [messageId] = await addMessages(poolId, [
    buildMessage(kwame, 50, "Double your money in a week! Send me $50 and I will show you how."),
    buildMessage(amara, 26, "Sent mine by Zelle this morning."),
    buildMessage(fatima, 25.5, "Got it, thank you! This pays the school fees."),
    buildMessage(luis, 2, "I left the cash with your sister."),
    buildMessage(maya, 0.6, "Mine goes out Monday, right after payday."),
    buildMessage(fatima, 0.5, "Perfect."),
    buildMessage(fatima, 0.49, "شكرًا لكم جميعًا!"),
  ]);
  await addReport({ poolId, messageId, reporter: amara, reason: "scam" });
}

export async function seedFamilyTanda(users) {
  const [maya, amara, luis, fatima, joy, kwame, omar, ines] = users;
  const pool = await createActivePool({
    captain: maya,
    members: [amara, luis, fatima, joy, maya, kwame, omar, ines],
    terms: { name: "Family Tanda", frequency: "biweekly", startDate: getDateFromToday(1) },
  });
  const { poolId } = pool;

  await settleRound(pool, 0, { method: "zelle" });
  await backdatePool(poolId, 14);

  for (const payer of [amara, fatima, joy, maya, omar, ines]) {
    await sendShare({ poolId, payer, recipient: luis }, { method: "cash" });
  }
  await confirmSentShares(poolId, luis);
  await backdatePool(poolId, 11);

  const getCurrentShare = (payer) => ({ poolId, payer, recipient: fatima });
  await sendShare(getCurrentShare(amara), { method: "zelle" });
  await sendShare(getCurrentShare(joy), { method: "venmo" });
  await confirmSentShares(poolId, fatima);
  await sendShare(getCurrentShare(kwame), { method: "bank" });
  await backdatePool(poolId, 1);

  await disputeShare(getCurrentShare(kwame), { note: "Nothing in my account yet" });
  await sendShare(getCurrentShare(luis), { method: "cash", note: "Left it with Ana" });
  await sendShare(getCurrentShare(ines), { method: "zelle" });
  await requestSwap(poolId, omar, maya, "My rent goes up next month. Could I go earlier?");
  await seedChat(poolId, users);
}
