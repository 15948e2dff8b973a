import { randomInt } from "node:crypto";

import { POOL_STATUS } from "../domain/constants.js";
import { MINUTE_MS } from "../domain/durations.js";
import { DomainError, REASON } from "../domain/errors.js";
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from "../domain/inviteCode.js";
import { collections, getMembershipRef, getPoolRef } from "../lib/collections.js";
import { getDocuments } from "../lib/documents.js";
import { db } from "../lib/firebase.js";
import { consumeRateLimit } from "../lib/rateLimit.js";

const INVITE_RATE_LIMIT = { scope: "invite", maxCount: 30, windowMs: 10 * MINUTE_MS };

function generateInviteCode() {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join("");
}

function createInvalidCodeError() {
  return new DomainError(
    REASON.INVITE_CODE_INVALID,
    "inviteCode matches no draft with open invites",
  );
}

/** Reads, then writes: it must be the transaction's last read. */
export async function reserveInviteCode(transaction, poolId) {
  const ref = collections.inviteCodes.doc(generateInviteCode());
  const existing = await transaction.get(ref);
  if (existing.exists) return reserveInviteCode(transaction, poolId);

  transaction.create(ref, { poolId });
  return ref.id;
}

/** Runs in its own transaction, so that a lookup that is then refused still counts. */
export function countInviteLookup(userId) {
  return db.runTransaction((transaction) =>
    consumeRateLimit(transaction, INVITE_RATE_LIMIT, userId),
  );
}

/** Returns the pool of `inviteCode`, and the membership of `userId` in it or null. */
export async function resolveInviteCode(transaction, inviteCode, userId) {
  const [invite] = await getDocuments(transaction, [collections.inviteCodes.doc(inviteCode)]);
  if (!invite) throw createInvalidCodeError();

  const [pool, membership] = await getDocuments(transaction, [
    getPoolRef(invite.poolId),
    getMembershipRef(invite.poolId, userId),
  ]);
  return { pool, membership };
}

export function assertInvitesOpen(pool) {
  if (pool.status !== POOL_STATUS.DRAFT || !pool.inviteActive) throw createInvalidCodeError();
}
