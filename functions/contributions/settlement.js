import { LOG_TYPE, POOL_STATUS } from "../domain/constants.js";
import { findRecipientRound, getRoundStatus, isRoundSettled } from "../domain/rounds.js";
import { getPoolRef, getRoundRef } from "../lib/collections.js";
import { appendLogEntry } from "../lib/log.js";
import { closePool } from "../pools/poolDocuments.js";

function writePoolProgress(transaction, pool, changedRound) {
  const { index, recipientUserId } = changedRound;
  const rounds = pool.rounds.with(index, changedRound);
  const systemEntry = { poolId: pool.id, actorUserId: null };
  transaction.update(getPoolRef(pool.id), { rounds });

  if (rounds.every(isRoundSettled)) {
    closePool(transaction, pool, POOL_STATUS.COMPLETED);
    appendLogEntry(transaction, { ...systemEntry, type: LOG_TYPE.COMPLETED });
    return;
  }
  appendLogEntry(transaction, {
    ...systemEntry,
    type: isRoundSettled(changedRound) ? LOG_TYPE.ROUND_SETTLED : LOG_TYPE.ROUND_REOPENED,
    detail: { roundIndex: index, userId: recipientUserId },
  });
}

/**
 * Adds `confirmedDelta` to the round's count, then settles or reopens the round and completes the
 * pool as needed. Reads, then writes: it must be the transaction's last read.
 */
export async function updateSettlement(
  transaction,
  { pool, recipientUserId, confirmedDelta, now },
) {
  const previousRound = findRecipientRound(pool.rounds, recipientUserId);
  const roundRef = getRoundRef(pool.id, previousRound.index);
  const confirmedCount = (await transaction.get(roundRef)).get("confirmedCount") + confirmedDelta;
  const settledAt = confirmedCount === pool.memberIds.length - 1 ? now : null;
  const round = { ...previousRound, settledAt };

  transaction.update(roundRef, { confirmedCount, settledAt, status: getRoundStatus(round, now) });
  if (isRoundSettled(round) !== isRoundSettled(previousRound)) {
    writePoolProgress(transaction, pool, round);
  }
}
