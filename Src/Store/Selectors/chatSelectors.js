import { findLatestUnread } from "../../Utils/unreadMessages";
import { selectPoolDetail } from "./poolSelectors";
import { selectNow, selectProfile } from "./sessionSelectors";

function selectChatPrefs(state, poolId) {
  return state.chat.prefs.find((prefs) => prefs.poolId === poolId);
}

/** A pool's detail has `isMuted` once its chat has been opened. Home has only recent chatPrefs. */
export function selectIsChatMuted(state, poolId) {
  return selectPoolDetail(state, poolId)?.isMuted ?? selectChatPrefs(state, poolId)?.muted === true;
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
