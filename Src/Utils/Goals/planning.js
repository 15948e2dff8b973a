import { FREQUENCY } from "@rondara/functions/domain/constants";
import { addCalendarDays } from "@rondara/functions/domain/dates";
import { MIN_SEATS } from "@rondara/functions/domain/limits";
import { getDueDate } from "@rondara/functions/domain/schedule";

import { listIndexes } from "../collections";
import { estimateShare } from "./priceLevels";

const MAX_SUGGESTED_SEATS = 12;

// In order of preference. A week's notice lets the members join, and the last resort starts today.
const SCHEDULE_CANDIDATES = [
  { frequency: FREQUENCY.MONTHLY, noticeDays: 7, minSeats: 5 },
  { frequency: FREQUENCY.BIWEEKLY, noticeDays: 7, minSeats: 5 },
  { frequency: FREQUENCY.WEEKLY, noticeDays: 7, minSeats: MIN_SEATS },
  { frequency: FREQUENCY.WEEKLY, noticeDays: 0, minSeats: MIN_SEATS },
];

/**
 * Returns terms whose last round is due by `date` and whose pot compares to `dollarAmount`, or null
 * when even the smallest weekly pool would end too late.
 */
export function planTermsForGoal({ date, dollarAmount }, { today, currency }) {
  for (const { frequency, noticeDays, minSeats } of SCHEDULE_CANDIDATES) {
    const schedule = { frequency, startDate: addCalendarDays(today, noticeDays) };
    const seats = listIndexes(MAX_SUGGESTED_SEATS).filter(
      (index) => getDueDate(schedule, index) <= date,
    ).length;
    if (seats >= minSeats) {
      return {
        ...schedule,
        seats,
        currency,
        amount: estimateShare(dollarAmount / seats, currency),
      };
    }
  }
  return null;
}
