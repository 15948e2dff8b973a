import { createAsyncThunk, createSlice } from "@reduxjs/toolkit";

import { sendMessage } from "../../Services/Firebase/chatService";
import { userChanged } from "./sessionSlice";
import { reuseIfEqual } from "./structuralSharing";

const initialState = {
  summaries: [],
  prefs: [],
  // Composer text by pool id.
  drafts: {},
  // Undelivered messages by id. One that is not in sendingIds has failed, as after a restart.
  outbox: {},
  sendingIds: {},
  visiblePoolId: null,
};

export const deliverMessage = createAsyncThunk("chat/deliverMessage", (message, { extra }) =>
  sendMessage(extra.firebase, message),
);

export const chatSlice = createSlice({
  name: "chat",
  initialState,
  reducers: {
    chatSummariesReceived(state, { payload: summaries }) {
      state.summaries = reuseIfEqual(state.summaries, summaries);
    },
    chatPrefsReceived(state, { payload: prefs }) {
      state.prefs = reuseIfEqual(state.prefs, prefs);
    },
    draftChanged(state, { payload: { poolId, text } }) {
      state.drafts[poolId] = text;
    },
    outboxMessageRemoved(state, { payload: messageId }) {
      delete state.outbox[messageId];
    },
    visibleChatChanged(state, { payload: poolId }) {
      state.visiblePoolId = poolId;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userChanged, () => initialState)
      .addCase(deliverMessage.pending, (state, { meta: { arg: message } }) => {
        state.outbox[message.id] = message;
        state.sendingIds[message.id] = true;
      })
      .addCase(deliverMessage.fulfilled, (state, { meta: { arg: message } }) => {
        delete state.outbox[message.id];
      })
      .addMatcher(deliverMessage.settled, (state, { meta: { arg: message } }) => {
        delete state.sendingIds[message.id];
      }),
});

export const {
  chatSummariesReceived,
  chatPrefsReceived,
  draftChanged,
  outboxMessageRemoved,
  visibleChatChanged,
} = chatSlice.actions;
