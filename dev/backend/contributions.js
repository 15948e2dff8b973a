// A share is `{ poolId, payer, recipient }`.
import { randomUUID } from "node:crypto";

import { callFunction } from "./callables.js";
import { listDocuments, readDocument } from "./database.js";
import { createActivePool } from "./pools.js";

export function getShare({ poolId, members }, { payerIndex, roundIndex }) {
  return { poolId, payer: members[payerIndex], recipient: members[roundIndex] };
}

export function readContribution({ poolId, payer, recipient }) {
  return readDocument(`contributions/${poolId}_${recipient.id}_${payer.id}`);
}

export function buildActionInput(action, contributions, fields = {}) {
  const [{ poolId, recipientUserId }] = contributions;
  const targets = contributions.map(({ payerUserId, version }) => ({
    payerUserId,
    expectedVersion: version,
  }));
  return { poolId, recipientUserId, clientActionId: randomUUID(), action, targets, ...fields };
}

export async function applyAction(actor, action, share, fields) {
  const input = buildActionInput(action, [await readContribution(share)], fields);
  return callFunction(actor, "applyContributionAction", input);
}

export function sendShare(share, fields) {
  return applyAction(share.payer, "send", share, fields);
}

export function confirmShare(share) {
  return applyAction(share.recipient, "confirm", share);
}

export function disputeShare(share, fields) {
  return applyAction(share.recipient, "dispute", share, fields);
}

export async function sendAllShares({ poolId, members }, roundIndex, fields) {
  const recipient = members[roundIndex];
  for (const payer of members.filter((member) => member !== recipient)) {
    await sendShare({ poolId, payer, recipient }, fields);
  }
}

export async function buildConfirmAllInput(poolId, recipient) {
  const filters = { poolId, recipientUserId: recipient.id, status: "sent" };
  return buildActionInput("confirm", await listDocuments("contributions", filters));
}

export async function confirmSentShares(poolId, recipient) {
  return callFunction(
    recipient,
    "applyContributionAction",
    await buildConfirmAllInput(poolId, recipient),
  );
}

export async function settleRound(pool, roundIndex, fields) {
  await sendAllShares(pool, roundIndex, fields);
  await confirmSentShares(pool.poolId, pool.members[roundIndex]);
}

export async function createCompletedPool(options) {
  const pool = await createActivePool(options);
  for (const roundIndex of pool.members.keys()) {
    await settleRound(pool, roundIndex);
  }
  return pool;
}
