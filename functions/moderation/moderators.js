import { findAuthUser } from "../auth/authUsers.js";
import { DomainError, REASON } from "../domain/errors.js";
import { requireUserId } from "../lib/callable.js";
import { auth } from "../lib/firebase.js";
import { assertUserExists } from "../lib/users.js";

/** Reads the claim from the auth user, not the token, so that a revocation applies at once. */
export async function requireModeratorId(request) {
  const userId = requireUserId(request);
  const authUser = await findAuthUser({ uid: userId });
  assertUserExists(authUser);
  if (authUser.customClaims?.moderator !== true) {
    throw new DomainError(REASON.NOT_MODERATOR, `user ${userId} has no moderator claim`);
  }
  return userId;
}

export async function setModeratorClaim(email, isModerator) {
  const { uid, customClaims } = await auth.getUserByEmail(email);
  await auth.setCustomUserClaims(uid, { ...customClaims, moderator: isModerator });
}
