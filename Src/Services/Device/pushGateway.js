import * as Notifications from "expo-notifications";

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Android reports "denied" before its first prompt, so `canAskAgain` decides. */
function convertPermission({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

/** The PushGateway on local notifications. No push vendor is involved. */
export const pushGateway = {
  /**
   * Prepares notifications, and returns "granted", "denied" or "undetermined".
   * @param channels Translated channel names by id. Android needs a channel before it prompts.
   */
  async register({ channels, shouldPrompt }) {
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    for (const [channelId, name] of Object.entries(channels)) {
      await Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return convertPermission(
      await (shouldPrompt
        ? Notifications.requestPermissionsAsync()
        : Notifications.getPermissionsAsync()),
    );
  },

  /** `onTap` receives the `data` of each tapped notification, also of one that started the app. */
  onMessage(onTap) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  /** Shows `payload` at the Date `localTime`, or at once when it is null. Replaces the same id. */
  schedule(localTime, { id, channelId, title, body, data }) {
    const timing = localTime && {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: localTime,
    };
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: { ...timing, channelId },
    });
  },

  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content: { title, body } }) => ({
      id: identifier,
      title,
      body,
    }));
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
};
