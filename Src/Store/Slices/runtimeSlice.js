// State that is not persisted.
import { createSlice } from "@reduxjs/toolkit";
import { MINUTE_MS } from "@rondara/functions/domain/durations";

import { actionApplied, actionRefused } from "./queueSlice";
import { profileReceived, userChanged } from "./sessionSlice";

const LOCK_DELAY_MS = MINUTE_MS;

export const runtimeSlice = createSlice({
  name: "runtime",
  initialState: {
    now: 0,
    deviceSettings: null,
    foregroundCount: 0,
    isDeviceOnline: true,
    isServerReachable: true,
    // False until Firebase Auth has restored its user. Screens render from session.userId before.
    isAuthReady: false,
    wasRefusedAsUnderage: false,
    isUnlocked: false,
    isAuthenticating: false,
    backgroundedAt: null,
    notificationPermission: null,
    // The text of notes whose sheet was dismissed without sending, by draft key.
    noteDrafts: {},
    // `{ reason, params }` of background failures that still have to be shown as a toast.
    failures: [],
  },
  reducers: {
    clockTicked(state, { payload: now }) {
      state.now = now;
    },
    deviceSettingsRead(state, { payload: deviceSettings }) {
      state.deviceSettings = deviceSettings;
    },
    networkChanged(state, { payload: isDeviceOnline }) {
      state.isDeviceOnline = isDeviceOnline;
    },
    serverBecameUnreachable(state) {
      state.isServerReachable = false;
    },
    authRestored(state) {
      state.isAuthReady = true;
    },
    underageRefusalChanged(state, { payload: wasRefused }) {
      state.wasRefusedAsUnderage = wasRefused;
    },
    appBackgrounded(state, { payload: now }) {
      // Android reports "background" while its passcode screen is in front.
      if (!state.isAuthenticating) state.backgroundedAt ??= now;
    },
    appForegrounded(state, { payload: now }) {
      const elapsedMs = now - (state.backgroundedAt ?? now);
      // A negative duration means that the clock was set back.
      if (elapsedMs >= LOCK_DELAY_MS || elapsedMs < 0) state.isUnlocked = false;
      state.backgroundedAt = null;
      state.foregroundCount += 1;
      state.now = now;
    },
    authenticationChanged(state, { payload: isAuthenticating }) {
      state.isAuthenticating = isAuthenticating;
    },
    appUnlocked(state) {
      state.isUnlocked = true;
    },
    notificationPermissionRead(state, { payload: permission }) {
      state.notificationPermission = permission;
    },
    noteDraftSaved(state, { payload: { draftKey, text } }) {
      state.noteDrafts[draftKey] = text;
    },
    storageFailed(state) {
      if (state.failures.some(({ reason }) => reason === "storageFailed")) return;
      state.failures.push({ reason: "storageFailed" });
    },
    failureShown(state) {
      state.failures.shift();
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(profileReceived, (state) => {
        state.isServerReachable = true;
      })
      .addCase(userChanged, (state) => {
        state.isServerReachable = true;
        state.failures = [];
        state.noteDrafts = {};
      })
      .addCase(actionRefused, (state, { payload: { refusal } }) => {
        state.failures.push(refusal);
      })
      .addCase(actionApplied, (state, { payload: { refusals } }) => {
        if (refusals.length > 0) state.failures.push({ reason: "someSharesChanged" });
      }),
});

export const {
  clockTicked,
  deviceSettingsRead,
  networkChanged,
  serverBecameUnreachable,
  authRestored,
  underageRefusalChanged,
  appBackgrounded,
  appForegrounded,
  authenticationChanged,
  appUnlocked,
  notificationPermissionRead,
  noteDraftSaved,
  storageFailed,
  failureShown,
} = runtimeSlice.actions;
