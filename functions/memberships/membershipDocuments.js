import { MEMBERSHIP_STATUS } from "../domain/constants.js";
import { CLOSED_LISTING_DURATION_MS, LISTED_INDEFINITELY } from "../domain/pools.js";
import { pickTerms } from "../domain/terms.js";

/** What someone who holds the code, but cannot read the pool, may know about it. */
export function buildPoolPreview(pool) {
  return {
    ...pickTerms(pool),
    status: pool.status,
    captainId: pool.captainId,
    captainName: pool.displayNames[pool.captainId] ?? null,
  };
}

export function buildMembership(pool, user) {
  return {
    poolId: pool.id,
    userId: user.id,
    displayName: user.displayName,
    status: MEMBERSHIP_STATUS.REQUESTED,
    turnIndex: null,
    preview: buildPoolPreview(pool),
    inviteCode: null,
    paymentMethods: [],
    contributionStates: {},
    requestedAt: Date.now(),
    decidedAt: null,
    listedUntil: LISTED_INDEFINITELY,
  };
}

/** Payment details are copied at approval, because the Captain can read any membership. */
export function buildApprovalFields(user, turnIndex) {
  return {
    status: MEMBERSHIP_STATUS.APPROVED,
    turnIndex,
    preview: null,
    paymentMethods: user.paymentMethods,
    decidedAt: Date.now(),
    listedUntil: LISTED_INDEFINITELY,
  };
}

/** A declined or removed user keeps a preview for the notice on Home. One who left does not. */
export function buildExitFields(pool, status) {
  const now = Date.now();
  return {
    status,
    turnIndex: null,
    preview: status === MEMBERSHIP_STATUS.LEFT ? null : buildPoolPreview(pool),
    inviteCode: null,
    paymentMethods: [],
    decidedAt: now,
    listedUntil: now + CLOSED_LISTING_DURATION_MS,
  };
}
