import { SWAP_STATUS } from "../domain/constants.js";
import { validateInput } from "../domain/schemas.js";
import { defineCallable, requireUserId } from "../lib/callable.js";
import { db } from "../lib/firebase.js";
import { getMemberPool } from "../pools/poolDocuments.js";
import {
  assertSwapUndecided,
  createSwapNotFoundError,
  getSwapRequest,
  swapRequestSchema,
  writeSwapDecision,
} from "./swapDocuments.js";

export const cancelSwap = defineCallable(async (request) => {
  const userId = requireUserId(request);
  const input = validateInput(swapRequestSchema, request.data);

  await db.runTransaction(async (transaction) => {
    await getMemberPool(transaction, input.poolId, userId);
    const swapRequest = await getSwapRequest(transaction, input);
    if (swapRequest.fromUserId !== userId) throw createSwapNotFoundError(swapRequest.id);
    if (swapRequest.status === SWAP_STATUS.CANCELLED) return;
    assertSwapUndecided(swapRequest);

    writeSwapDecision(transaction, swapRequest, SWAP_STATUS.CANCELLED, userId);
  });
});
