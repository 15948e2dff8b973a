// An applicant has requested to join or has been invited, and sees only a copy of the pool.
import { MEMBERSHIP_STATUS, POOL_STATUS } from "../domain/constants.js";
import { CLOSED_LISTING_DURATION_MS } from "../domain/pools.js";
import { collections } from "../lib/collections.js";
import { queryDocuments } from "../lib/documents.js";
import { buildPoolPreview } from "./membershipDocuments.js";

export function getApplicants(transaction, poolId) {
  const query = collections.memberships
    .where("poolId", "==", poolId)
    .where("status", "in", [MEMBERSHIP_STATUS.REQUESTED, MEMBERSHIP_STATUS.INVITED]);
  return queryDocuments(transaction, query);
}

/** Copies the current state of `pool` to each applicant's membership. */
export function updateApplicants(transaction, applicants, pool) {
  const isDraft = pool.status === POOL_STATUS.DRAFT;
  for (const { id, status, listedUntil } of applicants) {
    transaction.update(collections.memberships.doc(id), {
      preview: buildPoolPreview(pool),
      inviteCode: isDraft && status === MEMBERSHIP_STATUS.INVITED ? pool.inviteCode : null,
      listedUntil: isDraft ? listedUntil : Date.now() + CLOSED_LISTING_DURATION_MS,
    });
  }
}
