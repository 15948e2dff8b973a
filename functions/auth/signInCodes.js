import { createHmac, randomInt } from "node:crypto";

import { defineSecret } from "firebase-functions/params";

import { SIGN_IN_CODE_LENGTH } from "../domain/signIn.js";
import { collections } from "../lib/collections.js";

// Six digits are trivial to recover from an unkeyed hash, so the hash is keyed with this secret.
export const signInCodeKey = defineSecret("SIGN_IN_CODE_KEY");

function computeKeyedHash(text) {
  return createHmac("sha256", signInCodeKey.value()).update(text).digest("hex");
}

export function generateSignInCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

export function hashSignInCode(email, code) {
  return computeKeyedHash(`${email}:${code}`);
}

/** The id is a hash, so an address that never signs up is not stored. */
export function getSignInCodeRef(email) {
  return collections.signInCodes.doc(computeKeyedHash(email));
}
