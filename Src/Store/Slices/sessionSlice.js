import { createSlice } from "@reduxjs/toolkit";

import { reuseIfEqual } from "./structuralSharing";

// `profile` is the users document. While it is null, `isProfileMissing` tells a new user from one
// whose document has not loaded yet.
const initialState = { userId: null, profile: null, isProfileMissing: false };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    userChanged: (_, { payload: userId }) => ({ ...initialState, userId }),
    profileReceived(state, { payload: profile }) {
      state.profile = reuseIfEqual(state.profile, profile);
      state.isProfileMissing = profile === null;
    },
  },
});

export const { userChanged, profileReceived } = sessionSlice.actions;
