import { EMAIL_TYPE, POOL_STATUS, SWAP_STATUS } from "../domain/constants.js";
import { DomainError, REASON } from "../domain/errors.js";
import { assertPoolStatus } from "../domain/pools.js";
import { noteSchema, validateInput } from "../domain/schemas.js";
import { isSwapParty } from "../domain/swaps.js";
import { enqueueEmail } from "../email/outbox.js";
import { defineCallable, requireUserId } from "../lib/callable.js";
import { collections } from "../lib/collections.js";
import { db } from "../lib/firebase.js";
import { idSchema } from "../lib/inputSchemas.js";
import { getZonedInstant } from "../lib/timeZones.js";
import { getMemberPool, listOtherMemberIds } from "../pools/poolDocuments.js";
import {
  getSwappableContributions,
  getUndecidedSwapRequests,
  swapRequestSchema,
} from "./swapDocuments.js";

const inputSchema = swapRequestSchema.shape({ toUserId: idSchema, message: noteSchema });

function buildSwapRequest(pool, { fromUserId, toUserId, message }) {
  if (!listOtherMemberIds(pool, fromUserId).includes(toUserId)) {
    throw new DomainError(REASON.MEMBER_NOT_FOUND, `toUserId ${toUserId} must be another member`);
  }
  const fromTurn = pool.memberIds.indexOf(fromUserId);
  const toTurn = pool.memberIds.indexOf(toUserId);
  const earlierRound = pool.rounds[Math.min(fromTurn, toTurn)];
  return {
    poolId: pool.id,
    fromUserId,
    toUserId,
    participantIds: [fromUserId, toUserId],
    fromTurn,
    toTurn,
    message,
    status: SWAP_STATUS.PENDING,
    createdAt: Date.now(),
    expiresAt: getZonedInstant(earlierRound.dueDate, 0, pool.timeZone),
    decidedAt: null,
    decidedByUserId: null,
  };
}

async function assertNoDuplicateRequest(transaction, { poolId, participantIds }) {
  const swapRequests = await getUndecidedSwapRequests(transaction, poolId);
  const duplicate = swapRequests.find((swapRequest) =>
    participantIds.every((userId) => isSwapParty(swapRequest, userId)),
  );
  if (duplicate) {
    throw new DomainError(
      REASON.SWAP_ALREADY_REQUESTED,
      `swap request ${duplicate.id} is undecided`,
    );
  }
}

export const requestSwap = defineCallable(async (request) => {
  const userId = requireUserId(request);
  const { poolId, swapRequestId, toUserId, message } = validateInput(inputSchema, request.data);
  const ref = collections.swapRequests.doc(swapRequestId);

  await db.runTransaction(async (transaction) => {
    const pool = await getMemberPool(transaction, poolId, userId);
    assertPoolStatus(pool, POOL_STATUS.ACTIVE);
    if ((await transaction.get(ref)).exists) return;
    const swapRequest = buildSwapRequest(pool, { fromUserId: userId, toUserId, message });
    await getSwappableContributions(transaction, pool, swapRequest);
    await assertNoDuplicateRequest(transaction, swapRequest);

    transaction.create(ref, swapRequest);
    enqueueEmail(transaction, {
      poolId,
      actorUserId: userId,
      type: EMAIL_TYPE.SWAP_REQUESTED,
      recipientUserIds: [toUserId],
    });
  });
});
