// A calendar date is a "YYYY-MM-DD" string. It has no time zone and sorts as text.
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isValid } from "date-fns/isValid";
import { lastDayOfMonth } from "date-fns/lastDayOfMonth";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

import { formatDateTime } from "./intl.js";

/** Returns local noon of `date`. Midnight does not exist on some daylight-saving days. */
export function convertToLocalNoon(date) {
  return parseISO(`${date}T12:00`);
}

/** Returns the calendar date of `instant`: in its own zone for a TZDate, else the host's. */
export function getCalendarDate(instant) {
  return lightFormat(instant, "yyyy-MM-dd");
}

export function isCalendarDate(value) {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(convertToLocalNoon(value));
}

export function addCalendarDays(date, dayCount) {
  return getCalendarDate(addDays(convertToLocalNoon(date), dayCount));
}

/** Adds months, clamping the day to the end of a shorter month. */
export function addCalendarMonths(date, monthCount) {
  return getCalendarDate(addMonths(convertToLocalNoon(date), monthCount));
}

export function getMonthEnd(date) {
  return getCalendarDate(lastDayOfMonth(convertToLocalNoon(date)));
}

/** Returns a negative count when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(convertToLocalNoon(toDate), convertToLocalNoon(fromDate));
}

/** Returns the epoch milliseconds of `hour`:00 on `date` in the host's time zone. */
export function getLocalInstant(date, hour) {
  return convertToLocalNoon(date).setHours(hour);
}

export function formatCalendarDate(date, locale, options) {
  return formatDateTime(Date.parse(`${date}T12:00Z`), locale, { ...options, timeZone: "UTC" });
}
