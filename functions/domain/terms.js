import { addCalendarMonths } from "./dates.js";
import { DomainError, REASON } from "./errors.js";
import { MAX_START_DATE_OFFSET_YEARS } from "./limits.js";
import { assertAmountInRange } from "./money.js";
import { getDueDate } from "./schedule.js";
import { poolTermsSchema } from "./schemas.js";

const TERM_FIELDS = Object.keys(poolTermsSchema.fields);

export function pickTerms(pool) {
  return Object.fromEntries(TERM_FIELDS.map((field) => [field, pool[field]]));
}

export function listChangedTerms(previousTerms, nextTerms) {
  return TERM_FIELDS.filter((field) => previousTerms[field] !== nextTerms[field]);
}

/** A pool imported from paper keeps its real start date, which is in the past. */
export function hasStartDatePassed({ startDate, paperRoundCount }, today) {
  return paperRoundCount === 0 && startDate < today;
}

export function getStartDateRange(today) {
  const monthCount = 12 * MAX_START_DATE_OFFSET_YEARS;
  return { min: addCalendarMonths(today, -monthCount), max: addCalendarMonths(today, monthCount) };
}

export function assertStartDate(terms, today) {
  const { startDate } = terms;
  const range = getStartDateRange(today);
  if (hasStartDatePassed(terms, today)) {
    throw new DomainError(REASON.START_DATE_PASSED, `startDate ${startDate} is before ${today}`);
  }
  if (startDate < range.min || startDate > range.max) {
    throw new DomainError(
      REASON.START_DATE_TOO_FAR,
      `startDate must be from ${range.min} to ${range.max}, received ${startDate}`,
    );
  }
  if (getDueDate(terms, 0) !== startDate) {
    throw new DomainError(
      REASON.START_DATE_NOT_PAYDAY,
      `a semimonthly startDate must be the 15th or the last day of a month, received ${startDate}`,
    );
  }
}

/** At least one of `roundCount` rounds must remain, and no paper round is due in the future. */
export function assertPaperRounds(terms, roundCount, today) {
  const { paperRoundCount } = terms;
  if (paperRoundCount >= roundCount) {
    throw new DomainError(
      REASON.PAPER_ROUNDS_TOO_MANY,
      `paperRoundCount must be less than ${roundCount}, received ${paperRoundCount}`,
    );
  }
  if (paperRoundCount > 0 && getDueDate(terms, paperRoundCount - 1) > today) {
    throw new DomainError(
      REASON.PAPER_ROUNDS_NOT_DUE,
      `paperRoundCount ${paperRoundCount} includes a round that is due after ${today}`,
    );
  }
}

/** Checks the rules that relate one term to another, or to `today` in the pool's time zone. */
export function assertTerms(terms, today) {
  assertAmountInRange(terms.amount, terms.currency);
  assertStartDate(terms, today);
  assertPaperRounds(terms, terms.seats, today);
}
