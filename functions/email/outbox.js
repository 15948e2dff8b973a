import { DAY_MS } from "../domain/durations.js";
import { collections } from "../lib/collections.js";

// A TTL policy on deleteAt removes the entry, which also ends its retries.
const EMAIL_RETENTION_MS = 7 * DAY_MS;

/** @param email `{ type, poolId, actorUserId, recipientUserIds, dueDate? }` */
export function buildOutboxEntry(email, now) {
  return {
    ...email,
    attemptCount: 0,
    nextAttemptAt: now,
    deleteAt: new Date(now + EMAIL_RETENTION_MS),
  };
}

/**
 * Stores an email in the transaction of the action that causes it. It is sent after the commit,
 * so an SMTP failure neither fails the action nor loses the email.
 */
export function enqueueEmail(transaction, email) {
  if (email.recipientUserIds.length === 0) return;
  transaction.create(collections.emails.doc(), buildOutboxEntry(email, Date.now()));
}
