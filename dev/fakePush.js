const IOS_PENDING_LIMIT = 64;

/** A PushGateway in memory. `promptAnswer` is what the user answers to the permission prompt. */
export function createFakePushGateway({ promptAnswer = "granted" } = {}) {
  const scheduled = new Map();
  const tapListeners = new Set();

  const gateway = {
    permission: "undetermined",
    promptCount: 0,
    delivered: [],

    async register({ shouldPrompt }) {
      if (shouldPrompt && gateway.permission === "undetermined") {
        gateway.promptCount += 1;
        gateway.permission = promptAnswer;
      }
      return gateway.permission;
    },

    onMessage(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },

    async schedule(localTime, payload) {
      if (localTime === null) {
        gateway.delivered.push(payload);
        return;
      }
      scheduled.set(payload.id, { ...payload, localTime });
      if (scheduled.size > IOS_PENDING_LIMIT) {
        throw new Error(
          `iOS keeps ${IOS_PENDING_LIMIT} pending notifications, scheduled ${scheduled.size}`,
        );
      }
    },

    listScheduled: async () => [...scheduled.values()].sort((a, b) => a.localTime - b.localTime),

    cancel: async (id) => scheduled.delete(id),

    async dismissDelivered() {
      gateway.delivered = [];
    },

    /** Delivers each notification that the system would have shown by the Date `now`. */
    deliverUntil(now) {
      for (const notification of scheduled.values()) {
        if (notification.localTime > now) continue;
        scheduled.delete(notification.id);
        gateway.delivered.push(notification);
      }
    },

    tapNotification({ data }) {
      tapListeners.forEach((onTap) => onTap(data));
    },
  };
  return gateway;
}
