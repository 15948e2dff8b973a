import { POOL_STATUS } from "./constants.js";
import { DAY_MS } from "./durations.js";
import { DomainError, REASON } from "./errors.js";

// Home reads only pools and memberships whose listedUntil is in the future, so its cost does not
// grow with the number of finished pools.
export const LISTED_INDEFINITELY = Number.MAX_SAFE_INTEGER;
export const CLOSED_LISTING_DURATION_MS = 90 * DAY_MS;

const REASON_BY_POOL_STATUS = {
  [POOL_STATUS.DRAFT]: REASON.POOL_NOT_STARTED,
  [POOL_STATUS.ACTIVE]: REASON.POOL_STARTED,
  [POOL_STATUS.COMPLETED]: REASON.POOL_COMPLETED,
  [POOL_STATUS.CANCELLED]: REASON.POOL_CANCELLED,
};

export function isPoolClosed(pool) {
  return pool.status === POOL_STATUS.COMPLETED || pool.status === POOL_STATUS.CANCELLED;
}

/** A pool that has not started is planned for all of its seats. */
export function getRoundCount(pool) {
  return pool.rounds.length || pool.seats;
}

export function assertCaptain(pool, userId) {
  if (pool.captainId !== userId) {
    throw new DomainError(REASON.NOT_CAPTAIN, `user ${userId} is not captainId of pool ${pool.id}`);
  }
}

export function assertNotCaptain(pool, userId) {
  if (pool.captainId === userId) {
    throw new DomainError(
      REASON.CAPTAIN_CANNOT_LEAVE,
      `user ${userId} is captainId of pool ${pool.id}`,
    );
  }
}

export function assertPoolStatus(pool, expectedStatus) {
  if (pool.status !== expectedStatus) {
    throw new DomainError(
      REASON_BY_POOL_STATUS[pool.status],
      `status of pool ${pool.id} must be ${expectedStatus}, found ${pool.status}`,
    );
  }
}

/** Rejects a request that was made from an outdated member list. */
export function assertSameMembers(pool, memberIds) {
  const hasSameMembers =
    memberIds.length === pool.memberIds.length &&
    pool.memberIds.every((userId) => memberIds.includes(userId));
  if (!hasSameMembers) {
    throw new DomainError(
      REASON.MEMBERS_CHANGED,
      `memberIds must list each member of pool ${pool.id} once`,
    );
  }
}
