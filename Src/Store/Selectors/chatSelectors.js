import { findLatestUnread } from "../../Utils/unreadMessages";
import { selectProfile } from "./sessionSelectors";

export function selectChatPrefs(state, poolId) {
  return state.chat.prefs.find((prefs) => prefs.poolId === poolId);
}

/** Returns the `sentAt` of the newest unread message of the pool, or null. */
export function selectLatestUnreadAt(state, poolId) {
  const summary = state.chat.summaries.find(({ id }) => id === poolId);
  const profile = selectProfile(state);
  if (!summary || !profile) return null;
  return findLatestUnread(summary, selectChatPrefs(state, poolId), profile)?.sentAt ?? null;
}

export function selectHasUnreadMessages(state, poolId) {
  return selectLatestUnreadAt(state, poolId) !== null;
}
