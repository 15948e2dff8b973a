import { object, string } from "yup";

import { REPORT_DECISION, REPORT_STATUS } from "../domain/constants.js";
import { DomainError, REASON } from "../domain/errors.js";
import { validateInput } from "../domain/schemas.js";
import { defineCallable } from "../lib/callable.js";
import { collections, getMessagesRef, getUserRef } from "../lib/collections.js";
import { getDocuments } from "../lib/documents.js";
import { db } from "../lib/firebase.js";
import { idSchema } from "../lib/inputSchemas.js";
import { requireModeratorId } from "./moderators.js";
import { assertReportOpened, buildReportView, reportIdSchema } from "./reportViews.js";

const { DISMISS, REMOVE_MESSAGE, SUSPEND_SENDER, RESTORE_SENDER } = REPORT_DECISION;

const inputSchema = object({
  reportId: reportIdSchema,
  decisionId: idSchema,
  decision: string().strict().required().oneOf(Object.values(REPORT_DECISION)),
}).required();

/** The message and the sender no longer exist once the sender's account is deleted. */
async function applyDecision(transaction, report, decision) {
  const messageRef = getMessagesRef(report.poolId).doc(report.messageId);
  const senderRef = getUserRef(report.message.senderId);
  const [message, sender] = await getDocuments(transaction, [messageRef, senderRef]);

  if (decision === DISMISS && report.status !== REPORT_STATUS.OPEN) {
    throw new DomainError(REASON.REPORT_CLOSED, `report ${report.id} is already resolved`);
  }
  if (decision === REMOVE_MESSAGE && message) {
    transaction.update(messageRef, { text: "", isRemoved: true });
  }
  if ((decision === SUSPEND_SENDER || decision === RESTORE_SENDER) && sender) {
    transaction.update(senderRef, { isChatSuspended: decision === SUSPEND_SENDER });
  }
}

export const decideReport = defineCallable(async (request) => {
  const moderatorId = await requireModeratorId(request);
  const { reportId, decisionId, decision } = validateInput(inputSchema, request.data);
  const reportRef = collections.reports.doc(reportId);

  const decidedReport = await db.runTransaction(async (transaction) => {
    const [report] = await getDocuments(transaction, [reportRef]);
    assertReportOpened(report);
    if (report.decisions.some(({ id }) => id === decisionId)) return report;

    await applyDecision(transaction, report, decision);
    const changes = {
      status: REPORT_STATUS.RESOLVED,
      decisions: [...report.decisions, { id: decisionId, decision, moderatorId, at: Date.now() }],
    };
    transaction.update(reportRef, changes);
    return { ...report, ...changes };
  });
  return { report: await buildReportView(decidedReport) };
});
