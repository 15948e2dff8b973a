import { onSchedule } from "firebase-functions/scheduler";

import { purgeUser } from "../account/purgeUser.js";
import { collections, getUserRef } from "../lib/collections.js";
import { deleteQueryResults, paginateQuery } from "../lib/documents.js";

async function runPendingPurge({ id: userId, ref }) {
  const user = await getUserRef(userId).get();
  await (user.exists ? ref.delete() : purgeUser(userId));
}

export async function runCleanupJob({ now }) {
  const queryExpired = (collection) =>
    collection.where("expiresAt", "<=", now).orderBy("expiresAt");

  await deleteQueryResults(queryExpired(collections.signInCodes));
  await deleteQueryResults(queryExpired(collections.rateLimits));
  for await (const page of paginateQuery(queryExpired(collections.pendingPurges))) {
    // One at a time: Firebase Authentication limits deletions to 10 a second.
    for (const snapshot of page) await runPendingPurge(snapshot);
  }
}

export const removeExpiredRecords = onSchedule({ schedule: "7 * * * *", timeoutSeconds: 540 }, () =>
  runCleanupJob({ now: Date.now() }),
);
