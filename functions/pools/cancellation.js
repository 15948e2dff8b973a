import { EMAIL_TYPE, LOG_TYPE, POOL_STATUS } from "../domain/constants.js";
import { enqueueEmail } from "../email/outbox.js";
import { appendLogEntry } from "../lib/log.js";
import { updateApplicants } from "../memberships/applicants.js";
import { closePool, listOtherMemberIds } from "./poolDocuments.js";

/** Cancels `pool` on behalf of its Captain. Rounds and contributions stay as they are. */
export function writeCancellation(transaction, pool, applicants) {
  const event = { poolId: pool.id, actorUserId: pool.captainId };
  closePool(transaction, pool, POOL_STATUS.CANCELLED);
  updateApplicants(transaction, applicants, { ...pool, status: POOL_STATUS.CANCELLED });
  appendLogEntry(transaction, { ...event, type: LOG_TYPE.CANCELLED });
  enqueueEmail(transaction, {
    ...event,
    type: EMAIL_TYPE.POOL_CANCELLED,
    recipientUserIds: listOtherMemberIds(pool, pool.captainId),
  });
}
