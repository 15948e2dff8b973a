// What the screens show is the server's state plus the action queue, so removing a refused entry
// is all that a rollback takes. A contribution key is `{ poolId, recipientUserId, payerUserId }`.
import { createSelector } from "@reduxjs/toolkit";
import { CONTRIBUTION_STATUS } from "@rondara/functions/domain/constants";
import {
  appendHistoryEntry,
  getContributionState,
  INITIAL_CONTRIBUTION,
} from "@rondara/functions/domain/contributions";
import { getContributionId } from "@rondara/functions/domain/ids";
import { findRecipientRound, isPaperRound } from "@rondara/functions/domain/rounds";

import {
  selectActivePools,
  selectMemberships,
  selectOwnMemberships,
  selectPool,
  selectPoolDetail,
} from "./poolSelectors";
import { selectUserId } from "./sessionSelectors";

export const selectQueueEntries = (state) => state.queue.entries;

/** Builds a contribution, without its details, from the state that the payer's membership mirrors. */
export function buildMirroredContribution(pool, round, membership) {
  const { recipientUserId } = round;
  return {
    ...INITIAL_CONTRIBUTION,
    poolId: pool.id,
    recipientUserId,
    payerUserId: membership.userId,
    ...(isPaperRound(pool, round)
      ? { status: CONTRIBUTION_STATUS.PAPER }
      : getContributionState(membership, recipientUserId)),
  };
}

function isNextActionFor(entry, contribution) {
  return (
    entry.poolId === contribution.poolId &&
    entry.recipientUserId === contribution.recipientUserId &&
    entry.targets.some(
      ({ payerUserId, expectedVersion }) =>
        payerUserId === contribution.payerUserId && expectedVersion === contribution.version,
    )
  );
}

function applyQueue(contribution, entries) {
  return entries.reduce(
    (result, entry) =>
      isNextActionFor(entry, result)
        ? { ...appendHistoryEntry(result, { ...entry, isQueued: true }), isQueued: true }
        : result,
    contribution,
  );
}

/** Returns null when neither the contribution nor its payer's membership is cached. */
export function selectContribution(state, key) {
  const { poolId, recipientUserId, payerUserId } = key;
  const pool = selectPool(state, poolId);
  const document = selectPoolDetail(state, poolId)?.contributions[getContributionId(key)];
  const membership =
    payerUserId === selectUserId(state)
      ? selectOwnMemberships(state)[poolId]
      : selectMemberships(state, poolId)[payerUserId];
  const mirrored =
    pool &&
    membership &&
    buildMirroredContribution(pool, findRecipientRound(pool.rounds, recipientUserId), membership);

  const newest = !document || mirrored?.version > document.version ? mirrored : document;
  return newest ? applyQueue(newest, selectQueueEntries(state)) : null;
}

/** Returns the cached contributions of `round`, payers in turn order. */
export function selectRoundContributions(state, pool, { recipientUserId }) {
  return pool.memberIds
    .filter((userId) => userId !== recipientUserId)
    .map((payerUserId) =>
      selectContribution(state, { poolId: pool.id, recipientUserId, payerUserId }),
    )
    .filter(Boolean);
}

/** `{ pool, round, contribution }` of each share that the user owes in an active pool. */
export const selectOwnShares = createSelector(
  [selectActivePools, selectOwnMemberships, selectQueueEntries],
  (pools, memberships, entries) =>
    pools
      .filter((pool) => memberships[pool.id])
      .flatMap((pool) =>
        pool.rounds
          .filter((round) => round.recipientUserId !== memberships[pool.id].userId)
          .map((round) => ({
            pool,
            round,
            contribution: applyQueue(
              buildMirroredContribution(pool, round, memberships[pool.id]),
              entries,
            ),
          })),
      ),
);

export const selectContributionsToConfirm = createSelector(
  [(state) => state.home.incomingContributions, selectQueueEntries],
  (contributions, entries) =>
    contributions
      .map((contribution) => applyQueue(contribution, entries))
      .filter(({ status }) => status === CONTRIBUTION_STATUS.SENT),
);
