// The documents that span all of the user's pools.
import { createSlice } from "@reduxjs/toolkit";
import { getContributionState } from "@rondara/functions/domain/contributions";

import { actionApplied } from "./queueSlice";
import { userChanged } from "./sessionSlice";
import { indexWithReuse, reuseIfEqual } from "./structuralSharing";

const initialState = {
  // Both are keyed by pool id, and are null until their first snapshot.
  pools: null,
  memberships: null,
  incomingContributions: [],
  swapRequests: [],
  showsOlderPools: false,
};

/** A call's response can arrive before its snapshot. Without this, the row would flash back. */
function storeAppliedContribution(state, contribution) {
  const { id, poolId, payerUserId, recipientUserId, status, version } = contribution;
  const membership = state.memberships?.[poolId];
  if (
    membership?.userId === payerUserId &&
    getContributionState(membership, recipientUserId).version < version
  ) {
    membership.contributionStates[recipientUserId] = { status, version };
  }
  state.incomingContributions = state.incomingContributions.map((stored) =>
    stored.id === id && stored.version < version ? contribution : stored,
  );
}

export const homeSlice = createSlice({
  name: "home",
  initialState,
  reducers: {
    poolsReceived(state, { payload: pools }) {
      state.pools = indexWithReuse(state.pools, pools, "id");
    },
    ownMembershipsReceived(state, { payload: memberships }) {
      state.memberships = indexWithReuse(state.memberships, memberships, "poolId");
    },
    ownMembershipReceived(state, { payload: membership }) {
      state.memberships[membership.poolId] = membership;
    },
    incomingContributionsReceived(state, { payload: contributions }) {
      state.incomingContributions = reuseIfEqual(state.incomingContributions, contributions);
    },
    undecidedSwapsReceived(state, { payload: swapRequests }) {
      state.swapRequests = reuseIfEqual(state.swapRequests, swapRequests);
    },
    olderPoolsRequested(state) {
      state.showsOlderPools = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userChanged, () => initialState)
      .addCase(actionApplied, (state, { payload: { contributions } }) => {
        contributions.forEach((contribution) => storeAppliedContribution(state, contribution));
      }),
});

export const {
  poolsReceived,
  ownMembershipsReceived,
  ownMembershipReceived,
  incomingContributionsReceived,
  undecidedSwapsReceived,
  olderPoolsRequested,
} = homeSlice.actions;
