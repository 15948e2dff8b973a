import { POOL_STATUS } from "../domain/constants.js";
import { DomainError, REASON } from "../domain/errors.js";
import { defineCallable, requireUserId } from "../lib/callable.js";
import { collections, getUserRef } from "../lib/collections.js";
import { db } from "../lib/firebase.js";
import { getApplicants } from "../memberships/applicants.js";
import { writeMemberExit } from "../memberships/memberExit.js";
import { writeWithdrawal } from "../memberships/withdrawal.js";
import { writeCancellation } from "../pools/cancellation.js";
import { purgeUser } from "./purgeUser.js";
import { getNameCopies, writeNameCopies } from "./userPools.js";

function assertNoActivePools(pools, userId) {
  const activePools = pools
    .filter((pool) => pool.status === POOL_STATUS.ACTIVE && pool.memberIds.includes(userId))
    .map(({ id, name }) => ({ id, name }));
  if (activePools.length > 0) {
    throw new DomainError(
      REASON.ACTIVE_POOLS_EXIST,
      `user ${userId} is a member of ${activePools.length} active pools`,
      { pools: activePools },
    );
  }
}

async function getDraftExits(transaction, { userId, pools, memberships }) {
  const draftExits = [];
  for (const [index, pool] of pools.entries()) {
    if (pool.status !== POOL_STATUS.DRAFT) continue;
    const applicants = pool.captainId === userId ? await getApplicants(transaction, pool.id) : [];
    draftExits.push({ pool, membership: memberships[index], applicants });
  }
  return draftExits;
}

function writeDraftExit(transaction, { pool, membership, applicants }) {
  const { userId } = membership;
  if (pool.captainId === userId) {
    writeCancellation(transaction, pool, applicants);
  } else if (pool.memberIds.includes(userId)) {
    writeMemberExit(transaction, pool, { userId, actorUserId: userId });
  } else {
    writeWithdrawal(transaction, pool, membership);
  }
}

/**
 * Does not require the users document, and deletes the auth user last, so that a retry finishes an
 * interrupted deletion. The transaction reads each pool, which orders it against startPool.
 */
export const deleteAccount = defineCallable(async (request) => {
  const userId = requireUserId(request);

  await db.runTransaction(async (transaction) => {
    // Locks the account against a concurrent createPool or joinByCode.
    await transaction.get(getUserRef(userId));
    const nameCopies = await getNameCopies(transaction, userId);
    assertNoActivePools(nameCopies.pools, userId);
    const draftExits = await getDraftExits(transaction, nameCopies);

    draftExits.forEach((draftExit) => writeDraftExit(transaction, draftExit));
    writeNameCopies(transaction, nameCopies, null);
    for (const { id } of nameCopies.memberships) {
      transaction.update(collections.memberships.doc(id), { paymentMethods: [] });
    }
    transaction.delete(getUserRef(userId));
    // If this call is interrupted and never retried, removeExpiredRecords finishes it.
    transaction.set(collections.pendingPurges.doc(userId), { expiresAt: Date.now() });
  });

  await purgeUser(userId);
});
