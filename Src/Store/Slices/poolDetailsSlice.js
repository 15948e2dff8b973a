// The documents of the pools that the user has opened.
import { createSlice } from "@reduxjs/toolkit";

import { poolsReceived } from "./homeSlice";
import { actionApplied } from "./queueSlice";
import { userChanged } from "./sessionSlice";
import { indexWithReuse, reuseIfEqual } from "./structuralSharing";

const CACHED_FEED_LENGTH = 50;

const initialState = { byPoolId: {} };

function getDetail(state, poolId) {
  state.byPoolId[poolId] ??= { poolId, openedAt: 0, memberships: {}, contributions: {}, feeds: {} };
  return state.byPoolId[poolId];
}

/** Snapshots and call responses arrive in any order, so the higher version is kept. */
function storeContributions(state, contributions) {
  for (const contribution of contributions) {
    const storedById = getDetail(state, contribution.poolId).contributions;
    const stored = storedById[contribution.id];
    if (!stored || stored.version <= contribution.version) {
      storedById[contribution.id] = reuseIfEqual(stored, contribution);
    }
  }
}

export const poolDetailsSlice = createSlice({
  name: "poolDetails",
  initialState,
  reducers: {
    poolOpened(state, { payload: { poolId, openedAt } }) {
      getDetail(state, poolId).openedAt = openedAt;
    },
    membershipsReceived(state, { payload: { poolId, memberships } }) {
      const detail = getDetail(state, poolId);
      detail.memberships = indexWithReuse(detail.memberships, memberships, "userId");
    },
    membershipReceived(state, { payload: membership }) {
      const { memberships } = getDetail(state, membership.poolId);
      memberships[membership.userId] = reuseIfEqual(memberships[membership.userId], membership);
    },
    contributionsReceived: (state, { payload }) => storeContributions(state, payload),
    muteReceived(state, { payload: { poolId, isMuted } }) {
      getDetail(state, poolId).isMuted = isMuted;
    },
    feedReceived(state, { payload: { poolId, feedName, items } }) {
      const { feeds } = getDetail(state, poolId);
      feeds[feedName] = reuseIfEqual(feeds[feedName], items.slice(0, CACHED_FEED_LENGTH));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userChanged, () => initialState)
      .addCase(actionApplied, (state, { payload }) =>
        storeContributions(state, payload.contributions),
      )
      .addCase(poolsReceived, (state, { payload: pools }) => {
        for (const poolId of Object.keys(state.byPoolId)) {
          if (!pools.some(({ id }) => id === poolId)) delete state.byPoolId[poolId];
        }
      }),
});

export const {
  poolOpened,
  membershipsReceived,
  membershipReceived,
  contributionsReceived,
  muteReceived,
  feedReceived,
} = poolDetailsSlice.actions;
