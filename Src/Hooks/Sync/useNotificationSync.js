import { useEffect, useEffectEvent, useState } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";

import {
  CHAT_CHANNEL_ID,
  notifyOfNewMessages,
} from "../../Services/Notifications/chatNotifications";
import {
  buildReminderNotification,
  planReminders,
  reconcileReminders,
  REMINDER_CHANNEL_ID,
} from "../../Services/Notifications/reminderNotifications";
import { selectOwnShares } from "../../Store/Selectors/contributionSelectors";
import { selectPools } from "../../Store/Selectors/poolSelectors";
import { selectForegroundCount, selectProfile } from "../../Store/Selectors/sessionSelectors";
import { notificationPromptShown } from "../../Store/Slices/deviceSlice";
import { notificationPermissionRead } from "../../Store/Slices/runtimeSlice";
import { useDependencies } from "../useDependencies";
import { useLocale } from "../useLocale";
import { useProfile } from "../useSession";

// Keeps the planning of reminders out of the frame that answers a tap, and merges bursts.
const REMINDER_DEBOUNCE_MS = 200;

/** Prompts once, when the user first has a pool, and reads the permission on each return. */
function useNotificationPermission() {
  const { pushGateway } = useDependencies();
  const { t } = useLocale();
  const dispatch = useDispatch();
  const hasPool = useSelector((state) => selectPools(state).length > 0);
  const hasPrompted = useSelector((state) => state.device.hasPromptedForNotifications);
  const foregroundCount = useSelector(selectForegroundCount);

  const registerGateway = useEffectEvent(async () => {
    const channels = {
      [REMINDER_CHANNEL_ID]: t("notifications.reminderChannel"),
      [CHAT_CHANNEL_ID]: t("notifications.chatChannel"),
    };
    dispatch(notificationPromptShown());
    dispatch(
      notificationPermissionRead(
        await pushGateway.register({ channels, shouldPrompt: !hasPrompted }),
      ),
    );
  });

  useEffect(() => {
    if (hasPool) registerGateway();
  }, [hasPool, foregroundCount, t]);

  return useSelector((state) => state.runtime.notificationPermission);
}

function useReminders(isGranted) {
  const { clock, pushGateway } = useDependencies();
  const localeContext = useLocale();
  const { reminderLeadDays, lockEnabled } = useProfile();
  const shares = useSelector(selectOwnShares);
  const foregroundCount = useSelector(selectForegroundCount);

  // Planning again on each return to the foreground also follows a change of time zone.
  useEffect(() => {
    if (!isGranted) return undefined;
    const timer = setTimeout(() => {
      const notifications = planReminders({ shares, reminderLeadDays, now: clock.now() }).map(
        (reminder) =>
          buildReminderNotification(reminder, { ...localeContext, isPrivate: lockEnabled }),
      );
      reconcileReminders(pushGateway, notifications);
    }, REMINDER_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [
    clock,
    foregroundCount,
    isGranted,
    localeContext,
    lockEnabled,
    pushGateway,
    reminderLeadDays,
    shares,
  ]);
}

function useChatNotifications(isGranted) {
  const dependencies = useDependencies();
  const store = useStore();
  const summaries = useSelector((state) => state.chat.summaries);
  // Messages from before the app opened already show as unread markers.
  const [silentUntil] = useState(() => dependencies.clock.now());

  useEffect(() => {
    if (isGranted) dependencies.backgroundTask.register();
  }, [dependencies, isGranted]);

  useEffect(() => {
    if (!isGranted) return;
    const { prefs, visiblePoolId } = store.getState().chat;
    const profile = selectProfile(store.getState());
    // After a failed fetch the message stays unhandled, and the next check notifies of it.
    notifyOfNewMessages(dependencies, {
      profile,
      summaries,
      prefs,
      visiblePoolId,
      silentUntil,
    }).catch(() => {});
  }, [dependencies, isGranted, silentUntil, store, summaries]);
}

export function useNotificationSync() {
  const isGranted = useNotificationPermission() === "granted";
  useReminders(isGranted);
  useChatNotifications(isGranted);
}
