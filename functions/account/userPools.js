import { FieldValue } from "firebase-admin/firestore";

import { collections, getPoolRef } from "../lib/collections.js";
import { getDocuments, queryDocuments } from "../lib/documents.js";

export function getUserMemberships(transaction, userId) {
  return queryDocuments(transaction, collections.memberships.where("userId", "==", userId));
}

/** Reads every document that holds a copy of the user's name. `pools[i]` is of `memberships[i]`. */
export async function getNameCopies(transaction, userId) {
  const memberships = await getUserMemberships(transaction, userId);
  const poolRefs = memberships.map((membership) => getPoolRef(membership.poolId));
  const pools = poolRefs.length > 0 ? await getDocuments(transaction, poolRefs) : [];
  const previewHolders = await queryDocuments(
    transaction,
    collections.memberships.where("preview.captainId", "==", userId),
  );
  return { userId, memberships, pools, previewHolders };
}

/** A `displayName` of null erases the name, which the app shows as "Former member". */
export function writeNameCopies(transaction, nameCopies, displayName) {
  const { userId, memberships, pools, previewHolders } = nameCopies;
  for (const { id } of memberships) {
    transaction.update(collections.memberships.doc(id), { displayName });
  }
  for (const { id } of pools.filter((pool) => userId in pool.displayNames)) {
    transaction.update(getPoolRef(id), {
      [`displayNames.${userId}`]: displayName ?? FieldValue.delete(),
    });
  }
  for (const { id } of previewHolders) {
    transaction.update(collections.memberships.doc(id), { "preview.captainName": displayName });
  }
}
