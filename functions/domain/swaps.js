import { ROUND_STATUS, SWAP_STATUS } from "./constants.js";
import { getRoundStatus } from "./rounds.js";

export const UNDECIDED_SWAP_STATUSES = [SWAP_STATUS.PENDING, SWAP_STATUS.AWAITING_CAPTAIN];

/** Expiry is derived from `expiresAt`, so no scheduled job has to store it. */
export function getSwapStatus(swapRequest, now) {
  const isExpired =
    UNDECIDED_SWAP_STATUSES.includes(swapRequest.status) && now >= swapRequest.expiresAt;
  return isExpired ? SWAP_STATUS.EXPIRED : swapRequest.status;
}

export function isSwapUndecided(swapRequest, now) {
  return UNDECIDED_SWAP_STATUSES.includes(getSwapStatus(swapRequest, now));
}

/** Returns the user whose answer the request is waiting for, or null. */
export function getSwapDeciderId(swapRequest, pool, now) {
  const status = getSwapStatus(swapRequest, now);
  if (status === SWAP_STATUS.PENDING) return swapRequest.toUserId;
  return status === SWAP_STATUS.AWAITING_CAPTAIN ? pool.captainId : null;
}

export function isSwapParty(swapRequest, userId) {
  return swapRequest.fromUserId === userId || swapRequest.toUserId === userId;
}

/** A Captain who is one of the two members has already agreed, and is not asked twice. */
export function needsCaptainApproval(pool, swapRequest) {
  return pool.swapsRequireApproval && !isSwapParty(swapRequest, pool.captainId);
}

export function isRoundSwappable(round, now) {
  return getRoundStatus(round, now) === ROUND_STATUS.UPCOMING;
}

/** Returns the pool's `memberIds` and `rounds` with the two turns exchanged. */
export function exchangeTurns(pool, { fromTurn, toTurn }) {
  const memberIds = [...pool.memberIds];
  memberIds[fromTurn] = pool.memberIds[toTurn];
  memberIds[toTurn] = pool.memberIds[fromTurn];
  const rounds = pool.rounds.map((round) => ({
    ...round,
    recipientUserId: memberIds[round.index],
  }));
  return { memberIds, rounds };
}
