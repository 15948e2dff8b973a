import { getCalendarDate, getLocalInstant } from "@rondara/functions/domain/dates";
import {
  isSlotEnabled,
  listReminderSlots,
  needsReminder,
} from "@rondara/functions/domain/reminders";

import { indexByField, sortByKey } from "../../Utils/collections";
import { runSerially } from "./serialTasks";

export const REMINDER_CHANNEL_ID = "reminders";

// iOS keeps at most 64 pending notifications. Later reminders are scheduled on a later start.
const MAX_SCHEDULED_COUNT = 60;
// Only the shares with the earliest due dates can have a reminder among those scheduled. The margin
// is for shares due within the lead time, one a pool, whose first or last reminder has passed.
const MAX_CANDIDATE_SHARE_COUNT = 2 * MAX_SCHEDULED_COUNT;

/**
 * Returns the reminders that should be scheduled, soonest first.
 * @param shares `{ pool, round, contribution }` of each share that the user owes.
 */
export function planReminders({ shares, reminderLeadDays, now }) {
  const today = getCalendarDate(now);
  const upcomingShares = shares.filter(
    ({ contribution, round }) => needsReminder(contribution) && round.dueDate >= today,
  );
  const reminders = sortByKey(upcomingShares, ({ round }) => round.dueDate)
    .slice(0, MAX_CANDIDATE_SHARE_COUNT)
    .flatMap(({ pool, round }) =>
      listReminderSlots(round.dueDate, getLocalInstant)
        .filter((slot) => isSlotEnabled(slot, reminderLeadDays) && slot.fireAt > now)
        .map((slot) => ({ ...slot, pool, round })),
    );
  return sortByKey(reminders, ({ fireAt }) => fireAt).slice(0, MAX_SCHEDULED_COUNT);
}

/** With `isPrivate`, the text names no pool, member or amount. */
export function buildReminderNotification(
  { pool, round, leadDays, fireAt },
  { t, formatMoney, formatName, isPrivate },
) {
  const values = {
    amount: formatMoney(pool.amount, pool.currency),
    name: formatName(pool, round.recipientUserId),
    pool: pool.name,
  };
  return {
    id: `reminder-${pool.id}-${round.index}-${fireAt}`,
    channelId: REMINDER_CHANNEL_ID,
    fireAt,
    title: t(`notifications.reminderTitle.${leadDays}`),
    body: isPrivate ? t("notifications.privateBody") : t("notifications.reminderBody", values),
    data: { poolId: pool.id, tab: "rounds", roundIndex: round.index },
  };
}

/** Makes the device's scheduled notifications equal to `notifications`. */
export function reconcileReminders(pushGateway, notifications) {
  return runSerially(async () => {
    const scheduledById = indexByField(await pushGateway.listScheduled(), "id");
    const expectedById = indexByField(notifications, "id");

    for (const id of Object.keys(scheduledById)) {
      if (!expectedById[id]) await pushGateway.cancel(id);
    }
    for (const { fireAt, ...payload } of notifications) {
      const scheduled = scheduledById[payload.id];
      if (scheduled?.title !== payload.title || scheduled.body !== payload.body) {
        await pushGateway.schedule(new Date(fireAt), payload);
      }
    }
  });
}
