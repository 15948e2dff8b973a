import { createSelector } from "@reduxjs/toolkit";
import { MEMBERSHIP_STATUS, POOL_STATUS } from "@rondara/functions/domain/constants";

const EMPTY_MAP = {};

export const selectHasLoadedHome = ({ home }) => home.pools !== null && home.memberships !== null;

export const selectPoolsById = (state) => state.home.pools ?? EMPTY_MAP;
export const selectPool = (state, poolId) => selectPoolsById(state)[poolId];
export const selectPools = createSelector([selectPoolsById], (poolsById) =>
  Object.values(poolsById),
);

export const selectActivePools = createSelector([selectPools], (pools) =>
  pools.filter(({ status }) => status === POOL_STATUS.ACTIVE),
);

export const selectOwnMemberships = (state) => state.home.memberships ?? EMPTY_MAP;

/** The user's join requests and invitations, and notices of a decline or a removal. */
export const selectApplications = createSelector([selectOwnMemberships], (memberships) =>
  Object.values(memberships).filter(({ status }) => status !== MEMBERSHIP_STATUS.APPROVED),
);

export const selectSwapRequests = (state) => state.home.swapRequests;

export const selectPoolDetail = (state, poolId) => state.poolDetails.byPoolId[poolId];

/** Memberships by user id. Empty until the pool has been opened. */
export const selectMemberships = (state, poolId) =>
  selectPoolDetail(state, poolId)?.memberships ?? EMPTY_MAP;
