import { LOG_TYPE, SWAP_STATUS } from "../domain/constants.js";
import { validateInput } from "../domain/schemas.js";
import { defineCallable, requireUserId } from "../lib/callable.js";
import { db } from "../lib/firebase.js";
import { appendLogEntry } from "../lib/log.js";
import { getMemberPool } from "../pools/poolDocuments.js";
import {
  assertSwapDecider,
  getSwapRequest,
  isRepeatedDecision,
  swapRequestSchema,
  writeSwapDecision,
} from "./swapDocuments.js";

/** Declines as the asked member, or as the Captain when the request awaits the Captain. */
export const declineSwap = defineCallable(async (request) => {
  const userId = requireUserId(request);
  const input = validateInput(swapRequestSchema, request.data);

  await db.runTransaction(async (transaction) => {
    const pool = await getMemberPool(transaction, input.poolId, userId);
    const swapRequest = await getSwapRequest(transaction, input);
    if (isRepeatedDecision(swapRequest, SWAP_STATUS.DECLINED, userId)) return;
    assertSwapDecider(swapRequest, pool, userId);

    writeSwapDecision(transaction, swapRequest, SWAP_STATUS.DECLINED, userId);
    if (swapRequest.status === SWAP_STATUS.AWAITING_CAPTAIN) {
      appendLogEntry(transaction, {
        poolId: pool.id,
        actorUserId: userId,
        type: LOG_TYPE.SWAP_DECLINED,
        detail: { fromUserId: swapRequest.fromUserId, toUserId: swapRequest.toUserId },
      });
    }
  });
});
