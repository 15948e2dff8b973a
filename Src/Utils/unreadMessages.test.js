import { DAY_MS } from "@rondara/functions/domain/durations";
import { findLatestUnread } from "./unreadMessages";

const NOW = 1000 * DAY_MS;
const PROFILE = { id: "reader", blockedUserIds: [] };

it.each([
  [89, "message"],
  [91, undefined],
])("returns for a message of %d days in a chat without chatPrefs: %s", (dayCount, expectedId) => {
  const sender = { messageId: "message", sentAt: NOW - dayCount * DAY_MS };

  const latest = findLatestUnread({ latestBySender: { sender } }, { profile: PROFILE, now: NOW });

  expect(latest?.messageId).toBe(expectedId);
});
