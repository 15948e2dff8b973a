import { CONTRIBUTION_STATUS } from "../domain/constants.js";
import { INITIAL_CONTRIBUTION } from "../domain/contributions.js";
import { addCalendarDays } from "../domain/dates.js";
import { getRoundId } from "../domain/ids.js";
import { getFirstReminderCheckAt } from "../domain/reminders.js";
import { getRoundStatus, isPaperRound } from "../domain/rounds.js";
import { getDueDate } from "../domain/schedule.js";
import { getContributionRef, getRoundRef } from "../lib/collections.js";
import { getZonedInstant } from "../lib/timeZones.js";
import { listOtherMemberIds } from "./poolDocuments.js";

/** The first round opens at `now`. Each later one opens on the previous round's due date. */
export function buildRounds(pool, now) {
  const getStartOfDay = (date) => getZonedInstant(date, 0, pool.timeZone);
  return pool.memberIds.map((recipientUserId, index) => {
    const dueDate = getDueDate(pool, index);
    return {
      index,
      recipientUserId,
      dueDate,
      opensAt: index === 0 ? now : getStartOfDay(getDueDate(pool, index - 1)),
      overdueAt: getStartOfDay(addCalendarDays(dueDate, 1)),
      settledAt: isPaperRound(pool, { index }) ? now : null,
    };
  });
}

/** Returns the fields of `contribution` that depend on which round it belongs to. */
export function buildRoundAssignment({ poolId, status }, { index, dueDate }) {
  return {
    roundId: getRoundId(poolId, index),
    dueDate,
    reminderCheckAt: getFirstReminderCheckAt({ status, dueDate }),
  };
}

export function createRoundDocuments(transaction, pool, round) {
  const poolId = pool.id;
  const { recipientUserId } = round;
  const status = isPaperRound(pool, round)
    ? CONTRIBUTION_STATUS.PAPER
    : CONTRIBUTION_STATUS.PENDING;

  transaction.create(getRoundRef(poolId, round.index), {
    ...round,
    poolId,
    status: getRoundStatus(round, pool.startedAt),
    confirmedCount: 0,
  });
  const assignment = buildRoundAssignment({ poolId, status }, round);
  for (const payerUserId of listOtherMemberIds(pool, recipientUserId)) {
    const identity = { poolId, recipientUserId, payerUserId };
    transaction.create(getContributionRef(identity), {
      ...INITIAL_CONTRIBUTION,
      ...identity,
      ...assignment,
      status,
    });
  }
}
