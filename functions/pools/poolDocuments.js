import { LOG_TYPE, POOL_STATUS } from "../domain/constants.js";
import { DomainError, REASON } from "../domain/errors.js";
import { CLOSED_LISTING_DURATION_MS, LISTED_INDEFINITELY } from "../domain/pools.js";
import { reserveInviteCode } from "../invites/inviteCodes.js";
import { getMembershipRef, getPoolRef, getUserRef } from "../lib/collections.js";
import { getDocuments } from "../lib/documents.js";
import { appendLogEntry } from "../lib/log.js";
import { assertUserExists } from "../lib/users.js";
import { buildApprovalFields, buildMembership } from "../memberships/membershipDocuments.js";

/** An outsider receives the same refusal whether or not the pool exists. */
export function assertMember(pool, user) {
  assertUserExists(user);
  if (!pool?.memberIds.includes(user.id)) {
    throw new DomainError(REASON.NOT_MEMBER, `user ${user.id} is not a member of the pool`);
  }
}

/** Reads a pool for a caller who must have an account and be one of its members. */
export async function getMemberPool(transaction, poolId, userId) {
  const [pool, user] = await getDocuments(transaction, [getPoolRef(poolId), getUserRef(userId)]);
  assertMember(pool, user);
  return pool;
}

/** Writes a draft with its Captain's membership and log entry. Call it after all other reads. */
export async function createDraft(transaction, { poolId, captain, terms, timeZone }) {
  const pool = {
    ...terms,
    status: POOL_STATUS.DRAFT,
    captainId: captain.id,
    timeZone,
    inviteCode: await reserveInviteCode(transaction, poolId),
    inviteActive: true,
    memberIds: [captain.id],
    displayNames: { [captain.id]: captain.displayName },
    joinRequestCount: 0,
    rounds: [],
    nextPoolId: null,
    createdAt: Date.now(),
    startedAt: null,
    closedAt: null,
    listedUntil: LISTED_INDEFINITELY,
  };
  const draft = { ...pool, id: poolId };

  transaction.create(getPoolRef(poolId), pool);
  transaction.create(getMembershipRef(poolId, captain.id), {
    ...buildMembership(draft, captain),
    ...buildApprovalFields(captain, 0),
  });
  appendLogEntry(transaction, { poolId, actorUserId: captain.id, type: LOG_TYPE.CREATED });
  return draft;
}

/** `pools.memberIds` is the turn order, and each membership's `turnIndex` mirrors it. */
export function writeTurnOrder(transaction, pool, memberIds) {
  transaction.update(getPoolRef(pool.id), { memberIds });
  memberIds.forEach((userId, turnIndex) => {
    if (pool.memberIds[turnIndex] !== userId) {
      transaction.update(getMembershipRef(pool.id, userId), { turnIndex });
    }
  });
}

/** Sets a final `status` and starts the period after which Home stops reading the pool. */
export function closePool(transaction, pool, status) {
  const closedAt = Date.now();
  const listedUntil = closedAt + CLOSED_LISTING_DURATION_MS;
  transaction.update(getPoolRef(pool.id), {
    status,
    inviteActive: false,
    joinRequestCount: 0,
    closedAt,
    listedUntil,
  });
  for (const userId of pool.memberIds) {
    transaction.update(getMembershipRef(pool.id, userId), { listedUntil });
  }
}

export function listOtherMemberIds(pool, userId) {
  return pool.memberIds.filter((memberId) => memberId !== userId);
}
