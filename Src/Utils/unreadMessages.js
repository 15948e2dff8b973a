import { sortByKey } from "./collections";

/** Returns `{ messageId, sentAt }` of the newest unread message by an unblocked other member. */
export function findLatestUnread(summary, prefs, profile) {
  const unreadMessages = Object.entries(summary.latestBySender)
    .filter(([senderId]) => senderId !== profile.id && !profile.blockedUserIds.includes(senderId))
    .map(([, latestMessage]) => latestMessage)
    .filter(({ sentAt }) => sentAt > (prefs?.lastReadAt ?? 0));
  return sortByKey(unreadMessages, ({ sentAt }) => sentAt).at(-1) ?? null;
}
