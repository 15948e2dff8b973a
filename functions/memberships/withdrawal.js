import { MEMBERSHIP_STATUS, POOL_STATUS } from "../domain/constants.js";
import { collections, getPoolRef } from "../lib/collections.js";
import { buildExitFields } from "./membershipDocuments.js";

const { REQUESTED, INVITED, LEFT } = MEMBERSHIP_STATUS;

/**
 * Takes a membership that is not approved off its user's Home. A declined or removed one keeps its
 * status, so that withdrawing does not allow a new request.
 */
export function writeWithdrawal(transaction, pool, membership) {
  const isApplicant = membership.status === REQUESTED || membership.status === INVITED;
  transaction.update(
    collections.memberships.doc(membership.id),
    isApplicant ? buildExitFields(pool, LEFT) : { listedUntil: 0 },
  );
  if (membership.status === REQUESTED && pool.status === POOL_STATUS.DRAFT) {
    transaction.update(getPoolRef(pool.id), { joinRequestCount: pool.joinRequestCount - 1 });
  }
}
