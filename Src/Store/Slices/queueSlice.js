import { createSlice } from "@reduxjs/toolkit";

import { userChanged } from "./sessionSlice";

// An entry is the input of applyContributionAction, plus `actorUserId` and the device time `at`.
const initialState = { ownerUserId: null, entries: [], lastPaymentMethod: null };

function removeEntry(state, { payload }) {
  state.entries = state.entries.filter(
    (entry) => entry.clientActionId !== payload.entry.clientActionId,
  );
}

export const queueSlice = createSlice({
  name: "queue",
  initialState,
  reducers: {
    actionQueued(state, { payload: entry }) {
      state.ownerUserId = entry.actorUserId;
      state.entries.push(entry);
      state.lastPaymentMethod = entry.method ?? state.lastPaymentMethod;
    },
    /** Payload: `{ entry, contributions, refusals }` */
    actionApplied: removeEntry,
    /** Payload: `{ entry, refusal }` */
    actionRefused: removeEntry,
    queueCleared: () => initialState,
  },
  // When a session expires, the entries wait for their owner to sign in again.
  extraReducers: (builder) =>
    builder.addCase(userChanged, (state, { payload: userId }) =>
      userId === null || userId === state.ownerUserId ? state : initialState,
    ),
});

export const { actionQueued, actionApplied, actionRefused, queueCleared } = queueSlice.actions;
