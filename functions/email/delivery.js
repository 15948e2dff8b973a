import { FieldValue } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import { MINUTE_MS } from "../domain/durations.js";
import { collections, getPoolRef, getUserRef } from "../lib/collections.js";
import { getDocuments, paginateQuery } from "../lib/documents.js";
import { db } from "../lib/firebase.js";
import { renderPoolEmail } from "./messages.js";

const FIRST_RETRY_DELAY_MS = 10 * MINUTE_MS;
// Also the number of concurrent SMTP connections.
const DELIVERY_PAGE_SIZE = 10;

/** Moves `nextAttemptAt` forward, which stops a concurrent run and schedules the retry. */
function claimEmail(emailRef, now) {
  return db.runTransaction(async (transaction) => {
    const [email] = await getDocuments(transaction, [emailRef]);
    if (!email || email.nextAttemptAt === null || email.nextAttemptAt > now) return null;

    transaction.update(emailRef, {
      attemptCount: email.attemptCount + 1,
      nextAttemptAt: now + FIRST_RETRY_DELAY_MS * 2 ** email.attemptCount,
    });
    return email;
  });
}

/** Returns false when the message should be retried. A rejected address is not retried. */
async function attemptDelivery(message, sendMail) {
  try {
    await sendMail(message);
    return true;
  } catch ({ code, command, responseCode }) {
    logger.warn("SMTP delivery failed", { code, command, responseCode });
    return command === "RCPT TO" && responseCode >= 500;
  }
}

/** Each finished recipient is removed from the entry, so a retry reaches only the others. */
export async function deliverEmail(emailRef, { now, sendMail }) {
  const email = await claimEmail(emailRef, now);
  if (!email) return;

  const [pool, actor, ...users] = await getDocuments(db, [
    getPoolRef(email.poolId),
    getUserRef(email.actorUserId),
    ...email.recipientUserIds.map(getUserRef),
  ]);
  let failureCount = 0;
  for (const [index, user] of users.entries()) {
    const message = user?.emailEnabled && {
      to: user.email,
      ...renderPoolEmail({ email, pool, actor, user }),
    };
    if (message && !(await attemptDelivery(message, sendMail))) {
      failureCount += 1;
      continue;
    }
    await emailRef.update({
      recipientUserIds: FieldValue.arrayRemove(email.recipientUserIds[index]),
    });
  }
  if (failureCount === 0) await emailRef.update({ nextAttemptAt: null });
}

export async function deliverDueEmails({ now, sendMail }) {
  const query = collections.emails.where("nextAttemptAt", "<=", now).orderBy("nextAttemptAt");
  for await (const page of paginateQuery(query, DELIVERY_PAGE_SIZE)) {
    await Promise.all(page.map(({ ref }) => deliverEmail(ref, { now, sendMail })));
  }
}
