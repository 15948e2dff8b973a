import { findLatestUnread } from "../../Utils/unreadMessages";
import { selectNow, selectProfile } from "./sessionSelectors";

export function selectChatPrefs(state, poolId) {
  return state.chat.prefs.find((prefs) => prefs.poolId === poolId);
}

/** Returns the `sentAt` of the newest unread message of the pool, or null. */
export function selectLatestUnreadAt(state, poolId) {
  const summary = state.chat.summaries.find(({ id }) => id === poolId);
  const profile = selectProfile(state);
  if (!summary || !profile) return null;
  const prefs = selectChatPrefs(state, poolId);
  return findLatestUnread(summary, { prefs, profile, now: selectNow(state) })?.sentAt ?? null;
}

export function selectHasUnreadMessages(state, poolId) {
  return selectLatestUnreadAt(state, poolId) !== null;
}
