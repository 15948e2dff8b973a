import { object } from "yup";

import { DAY_MS } from "../domain/durations.js";
import { DomainError, REASON } from "../domain/errors.js";
import { emailSchema, validateInput } from "../domain/schemas.js";
import { parseSignInCode, SIGN_IN_CODE_MAX_ATTEMPTS } from "../domain/signIn.js";
import { defineCallable } from "../lib/callable.js";
import { collections, getUserRef } from "../lib/collections.js";
import { auth, db } from "../lib/firebase.js";
import { codeTextSchema } from "../lib/inputSchemas.js";
import { findAuthUser } from "./authUsers.js";
import { getSignInCodeRef, hashSignInCode, signInCodeKey } from "./signInCodes.js";

const SIGN_UP_LIFETIME_MS = DAY_MS;

const inputSchema = object({ email: emailSchema, code: codeTextSchema }).required();

/** Returns the outcome instead of throwing: a throw would roll back the attempt counter. */
async function consumeSignInCode(transaction, email, code) {
  const ref = getSignInCodeRef(email);
  const stored = (await transaction.get(ref)).data();
  if (!stored || stored.expiresAt <= Date.now()) return false;
  if (stored.attemptCount >= SIGN_IN_CODE_MAX_ATTEMPTS) return false;

  if (stored.codeHash !== hashSignInCode(email, code)) {
    transaction.update(ref, { attemptCount: stored.attemptCount + 1 });
    return false;
  }
  transaction.delete(ref);
  return true;
}

/** removeExpiredRecords deletes the auth user of a sign-up that expires without a profile. */
async function trackIncompleteSignUp(userId) {
  const user = await getUserRef(userId).get();
  if (!user.exists) {
    await collections.pendingPurges
      .doc(userId)
      .set({ expiresAt: Date.now() + SIGN_UP_LIFETIME_MS });
  }
}

export const verifyCode = defineCallable(
  async (request) => {
    const { email, code: codeText } = validateInput(inputSchema, request.data);
    const code = parseSignInCode(codeText);

    const isValid = await db.runTransaction((transaction) =>
      consumeSignInCode(transaction, email, code),
    );
    if (!isValid) {
      throw new DomainError(REASON.SIGN_IN_CODE_INVALID, "code is wrong, expired or exhausted");
    }

    const { uid } =
      (await findAuthUser({ email })) ?? (await auth.createUser({ email, emailVerified: true }));
    await trackIncompleteSignUp(uid);
    return { customToken: await auth.createCustomToken(uid) };
  },
  { secrets: [signInCodeKey] },
);
