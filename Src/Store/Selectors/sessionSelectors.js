import { createSelector } from "@reduxjs/toolkit";
import { getCalendarDate } from "@rondara/functions/domain/dates";
import { getFormatLocale } from "@rondara/functions/domain/languages";

export const selectUserId = (state) => state.session.userId;
export const selectProfile = (state) => state.session.profile;
export const selectNow = (state) => state.runtime.now;
export const selectDeviceSettings = (state) => state.runtime.deviceSettings;
export const selectForegroundCount = (state) => state.runtime.foregroundCount;
export const selectPendingInvite = (state) => state.device.pendingInvite;

/** Today's calendar date on the device. */
export const selectToday = createSelector([selectNow], (now) => getCalendarDate(now));

export function selectLanguage(state) {
  return state.device.language ?? selectDeviceSettings(state).language;
}

export function selectFormatLocale(state) {
  const { country } = selectProfile(state) ?? selectDeviceSettings(state);
  return getFormatLocale(selectLanguage(state), country);
}

export function selectIsOnline({ runtime }) {
  return runtime.isDeviceOnline && runtime.isServerReachable;
}

export function selectIsLockEnabled(state) {
  return selectProfile(state)?.lockEnabled === true;
}

export function selectIsLocked(state) {
  return selectIsLockEnabled(state) && !state.runtime.isUnlocked;
}

/** True while the user can see the app's screens. */
export function selectIsAppVisible(state) {
  return state.runtime.backgroundedAt === null && !selectIsLocked(state);
}
