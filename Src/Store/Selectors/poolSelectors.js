import { createSelector } from "@reduxjs/toolkit";
import { MEMBERSHIP_STATUS, POOL_STATUS } from "@rondara/functions/domain/constants";

const EMPTY_MAP = {};

export const selectHasLoadedHome = ({ home }) => home.pools !== null && home.memberships !== null;

export const selectOwnMemberships = (state) => state.home.memberships ?? EMPTY_MAP;

/** The membership decides: a listener may not report a pool that the user can no longer read. */
const selectPoolsById = createSelector(
  [(state) => state.home.pools ?? EMPTY_MAP, selectOwnMemberships],
  (pools, memberships) => {
    const hasExited = (poolId) =>
      memberships[poolId] && memberships[poolId].status !== MEMBERSHIP_STATUS.APPROVED;
    return Object.fromEntries(Object.entries(pools).filter(([poolId]) => !hasExited(poolId)));
  },
);
export const selectPool = (state, poolId) => selectPoolsById(state)[poolId];
export const selectPools = createSelector([selectPoolsById], (poolsById) =>
  Object.values(poolsById),
);

export const selectActivePools = createSelector([selectPools], (pools) =>
  pools.filter(({ status }) => status === POOL_STATUS.ACTIVE),
);

/** The user's join requests and invitations, and notices of a decline or a removal. */
export const selectApplications = createSelector([selectOwnMemberships], (memberships) =>
  Object.values(memberships).filter(
    ({ status }) => status !== MEMBERSHIP_STATUS.APPROVED && status !== MEMBERSHIP_STATUS.LEFT,
  ),
);

export const selectSwapRequests = (state) => state.home.swapRequests;

export const selectPoolDetail = (state, poolId) => state.poolDetails.byPoolId[poolId];

/** Memberships by user id. Empty until the pool has been opened. */
export const selectMemberships = (state, poolId) =>
  selectPoolDetail(state, poolId)?.memberships ?? EMPTY_MAP;
