import { FieldValue } from "firebase-admin/firestore";

import { deleteAuthUser } from "../auth/authUsers.js";
import { collections, getMessagesRef } from "../lib/collections.js";
import { deleteQueryResults, writeQueryResults } from "../lib/documents.js";

function buildNoteErasure({ payerUserId, note, history }, userId) {
  return {
    note: payerUserId === userId ? null : note,
    history: history.map((entry) =>
      entry.actorUserId === userId ? { ...entry, note: null } : entry,
    ),
  };
}

function eraseNotes(userId, contributionsQuery) {
  return writeQueryResults(contributionsQuery, (batch, snapshot) =>
    batch.update(snapshot.ref, buildNoteErasure(snapshot.data(), userId)),
  );
}

async function eraseMessages(userId) {
  const memberships = await collections.memberships.where("userId", "==", userId).get();
  for (const membership of memberships.docs) {
    const poolId = membership.get("poolId");
    await deleteQueryResults(getMessagesRef(poolId).where("senderId", "==", userId));
    await collections.chatSummaries
      .doc(poolId)
      .set({ latestBySender: { [userId]: FieldValue.delete() } }, { merge: true });
  }
}

/**
 * Erases what a user without a users document wrote, then deletes the auth user. The amount is
 * unbounded, so this runs outside a transaction. Every step can be repeated.
 */
export async function purgeUser(userId) {
  await Promise.all([
    eraseNotes(userId, collections.contributions.where("payerUserId", "==", userId)),
    eraseNotes(userId, collections.contributions.where("recipientUserId", "==", userId)),
    eraseMessages(userId),
    deleteQueryResults(collections.chatPrefs.where("userId", "==", userId)),
    writeQueryResults(
      collections.swapRequests.where("fromUserId", "==", userId),
      (batch, { ref }) => batch.update(ref, { message: null }),
    ),
    writeQueryResults(
      collections.reports.where("message.senderId", "==", userId),
      (batch, { ref }) => batch.update(ref, { "message.text": "" }),
    ),
  ]);
  await deleteAuthUser(userId);
  await collections.pendingPurges.doc(userId).delete();
}
