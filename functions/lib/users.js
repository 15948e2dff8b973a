import { DomainError, REASON } from "../domain/errors.js";
import { getUserRef } from "./collections.js";
import { readDocument } from "./documents.js";

/** An ID token outlives a deleted or refused account by up to an hour. */
export function assertUserExists(user) {
  if (!user) {
    throw new DomainError(REASON.ACCOUNT_NOT_FOUND, "caller has no account");
  }
}

export async function getUser(transaction, userId) {
  const user = readDocument(await transaction.get(getUserRef(userId)));
  assertUserExists(user);
  return user;
}
