import { backdatePool } from "../backend/backdating.js";
import { confirmSentShares, sendShare, settleRound } from "../backend/contributions.js";
import {
  cancelPool,
  createActivePool,
  createDraftPool,
  decideJoinRequest,
  getDateFromToday,
  requestToJoin,
} from "../backend/pools.js";

export async function seedDraft([maya, amara, luis, , joy, kwame, omar]) {
  const pool = await createDraftPool({
    members: [maya, amara, luis, joy],
    terms: {
      name: "Wedding fund",
      goal: "Joy's wedding in the summer",
      amount: 20000,
      frequency: "monthly",
      seats: 6,
      startDate: getDateFromToday(23),
    },
  });
  await requestToJoin(pool.poolId, kwame);
  await decideJoinRequest(pool, kwame, false);
  await requestToJoin(pool.poolId, omar);
}

/** Imported from paper after its first round. The first sample user receives the current pot. */
export async function seedImportedPool([maya, amara, luis, fatima, joy]) {
  const { poolId } = await createActivePool({
    members: [fatima, maya, amara, luis, joy],
    terms: {
      name: "Accra trip",
      amount: 25000,
      frequency: "monthly",
      startDate: getDateFromToday(-12),
      paperRoundCount: 1,
      swapsRequireApproval: true,
    },
  });
  await sendShare({ poolId, payer: joy, recipient: maya }, { method: "zelle" });
  await confirmSentShares(poolId, maya);
  await sendShare({ poolId, payer: amara, recipient: maya }, { method: "zelle" });
  await sendShare(
    { poolId, payer: luis, recipient: maya },
    { method: "cash", note: "In the blue envelope" },
  );
}

export async function seedCompletedPool([maya, , luis, , joy]) {
  const pool = await createActivePool({
    captain: maya,
    members: [luis, maya, joy],
    terms: { name: "New laptops", amount: 30000, seats: 3, startDate: getDateFromToday(1) },
  });
  for (const roundIndex of pool.members.keys()) {
    await settleRound(pool, roundIndex, { method: "venmo" });
    await backdatePool(pool.poolId, 7);
  }
}

export async function seedCancelledPool([maya, amara, , , joy, , , ines]) {
  const pool = await createActivePool({
    members: [ines, joy, maya, amara],
    terms: { name: "Market stall susu", amount: 5000, startDate: getDateFromToday(1) },
  });
  await settleRound(pool, 0, { method: "cash" });
  await sendShare({ poolId: pool.poolId, payer: amara, recipient: joy }, { method: "cash" });
  await backdatePool(pool.poolId, 5);
  await cancelPool(pool);
  await backdatePool(pool.poolId, 20);
}

export async function seedThirtySeatPool([maya, amara, ...others]) {
  const { poolId } = await createActivePool({
    members: [amara, ...others.toSpliced(10, 0, maya)],
    terms: {
      name: "St. Mary's parish and neighbours' circle",
      amount: 2500,
      startDate: getDateFromToday(5),
    },
  });
  const sendShares = async (payers) => {
    for (const payer of payers)
      await sendShare({ poolId, payer, recipient: amara }, { method: "cash" });
  };
  await sendShares(others.slice(8, 20));
  await confirmSentShares(poolId, amara);
  await sendShares(others.slice(20, 24));
}
