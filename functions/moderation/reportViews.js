import { string } from "yup";

import { DomainError, REASON } from "../domain/errors.js";
import { getMessagesRef, getUserRef } from "../lib/collections.js";
import { db } from "../lib/firebase.js";

// {poolId}_{messageId}_{reporterId}
export const reportIdSchema = string()
  .strict()
  .required()
  .matches(/^([A-Za-z0-9-]{1,64}_){2}[A-Za-z0-9-]{1,64}$/);

/** A report has no status until openReport has copied its message. */
export function assertReportOpened(report) {
  if (!report?.status) {
    throw new DomainError(REASON.REPORT_NOT_FOUND, "reportId matches no report");
  }
}

/** Returns what a moderator may see: the message and its sender, and no other data of the pool. */
export async function buildReportView(report) {
  const { id, status, reason, at, message, decisions } = report;
  const [liveMessage, sender, ...moderators] = await db.getAll(
    getMessagesRef(report.poolId).doc(report.messageId),
    getUserRef(message.senderId),
    ...decisions.map((decision) => getUserRef(decision.moderatorId)),
  );

  return {
    id,
    status,
    reason,
    at: at.toMillis(),
    message: { text: message.text, sentAt: message.sentAt, isRemoved: !liveMessage.get("text") },
    sender: {
      id: sender.id,
      displayName: sender.get("displayName") ?? null,
      isChatSuspended: sender.get("isChatSuspended") ?? false,
    },
    decisions: decisions.map((decision, index) => ({
      ...decision,
      moderatorName: moderators[index].get("displayName") ?? null,
    })),
  };
}
