import { CLOSED_LISTING_DURATION_MS } from "@rondara/functions/domain/pools";
import { sortByKey } from "./collections";

/** A message sent by this instant counts as read, so Home needs no chatPrefs of older chats. */
export function getUnreadCutoff(now) {
  return now - CLOSED_LISTING_DURATION_MS;
}

/** Returns `{ messageId, sentAt }` of the newest unread message by an unblocked other member. */
export function findLatestUnread(summary, { prefs, profile, now }) {
  const readUntil = Math.max(prefs?.lastReadAt ?? 0, getUnreadCutoff(now));
  const unreadMessages = Object.entries(summary.latestBySender)
    .filter(([senderId]) => senderId !== profile.id && !profile.blockedUserIds.includes(senderId))
    .map(([, latestMessage]) => latestMessage)
    .filter(({ sentAt }) => sentAt > readUntil);

  return sortByKey(unreadMessages, ({ sentAt }) => sentAt).at(-1) ?? null;
}
