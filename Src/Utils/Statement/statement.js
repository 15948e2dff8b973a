// A statement is `{ pool, contributions, now }`, with every contribution of the pool.
import { getCalendarDate } from "@rondara/functions/domain/dates";

import { sortByKey } from "../collections";

/** Returns the `contributions` that belong to `round`, in the turn order of their payers. */
export function listRoundContributions(pool, contributions, round) {
  return sortByKey(
    contributions.filter(({ recipientUserId }) => recipientUserId === round.recipientUserId),
    ({ payerUserId }) => pool.memberIds.indexOf(payerUserId),
  );
}

/** Keeps the pool name's letters in any script, and drops what a file system or URI reserves. */
export function getStatementFileName({ pool, now }, extension) {
  const words = pool.name.split(/[\s./\\:*?"<>|#%[\]{}^`]+/).filter(Boolean);
  return `${[...words, getCalendarDate(now)].join(" ")}.${extension}`;
}
