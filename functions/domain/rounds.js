// `now`, `opensAt` and `overdueAt` are epoch milliseconds. The server derives the last two from
// the pool's time zone, so every member sees a round open and become overdue at the same instant.
import { ROUND_STATUS } from "./constants.js";
import { addCalendarDays, countDaysBetween, getCalendarDate, getLocalInstant } from "./dates.js";

export function isRoundSettled(round) {
  return round.settledAt !== null;
}

export function countSettledRounds(rounds) {
  return rounds.filter(isRoundSettled).length;
}

export function getRoundStatus(round, now) {
  if (isRoundSettled(round)) return ROUND_STATUS.SETTLED;
  // The first round opens at the start, also on a device whose clock is behind the server's.
  return round.index === 0 || now >= round.opensAt ? ROUND_STATUS.OPEN : ROUND_STATUS.UPCOMING;
}

export function isRoundOverdue(round, now) {
  return !isRoundSettled(round) && now >= round.overdueAt;
}

/**
 * Counts days in the pool's time zone: 0 on the due date, and negative once overdue. A phone may not
 * know that zone by name, so it is taken as the host's, shifted by their offset at `overdueAt`.
 */
export function countDaysUntilDue({ dueDate, overdueAt }, now) {
  const zoneOffsetMs = getLocalInstant(addCalendarDays(dueDate, 1), 0) - overdueAt;
  return countDaysBetween(getCalendarDate(now + zoneOffsetMs), dueDate);
}

export function isPaperRound(pool, round) {
  return round.index < pool.paperRoundCount;
}

/** The earliest unsettled round due today or later, else the oldest unsettled one, else null. */
export function getCurrentRound(rounds, now) {
  const unsettledRounds = rounds.filter((round) => !isRoundSettled(round));
  return unsettledRounds.find((round) => now < round.overdueAt) ?? unsettledRounds[0] ?? null;
}

/** A share can be sent in an open round, and early in the current round. */
export function isRoundPayable(rounds, round, now) {
  return (
    getRoundStatus(round, now) === ROUND_STATUS.OPEN ||
    getCurrentRound(rounds, now)?.index === round.index
  );
}

export function findRecipientRound(rounds, recipientUserId) {
  return rounds.find((round) => round.recipientUserId === recipientUserId);
}
