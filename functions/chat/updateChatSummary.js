import { onDocumentCreated } from "firebase-functions/firestore";

import { CLOSED_LISTING_DURATION_MS } from "../domain/pools.js";
import { collections, getPoolRef } from "../lib/collections.js";
import { db } from "../lib/firebase.js";

/**
 * Keeps one small document per pool from which Home derives unread markers. It holds the latest
 * message of each sender, so that a device can ignore blocked senders, and no message text.
 */
export const updateChatSummary = onDocumentCreated(
  "pools/{poolId}/messages/{messageId}",
  async ({ params: { poolId, messageId }, data: message }) => {
    const senderId = message.get("senderId");
    const sentAt = message.get("sentAt").toMillis();
    const summaryRef = collections.chatSummaries.doc(poolId);
    // Read outside the transaction: a lock on the pool would contend with payments.
    const pool = await getPoolRef(poolId).get();

    await db.runTransaction(async (transaction) => {
      const latestBySender = (await transaction.get(summaryRef)).get("latestBySender") ?? {};
      // Triggers run at least once and in any order.
      if (latestBySender[senderId]?.sentAt >= sentAt) return;

      transaction.set(summaryRef, {
        memberIds: pool.get("memberIds"),
        latestBySender: { ...latestBySender, [senderId]: { messageId, sentAt } },
        listedUntil: Date.now() + CLOSED_LISTING_DURATION_MS,
      });
    });
  },
);
