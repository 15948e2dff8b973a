import { EMAIL_TYPE, LOG_TYPE, POOL_STATUS } from "../domain/constants.js";
import { DomainError, REASON } from "../domain/errors.js";
import { MIN_SEATS } from "../domain/limits.js";
import { assertCaptain, assertPoolStatus, assertSameMembers } from "../domain/pools.js";
import { startDateSchema, validateInput } from "../domain/schemas.js";
import { assertPaperRounds, assertStartDate } from "../domain/terms.js";
import { enqueueEmail } from "../email/outbox.js";
import { defineCallable, requireUserId } from "../lib/callable.js";
import { getPoolRef } from "../lib/collections.js";
import { db } from "../lib/firebase.js";
import { disclaimerSchema, memberIdsSchema, poolRequestSchema } from "../lib/inputSchemas.js";
import { appendLogEntry } from "../lib/log.js";
import { getToday } from "../lib/timeZones.js";
import { getApplicants, updateApplicants } from "../memberships/applicants.js";
import { getMemberPool, listOtherMemberIds } from "./poolDocuments.js";
import { buildRounds, createRoundDocuments } from "./roundDocuments.js";

const inputSchema = poolRequestSchema.shape({
  startDate: startDateSchema,
  // The members that the Captain saw when confirming the pot.
  expectedMemberIds: memberIdsSchema,
  acceptedDisclaimer: disclaimerSchema,
});

function assertStartable(pool, today) {
  const memberCount = pool.memberIds.length;
  if (memberCount < MIN_SEATS) {
    throw new DomainError(
      REASON.TOO_FEW_MEMBERS,
      `pool ${pool.id} needs ${MIN_SEATS} approved members, found ${memberCount}`,
    );
  }
  assertStartDate(pool, today);
  assertPaperRounds(pool, memberCount, today);
}

export const startPool = defineCallable(async (request) => {
  const userId = requireUserId(request);
  const { poolId, startDate, expectedMemberIds } = validateInput(inputSchema, request.data);

  await db.runTransaction(async (transaction) => {
    const now = Date.now();
    const draft = { ...(await getMemberPool(transaction, poolId, userId)), startDate };
    assertCaptain(draft, userId);
    if (draft.status === POOL_STATUS.ACTIVE) return;
    assertPoolStatus(draft, POOL_STATUS.DRAFT);
    assertSameMembers(draft, expectedMemberIds);
    assertStartable(draft, getToday(now, draft.timeZone));
    const applicants = await getApplicants(transaction, poolId);

    const changes = {
      status: POOL_STATUS.ACTIVE,
      startDate,
      startedAt: now,
      inviteActive: false,
      joinRequestCount: 0,
      rounds: buildRounds(draft, now),
    };
    const pool = { ...draft, ...changes };
    transaction.update(getPoolRef(poolId), changes);
    pool.rounds.forEach((round) => createRoundDocuments(transaction, pool, round));
    updateApplicants(transaction, applicants, pool);

    appendLogEntry(transaction, {
      poolId,
      actorUserId: userId,
      type: LOG_TYPE.STARTED,
      detail: { startDate, memberIds: pool.memberIds, paperRoundCount: pool.paperRoundCount },
    });
    enqueueEmail(transaction, {
      poolId,
      actorUserId: userId,
      type: EMAIL_TYPE.POOL_STARTED,
      recipientUserIds: listOtherMemberIds(pool, userId),
    });
  });
});
