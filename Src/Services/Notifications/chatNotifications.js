import { getFormatLocale } from "@rondara/functions/domain/languages";

import { i18n } from "../../Locales/i18n";
import { findLatestUnread, getUnreadCutoff } from "../../Utils/unreadMessages";
import { restoreUserId } from "../Firebase/authService";
import { fetchChatState, fetchIsMuted, fetchMessage } from "../Firebase/chatService";
import { fetchPool } from "../Firebase/poolService";
import { fetchProfile } from "../Firebase/userService";
import { runSerially } from "./serialTasks";

export const CHAT_CHANNEL_ID = "chat";

// The `sentAt` of the last handled message, by pool id. The background task runs without the
// store, so this has its own key.
const HANDLED_STORAGE_KEY = "chatNotifications.v1";

async function showMessageNotification({ firebase, pushGateway }, { profile, poolId, messageId }) {
  const [pool, message] = await Promise.all([
    fetchPool(firebase, poolId),
    fetchMessage(firebase, { poolId, id: messageId }),
  ]);
  if (!message?.text) return;

  const name = pool.displayNames[message.senderId];
  const content = profile.lockEnabled
    ? { title: i18n.t("notifications.privateChatTitle"), body: i18n.t("notifications.privateBody") }
    : { title: pool.name, body: i18n.t("notifications.chatBody", { name, text: message.text }) };
  await pushGateway.schedule(null, {
    ...content,
    id: `chat-${poolId}`,
    channelId: CHAT_CHANNEL_ID,
    data: { poolId, tab: "chat" },
  });
}

/**
 * Shows one notification for each pool that has a new unread message. A message in a muted chat,
 * in the chat of `visiblePoolId`, or sent before `silentUntil` is handled without one.
 */
export function notifyOfNewMessages(
  dependencies,
  { profile, summaries, prefs, visiblePoolId = null, silentUntil = 0 },
) {
  const { clock, firebase, storage } = dependencies;

  return runSerially(async () => {
    const handledTimes = JSON.parse(await storage.getItem(HANDLED_STORAGE_KEY)) ?? {};

    for (const summary of summaries) {
      const poolId = summary.id;
      const poolPrefs = prefs.find((candidate) => candidate.poolId === poolId);
      const latest = findLatestUnread(summary, { prefs: poolPrefs, profile, now: clock.now() });
      if (!latest || latest.sentAt <= (handledTimes[poolId] ?? 0)) continue;

      const isSilent =
        poolId === visiblePoolId ||
        latest.sentAt < silentUntil ||
        (await fetchIsMuted(firebase, { poolId, userId: profile.id }));
      if (!isSilent) await showMessageNotification(dependencies, { profile, poolId, ...latest });
      handledTimes[poolId] = latest.sentAt;
      await storage.setItem(HANDLED_STORAGE_KEY, JSON.stringify(handledTimes));
    }
  });
}

export async function checkChatInBackground(dependencies) {
  const { firebase, clock } = dependencies;
  const userId = await restoreUserId(firebase);
  const profile = userId && (await fetchProfile(firebase, userId));
  if (!profile) return;

  await i18n.changeLanguage(getFormatLocale(profile.locale, profile.country));
  const now = clock.now();
  const chatState = await fetchChatState(firebase, {
    userId,
    listedAfter: now,
    readAfter: getUnreadCutoff(now),
  });
  await notifyOfNewMessages(dependencies, { profile, ...chatState });
}

export function clearDeliveredNotifications({ pushGateway, storage }) {
  return runSerially(() =>
    Promise.all([pushGateway.dismissDelivered(), storage.removeItem(HANDLED_STORAGE_KEY)]),
  );
}
