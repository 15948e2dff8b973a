import { FREQUENCY } from "./constants.js";
import { addCalendarDays, addCalendarMonths, getMonthEnd } from "./dates.js";
import { DomainError, REASON } from "./errors.js";

function getMidMonth(date) {
  return `${date.slice(0, 8)}15`;
}

/** Paydays are the 15th and the last day. Index 0 is the first on or after `startDate`. */
function getPayday(startDate, paydayIndex) {
  const halfMonthCount = paydayIndex + (startDate > getMidMonth(startDate) ? 1 : 0);
  const midMonth = addCalendarMonths(getMidMonth(startDate), Math.floor(halfMonthCount / 2));
  return halfMonthCount % 2 === 0 ? midMonth : getMonthEnd(midMonth);
}

/** Returns the due date of the round at the zero-based `roundIndex`. */
export function getDueDate({ startDate, frequency }, roundIndex) {
  switch (frequency) {
    case FREQUENCY.WEEKLY:
      return addCalendarDays(startDate, 7 * roundIndex);
    case FREQUENCY.BIWEEKLY:
      return addCalendarDays(startDate, 14 * roundIndex);
    case FREQUENCY.SEMIMONTHLY:
      return getPayday(startDate, roundIndex);
    case FREQUENCY.MONTHLY:
      return addCalendarMonths(startDate, roundIndex);
    default:
      throw new DomainError(REASON.INVALID_INPUT, `frequency is unknown, received ${frequency}`);
  }
}

/** Returns the date one period after `today`. */
export function getDefaultStartDate(frequency, today) {
  return getDueDate({ startDate: today, frequency }, 1);
}
