import { object } from "yup";

import { EMAIL_TYPE, MEMBERSHIP_STATUS } from "../domain/constants.js";
import { DomainError, REASON } from "../domain/errors.js";
import { parseInviteCode } from "../domain/inviteCode.js";
import { MAX_PENDING_JOIN_REQUESTS } from "../domain/limits.js";
import { findJoinRefusal } from "../domain/memberships.js";
import { validateInput } from "../domain/schemas.js";
import { enqueueEmail } from "../email/outbox.js";
import { defineCallable, requireUserId } from "../lib/callable.js";
import { getMembershipRef, getPoolRef } from "../lib/collections.js";
import { db } from "../lib/firebase.js";
import { codeTextSchema, disclaimerSchema } from "../lib/inputSchemas.js";
import { getUser } from "../lib/users.js";
import { buildMembership } from "../memberships/membershipDocuments.js";
import { assertInvitesOpen, countInviteLookup, resolveInviteCode } from "./inviteCodes.js";

const inputSchema = object({
  code: codeTextSchema,
  acceptedDisclaimer: disclaimerSchema,
}).required();

function assertCanRequest(pool, membership) {
  const reason = findJoinRefusal(membership?.status);
  if (reason) {
    throw new DomainError(reason, `membership ${membership.id} has status ${membership.status}`);
  }
  if (pool.joinRequestCount >= MAX_PENDING_JOIN_REQUESTS) {
    throw new DomainError(
      REASON.TOO_MANY_JOIN_REQUESTS,
      `pool ${pool.id} already has ${MAX_PENDING_JOIN_REQUESTS} undecided join requests`,
    );
  }
}

export const joinByCode = defineCallable(async (request) => {
  const userId = requireUserId(request);
  const inviteCode = parseInviteCode(validateInput(inputSchema, request.data).code);
  await countInviteLookup(userId);

  return db.runTransaction(async (transaction) => {
    const user = await getUser(transaction, userId);
    const { pool, membership } = await resolveInviteCode(transaction, inviteCode, userId);
    assertInvitesOpen(pool);
    if (membership?.status === MEMBERSHIP_STATUS.REQUESTED) return { poolId: pool.id };
    assertCanRequest(pool, membership);

    transaction.set(getMembershipRef(pool.id, userId), buildMembership(pool, user));
    transaction.update(getPoolRef(pool.id), { joinRequestCount: pool.joinRequestCount + 1 });
    enqueueEmail(transaction, {
      poolId: pool.id,
      actorUserId: userId,
      type: EMAIL_TYPE.JOIN_REQUESTED,
      recipientUserIds: [pool.captainId],
    });
    return { poolId: pool.id };
  });
});
