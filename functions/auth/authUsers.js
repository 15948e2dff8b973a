import { auth } from "../lib/firebase.js";

/** @param identifier `{ uid }` or `{ email }` */
export async function findAuthUser(identifier) {
  const { users } = await auth.getUsers([identifier]);
  return users[0] ?? null;
}

/** Succeeds when the user is already deleted, so that a retry can finish. */
export async function deleteAuthUser(userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== "auth/user-not-found") throw error;
  }
}
