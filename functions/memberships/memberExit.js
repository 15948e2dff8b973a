import { FieldValue } from "firebase-admin/firestore";

import { LOG_TYPE, MEMBERSHIP_STATUS } from "../domain/constants.js";
import { collections, getMembershipRef } from "../lib/collections.js";
import { appendLogEntry } from "../lib/log.js";
import { listOtherMemberIds, writeTurnOrder } from "../pools/poolDocuments.js";
import { buildExitFields } from "./membershipDocuments.js";

/** Takes `userId` out of a draft: "left" when `actorUserId` is that user, else "removed". */
export function writeMemberExit(transaction, pool, { userId, actorUserId }) {
  const isVoluntary = userId === actorUserId;
  const status = isVoluntary ? MEMBERSHIP_STATUS.LEFT : MEMBERSHIP_STATUS.REMOVED;

  writeTurnOrder(transaction, pool, listOtherMemberIds(pool, userId));
  transaction.update(getMembershipRef(pool.id, userId), buildExitFields(pool, status));
  transaction.set(
    collections.chatSummaries.doc(pool.id),
    { memberIds: FieldValue.arrayRemove(userId) },
    { merge: true },
  );
  appendLogEntry(transaction, {
    poolId: pool.id,
    actorUserId,
    type: isVoluntary ? LOG_TYPE.LEFT : LOG_TYPE.REMOVED,
    detail: { userId },
  });
}
