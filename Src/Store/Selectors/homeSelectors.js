import { createSelector } from "@reduxjs/toolkit";
import { CONTRIBUTION_STATUS, POOL_STATUS } from "@rondara/functions/domain/constants";
import { isUnsent } from "@rondara/functions/domain/contributions";
import { isPoolClosed } from "@rondara/functions/domain/pools";
import {
  findRecipientRound,
  getCurrentRound,
  isRoundOverdue,
  isRoundSettled,
} from "@rondara/functions/domain/rounds";
import { getSwapDeciderId } from "@rondara/functions/domain/swaps";

import { sortByKey } from "../../Utils/collections";
import { selectContributionsToConfirm, selectOwnShares } from "./contributionSelectors";
import { selectActivePools, selectPools, selectSwapRequests } from "./poolSelectors";
import { selectNow, selectToday, selectUserId } from "./sessionSelectors";

function findEarliest(items) {
  return sortByKey(items, ({ round }) => round.dueDate)[0] ?? null;
}

/** `{ pool, round }` of the share that the user has to send next, or null. */
export const selectNextPayment = createSelector([selectOwnShares], (shares) =>
  findEarliest(shares.filter(({ contribution }) => isUnsent(contribution))),
);

/** `{ pool, round }` of the pot that the user receives next, or null. */
export const selectNextPot = createSelector([selectActivePools, selectUserId], (pools, userId) =>
  findEarliest(
    pools
      .map((pool) => ({ pool, round: findRecipientRound(pool.rounds, userId) }))
      .filter(({ round }) => !isRoundSettled(round)),
  ),
);

/** Active pools by next due date, then drafts. */
export const selectRunningPools = createSelector(
  [selectPools, selectActivePools, selectNow],
  (pools, activePools, now) => [
    ...sortByKey(activePools, (pool) => getCurrentRound(pool.rounds, now).dueDate),
    ...sortByKey(
      pools.filter(({ status }) => status === POOL_STATUS.DRAFT),
      ({ createdAt }) => -createdAt,
    ),
  ],
);

/** A date that no due date of an active pool precedes. */
export const selectEarliestActiveDate = createSelector(
  [selectActivePools, selectToday],
  (pools, today) => pools.map(({ startDate }) => startDate).sort()[0] ?? today,
);

export const selectClosedPools = createSelector([selectPools], (pools) =>
  sortByKey(pools.filter(isPoolClosed), ({ closedAt }) => -closedAt),
);

const selectPayerTasks = createSelector([selectOwnShares, selectNow], (shares, now) =>
  shares.flatMap(({ pool, round, contribution }) => {
    if (contribution.status === CONTRIBUTION_STATUS.DISPUTED)
      return { type: "disputed", pool, round };
    return isUnsent(contribution) && isRoundOverdue(round, now)
      ? { type: "overdue", pool, round }
      : [];
  }),
);

const selectConfirmationTasks = createSelector(
  [selectActivePools, selectContributionsToConfirm, selectUserId],
  (pools, contributions, userId) =>
    pools
      .map((pool) => ({
        type: "confirm",
        pool,
        round: findRecipientRound(pool.rounds, userId),
        count: contributions.filter(({ poolId }) => poolId === pool.id).length,
      }))
      .filter(({ count }) => count > 0),
);

const selectJoinRequestTasks = createSelector([selectPools, selectUserId], (pools, userId) =>
  pools
    .filter((pool) => pool.captainId === userId && pool.joinRequestCount > 0)
    .map((pool) => ({ type: "joinRequests", pool, count: pool.joinRequestCount })),
);

const selectSwapTasks = createSelector(
  [selectActivePools, selectSwapRequests, selectUserId, selectNow],
  (pools, swapRequests, userId, now) =>
    pools.flatMap((pool) =>
      swapRequests
        .filter(
          (swapRequest) =>
            swapRequest.poolId === pool.id && getSwapDeciderId(swapRequest, pool, now) === userId,
        )
        .map((swapRequest) => ({ type: "swap", pool, swapRequest })),
    ),
);

/** What needs the user across pools, most urgent kind first. */
export const selectTasks = createSelector(
  [selectPayerTasks, selectConfirmationTasks, selectJoinRequestTasks, selectSwapTasks],
  (...taskLists) => taskLists.flat(),
);
