// Reminder rules, shared by the device notifications and the email job.
import { CONTRIBUTION_STATUS, REMINDER_LEAD_DAYS } from "./constants.js";
import { addCalendarDays } from "./dates.js";
import { HOUR_MS } from "./durations.js";

const REMINDER_HOUR = 9;
const MAX_UTC_OFFSET_HOURS = 14;

export function needsReminder({ status }) {
  return status === CONTRIBUTION_STATUS.PENDING;
}

/**
 * Returns `{ leadDays, fireAt }` for every lead that a user can choose, earliest first.
 * @param getInstant `(date, hour) => epoch milliseconds` in the user's time zone.
 */
export function listReminderSlots(dueDate, getInstant) {
  return REMINDER_LEAD_DAYS.map((leadDays) => ({
    leadDays,
    fireAt: getInstant(addCalendarDays(dueDate, -leadDays), REMINDER_HOUR),
  }));
}

/** A user is reminded `reminderLeadDays` before the due date, and again on it. */
export function isSlotEnabled({ leadDays }, reminderLeadDays) {
  return leadDays === reminderLeadDays || leadDays === 0;
}

/** Returns the earliest instant at which any user in any time zone needs a reminder, or null. */
export function getFirstReminderCheckAt(contribution) {
  if (!needsReminder(contribution)) return null;
  const firstDate = addCalendarDays(contribution.dueDate, -Math.max(...REMINDER_LEAD_DAYS));
  return Date.parse(firstDate) + (REMINDER_HOUR - MAX_UTC_OFFSET_HOURS) * HOUR_MS;
}
