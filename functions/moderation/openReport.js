import { onDocumentCreated } from "firebase-functions/firestore";

import { REPORT_STATUS } from "../domain/constants.js";
import { getMessagesRef } from "../lib/collections.js";
import { getDocuments } from "../lib/documents.js";
import { db } from "../lib/firebase.js";

/** Adds the server's own copy of the message, so that a reporter cannot forge the evidence. */
export const openReport = onDocumentCreated(
  { document: "reports/{reportId}", retry: true },
  async ({ data: snapshot }) => {
    const messageRef = getMessagesRef(snapshot.get("poolId")).doc(snapshot.get("messageId"));

    await db.runTransaction(async (transaction) => {
      const [report, message] = await getDocuments(transaction, [snapshot.ref, messageRef]);
      if (!report || report.status) return;
      // The sender's account was deleted in the meantime, and the message with it.
      if (!message) {
        transaction.delete(snapshot.ref);
        return;
      }

      const { senderId, text, sentAt } = message;
      transaction.update(snapshot.ref, {
        status: REPORT_STATUS.OPEN,
        message: { senderId, text, sentAt: sentAt.toMillis() },
        decisions: [],
      });
    });
  },
);
