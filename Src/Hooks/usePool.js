import { POOL_STATUS } from "@rondara/functions/domain/constants";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { subscribeToMembership, subscribeToMemberships } from "../Services/Firebase/poolService";
import {
  selectMemberships,
  selectOwnMemberships,
  selectPool,
} from "../Store/Selectors/poolSelectors";
import {
  membershipReceived,
  membershipsReceived,
  poolOpened,
} from "../Store/Slices/poolDetailsSlice";
import { useDependencies } from "./useDependencies";
import { useUserId } from "./useSession";
import { useSubscription } from "./useSubscription";

/** Returns undefined when the pool is not one of the user's, or has not loaded. */
export function usePool(poolId) {
  return useSelector((state) => selectPool(state, poolId));
}

export function useOwnMembership(poolId) {
  return useSelector((state) => selectOwnMemberships(state)[poolId]);
}

export function useIsCaptain(pool) {
  return useUserId() === pool.captainId;
}

export function useMemberships(poolId) {
  return useSelector((state) => selectMemberships(state, poolId));
}

/** Keeps the pool's memberships, and with them the status of every share, up to date. */
export function useMembershipSync(pool) {
  const { clock } = useDependencies();
  const dispatch = useDispatch();
  const poolId = pool.id;
  const includesApplicants = useIsCaptain(pool) && pool.status === POOL_STATUS.DRAFT;

  useEffect(() => {
    dispatch(poolOpened({ poolId, openedAt: clock.now() }));
  }, [clock, dispatch, poolId]);

  useSubscription(
    subscribeToMemberships,
    { poolId, includesApplicants },
    {
      onData: (memberships) => dispatch(membershipsReceived({ poolId, memberships })),
    },
  );
}

export function useMemberPaymentMethods(poolId, userId) {
  const dispatch = useDispatch();
  useSubscription(
    subscribeToMembership,
    { poolId, userId },
    {
      onData: (membership) => dispatch(membershipReceived(membership)),
    },
  );
  return useMemberships(poolId)[userId]?.paymentMethods ?? [];
}
