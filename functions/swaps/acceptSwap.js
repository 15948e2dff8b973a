import { EMAIL_TYPE, LOG_TYPE, POOL_STATUS, SWAP_STATUS } from "../domain/constants.js";
import { DomainError, REASON } from "../domain/errors.js";
import { assertPoolStatus } from "../domain/pools.js";
import { findRecipientRound } from "../domain/rounds.js";
import { validateInput } from "../domain/schemas.js";
import { exchangeTurns, isSwapParty, needsCaptainApproval } from "../domain/swaps.js";
import { enqueueEmail } from "../email/outbox.js";
import { defineCallable, requireUserId } from "../lib/callable.js";
import { collections, getContributionRef, getPoolRef, getRoundRef } from "../lib/collections.js";
import { db } from "../lib/firebase.js";
import { appendLogEntry } from "../lib/log.js";
import { getMemberPool, writeTurnOrder } from "../pools/poolDocuments.js";
import { buildRoundAssignment } from "../pools/roundDocuments.js";
import {
  assertSwapDecider,
  getSwappableContributions,
  getSwapRequest,
  getUndecidedSwapRequests,
  isRepeatedDecision,
  swapRequestSchema,
  writeSwapDecision,
} from "./swapDocuments.js";

const { ACCEPTED, AWAITING_CAPTAIN, CANCELLED, PENDING } = SWAP_STATUS;

function hasAlreadyAccepted(swapRequest, userId) {
  if (userId === swapRequest.toUserId) {
    return swapRequest.status === ACCEPTED || swapRequest.status === AWAITING_CAPTAIN;
  }
  return isRepeatedDecision(swapRequest, ACCEPTED, userId);
}

/** A swap that committed after this request was made may have moved either member. */
function assertTurnsUnchanged(pool, { id, fromUserId, fromTurn, toUserId, toTurn }) {
  if (pool.memberIds[fromTurn] !== fromUserId || pool.memberIds[toTurn] !== toUserId) {
    throw new DomainError(REASON.SWAP_CLOSED, `turns of swap request ${id} have changed`);
  }
}

function forwardToCaptain(transaction, pool, swapRequest) {
  transaction.update(collections.swapRequests.doc(swapRequest.id), {
    status: AWAITING_CAPTAIN,
    participantIds: [...swapRequest.participantIds, pool.captainId],
  });
  enqueueEmail(transaction, {
    poolId: pool.id,
    actorUserId: swapRequest.toUserId,
    type: EMAIL_TYPE.SWAP_AWAITING_CAPTAIN,
    recipientUserIds: [pool.captainId],
  });
}

function writeExchange(transaction, pool, swapRequest, contributions) {
  const { memberIds, rounds } = exchangeTurns(pool, swapRequest);
  writeTurnOrder(transaction, pool, memberIds);
  transaction.update(getPoolRef(pool.id), { rounds });
  for (const index of [swapRequest.fromTurn, swapRequest.toTurn]) {
    transaction.update(getRoundRef(pool.id, index), { recipientUserId: memberIds[index] });
  }
  for (const contribution of contributions) {
    const round = findRecipientRound(rounds, contribution.recipientUserId);
    transaction.update(getContributionRef(contribution), buildRoundAssignment(contribution, round));
  }
}

function cancelConflictingRequests(transaction, undecidedRequests, { id, fromUserId, toUserId }) {
  undecidedRequests
    .filter((other) => other.id !== id)
    .filter((other) => isSwapParty(other, fromUserId) || isSwapParty(other, toUserId))
    .forEach((other) => writeSwapDecision(transaction, other, CANCELLED, null));
}

/** Accepts as the asked member, or approves as the Captain when the request awaits the Captain. */
export const acceptSwap = defineCallable(async (request) => {
  const userId = requireUserId(request);
  const input = validateInput(swapRequestSchema, request.data);

  return db.runTransaction(async (transaction) => {
    const pool = await getMemberPool(transaction, input.poolId, userId);
    assertPoolStatus(pool, POOL_STATUS.ACTIVE);
    const swapRequest = await getSwapRequest(transaction, input);
    const { status, fromUserId, toUserId, fromTurn, toTurn } = swapRequest;
    if (hasAlreadyAccepted(swapRequest, userId)) return { status };
    assertSwapDecider(swapRequest, pool, userId);
    assertTurnsUnchanged(pool, swapRequest);
    const contributions = await getSwappableContributions(transaction, pool, swapRequest);

    if (status === PENDING && needsCaptainApproval(pool, swapRequest)) {
      forwardToCaptain(transaction, pool, swapRequest);
      return { status: AWAITING_CAPTAIN };
    }

    const undecidedRequests = await getUndecidedSwapRequests(transaction, pool.id);
    writeExchange(transaction, pool, swapRequest, contributions);
    writeSwapDecision(transaction, swapRequest, ACCEPTED, userId);
    cancelConflictingRequests(transaction, undecidedRequests, swapRequest);
    appendLogEntry(transaction, {
      poolId: pool.id,
      actorUserId: userId,
      type: status === AWAITING_CAPTAIN ? LOG_TYPE.SWAP_APPROVED : LOG_TYPE.SWAP,
      detail: { fromUserId, toUserId, fromTurn, toTurn },
    });
    return { status: ACCEPTED };
  });
});
