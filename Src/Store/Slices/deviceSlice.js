// State that belongs to the installation and outlives a sign-in.
import { createSlice } from "@reduxjs/toolkit";

import { profileReceived } from "./sessionSlice";

export const deviceSlice = createSlice({
  name: "device",
  initialState: {
    // null follows the device's language.
    language: null,
    // True from a choice on this device until the users document holds it.
    isLanguageUnsynced: false,
    // `{ code, hasBeenShown }` of an invite link that was opened and not yet answered.
    pendingInvite: null,
    hasPromptedForNotifications: false,
  },
  reducers: {
    languageChosen(state, { payload: language }) {
      state.language = language;
      state.isLanguageUnsynced = true;
    },
    inviteLinkOpened(state, { payload: code }) {
      state.pendingInvite = { code, hasBeenShown: false };
    },
    pendingInviteShown(state) {
      state.pendingInvite.hasBeenShown = true;
    },
    pendingInviteCleared(state) {
      state.pendingInvite = null;
    },
    notificationPromptShown(state) {
      state.hasPromptedForNotifications = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(profileReceived, (state, { payload: profile }) => {
      if (!profile) return;
      if (profile.locale === state.language) state.isLanguageUnsynced = false;
      if (!state.isLanguageUnsynced) state.language = profile.locale;
    }),
});

export const {
  languageChosen,
  inviteLinkOpened,
  pendingInviteShown,
  pendingInviteCleared,
  notificationPromptShown,
} = deviceSlice.actions;
