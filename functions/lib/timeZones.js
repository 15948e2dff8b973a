import { TZDate } from "@date-fns/tz";

import { getCalendarDate } from "../domain/dates.js";

export function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function getToday(now, timeZone) {
  return getCalendarDate(new TZDate(now, timeZone));
}

/** Returns the epoch milliseconds of `hour`:00 on the calendar `date` in `timeZone`. */
export function getZonedInstant(date, hour, timeZone) {
  const [year, month, day] = date.split("-").map(Number);
  return new TZDate(year, month - 1, day, hour, timeZone).getTime();
}
