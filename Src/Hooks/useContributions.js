import {
  CONTRIBUTION_ACTION,
  CONTRIBUTION_STATUS,
  POOL_STATUS,
} from "@rondara/functions/domain/constants";
import { findActionRefusal, isPaid } from "@rondara/functions/domain/contributions";
import { isRoundSettled } from "@rondara/functions/domain/rounds";
import isEqual from "fast-deep-equal";
import { useDispatch, useSelector, useStore } from "react-redux";

import { playSelectionHaptic } from "../Services/Device/haptics";
import {
  subscribeToContribution,
  subscribeToRoundContributions,
} from "../Services/Firebase/poolService";
import {
  selectContribution,
  selectOwnShares,
  selectRoundContributions,
} from "../Store/Selectors/contributionSelectors";
import { contributionsReceived } from "../Store/Slices/poolDetailsSlice";
import { enqueueAction } from "../Store/thunks";
import { useNow, useUserId } from "./useSession";
import { useSubscription } from "./useSubscription";

/** Compared by value, so a row renders again only when its own contribution changes. */
export function useContribution(contributionKey) {
  return useSelector((state) => selectContribution(state, contributionKey), isEqual);
}

export function useRoundContributions(pool, round) {
  return useSelector((state) => selectRoundContributions(state, pool, round), isEqual);
}

/** Counts the shares that the server has recorded as paid. Null until the round's are cached. */
export function usePaidCount(pool, round) {
  const payerCount = pool.memberIds.length - 1;
  return useSelector((state) => {
    if (isRoundSettled(round)) return payerCount;
    const contributions = selectRoundContributions(state, pool, round);
    if (contributions.length < payerCount) return null;
    return contributions.filter((contribution) => isPaid(contribution) && !contribution.isQueued)
      .length;
  });
}

export function useRoundSync(poolId, recipientUserId) {
  const dispatch = useDispatch();
  useSubscription(
    subscribeToRoundContributions,
    { poolId, recipientUserId },
    {
      onData: (contributions) => dispatch(contributionsReceived(contributions)),
    },
  );
}

export function useContributionSync(contributionKey) {
  const dispatch = useDispatch();
  useSubscription(subscribeToContribution, contributionKey, {
    onData: (contribution) => dispatch(contributionsReceived([contribution])),
  });
}

/** Returns `canApply(action, contribution)` for the signed-in user. */
export function useActionCheck(pool) {
  const userId = useUserId();
  const now = useNow();
  return (action, contribution) =>
    pool.status === POOL_STATUS.ACTIVE &&
    findActionRefusal(action, { contribution, rounds: pool.rounds, userId, now }) === null;
}

/** Returns the oldest contribution of `pool` that the user can send now, or null. */
export function useNextSendableContribution(pool) {
  const canApply = useActionCheck(pool);
  const isSendable = (share) =>
    share.pool.id === pool.id && canApply(CONTRIBUTION_ACTION.SEND, share.contribution);
  return useSelector(
    (state) => selectOwnShares(state).find(isSendable)?.contribution ?? null,
    isEqual,
  );
}

/** Returns `wouldCompletePool(contributions)`: whether confirming them settles the last round. */
export function useCompletionCheck(pool) {
  const store = useStore();
  return (contributions) => {
    const unsettledRounds = pool.rounds.filter((round) => !isRoundSettled(round));
    if (unsettledRounds.length > 1) return false;
    const confirmedCount = selectRoundContributions(
      store.getState(),
      pool,
      unsettledRounds[0],
    ).filter(({ status }) => status === CONTRIBUTION_STATUS.CONFIRMED).length;
    return confirmedCount + contributions.length === pool.memberIds.length - 1;
  };
}

/** Returns `enqueue({ action, contributions, method?, note? })`. */
export function useEnqueueAction() {
  const dispatch = useDispatch();
  return (request) => {
    dispatch(enqueueAction(request));
    playSelectionHaptic();
  };
}

export function useLastPaymentMethod() {
  return useSelector((state) => state.queue.lastPaymentMethod);
}
