import { onAuthStateChanged, signInWithCustomToken, signOut } from "firebase/auth";

import { applyTimeout } from "../../Utils/errors";
import { callFunction } from "./callables";

export function subscribeToUserId({ auth }, onUserId) {
  return onAuthStateChanged(auth, (user) => onUserId(user?.uid ?? null));
}

export async function restoreUserId({ auth }) {
  await auth.authStateReady();
  return auth.currentUser?.uid ?? null;
}

export async function signInWithCode(firebase, { email, code }) {
  const { customToken } = await callFunction(firebase, "verifyCode", { email, code });
  await applyTimeout(signInWithCustomToken(firebase.auth, customToken));
}

export function signOutUser({ auth }) {
  return signOut(auth);
}

/** Refreshes the ID token, so that a newly granted claim shows without a new sign-in. */
export async function fetchIsModerator({ auth }) {
  await auth.authStateReady();
  const { claims } = await auth.currentUser.getIdTokenResult(true);
  return claims.moderator === true;
}
