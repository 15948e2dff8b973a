import { CONTRIBUTION_STATUS, SWAP_STATUS } from "../domain/constants.js";
import { DomainError, REASON } from "../domain/errors.js";
import {
  getSwapDeciderId,
  getSwapStatus,
  isRoundSwappable,
  isSwapUndecided,
  UNDECIDED_SWAP_STATUSES,
} from "../domain/swaps.js";
import { collections, getContributionRef } from "../lib/collections.js";
import { getDocuments, queryDocuments } from "../lib/documents.js";
import { idSchema, poolRequestSchema } from "../lib/inputSchemas.js";
import { listOtherMemberIds } from "../pools/poolDocuments.js";

export const swapRequestSchema = poolRequestSchema.shape({ swapRequestId: idSchema });

export function createSwapNotFoundError(swapRequestId) {
  return new DomainError(
    REASON.SWAP_NOT_FOUND,
    `caller cannot act on swap request ${swapRequestId}`,
  );
}

export async function getSwapRequest(transaction, { poolId, swapRequestId }) {
  const [swapRequest] = await getDocuments(transaction, [
    collections.swapRequests.doc(swapRequestId),
  ]);
  if (swapRequest?.poolId !== poolId) throw createSwapNotFoundError(swapRequestId);
  return swapRequest;
}

export async function getUndecidedSwapRequests(transaction, poolId) {
  const query = collections.swapRequests
    .where("poolId", "==", poolId)
    .where("status", "in", UNDECIDED_SWAP_STATUSES);
  const swapRequests = await queryDocuments(transaction, query);
  return swapRequests.filter((swapRequest) => isSwapUndecided(swapRequest, Date.now()));
}

export function assertSwapUndecided(swapRequest) {
  const status = getSwapStatus(swapRequest, Date.now());
  if (!UNDECIDED_SWAP_STATUSES.includes(status)) {
    throw new DomainError(
      status === SWAP_STATUS.EXPIRED ? REASON.SWAP_EXPIRED : REASON.SWAP_CLOSED,
      `swap request ${swapRequest.id} has status ${status}`,
    );
  }
}

export function assertSwapDecider(swapRequest, pool, userId) {
  assertSwapUndecided(swapRequest);
  if (getSwapDeciderId(swapRequest, pool, Date.now()) !== userId) {
    throw createSwapNotFoundError(swapRequest.id);
  }
}

/** Returns the contributions of both rounds, which must be upcoming and without a payment. */
export async function getSwappableContributions(transaction, pool, { fromTurn, toTurn }) {
  const rounds = [pool.rounds[fromTurn], pool.rounds[toTurn]];
  if (!rounds.every((round) => isRoundSwappable(round, Date.now()))) {
    throw new DomainError(
      REASON.SWAP_ROUND_STARTED,
      `rounds ${fromTurn} and ${toTurn} must be upcoming`,
    );
  }

  const refs = rounds.flatMap(({ recipientUserId }) =>
    listOtherMemberIds(pool, recipientUserId).map((payerUserId) =>
      getContributionRef({ poolId: pool.id, recipientUserId, payerUserId }),
    ),
  );
  const contributions = await getDocuments(transaction, refs);
  if (contributions.some(({ status }) => status !== CONTRIBUTION_STATUS.PENDING)) {
    throw new DomainError(
      REASON.SWAP_PAYMENT_RECORDED,
      `every contribution of rounds ${fromTurn} and ${toTurn} must be pending`,
    );
  }
  return contributions;
}

/** `decidedByUserId` is null when another event closed the request. */
export function writeSwapDecision(transaction, swapRequest, status, decidedByUserId) {
  transaction.update(collections.swapRequests.doc(swapRequest.id), {
    status,
    decidedByUserId,
    decidedAt: Date.now(),
  });
}

export function isRepeatedDecision(swapRequest, status, userId) {
  return swapRequest.status === status && swapRequest.decidedByUserId === userId;
}
