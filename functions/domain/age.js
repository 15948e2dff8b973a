import { isCalendarDate } from "./dates.js";
import { DomainError, REASON } from "./errors.js";
import { MIN_AGE_YEARS } from "./limits.js";

export function isAdult(birthDate, today) {
  if (!isCalendarDate(birthDate)) {
    throw new DomainError(REASON.BIRTH_DATE_INVALID, "birthDate must be a YYYY-MM-DD date");
  }
  // Compared as text, a birthday on 29 February is reached on 1 March of a common year.
  const latestBirthYear = Number(today.slice(0, 4)) - MIN_AGE_YEARS;
  return birthDate <= `${latestBirthYear}${today.slice(4)}`;
}
