import * as logger from "firebase-functions/logger";
import { object } from "yup";

import { HOUR_MS, MINUTE_MS } from "../domain/durations.js";
import { DomainError, REASON } from "../domain/errors.js";
import { emailSchema, validateInput } from "../domain/schemas.js";
import { SIGN_IN_CODE_LIFETIME_MINUTES, SIGN_IN_RESEND_DELAY_MS } from "../domain/signIn.js";
import { sendMail, smtpUrl } from "../email/mailer.js";
import { renderSignInEmail } from "../email/messages.js";
import { defineCallable } from "../lib/callable.js";
import { db } from "../lib/firebase.js";
import { languageSchema } from "../lib/inputSchemas.js";
import { consumeRateLimit } from "../lib/rateLimit.js";
import {
  generateSignInCode,
  getSignInCodeRef,
  hashSignInCode,
  signInCodeKey,
} from "./signInCodes.js";

// Each new code grants five more guesses, so this limit also bounds guessing.
const SIGN_IN_RATE_LIMIT = { scope: "signIn", maxCount: 5, windowMs: HOUR_MS };

const inputSchema = object({ email: emailSchema, language: languageSchema }).required();

/** Returns false, and stores nothing, when the request repeats one within the resend delay. */
async function storeSignInCode(transaction, email, code) {
  const now = Date.now();
  const ref = getSignInCodeRef(email);
  const previous = (await transaction.get(ref)).data();
  if (previous && now - previous.createdAt < SIGN_IN_RESEND_DELAY_MS) return false;

  await consumeRateLimit(transaction, SIGN_IN_RATE_LIMIT, ref.id);
  transaction.set(ref, {
    codeHash: hashSignInCode(email, code),
    attemptCount: 0,
    createdAt: now,
    expiresAt: now + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS,
  });
  return true;
}

export const requestCode = defineCallable(
  async (request) => {
    const { email, language } = validateInput(inputSchema, request.data);

    const code = generateSignInCode();
    const isStored = await db.runTransaction((transaction) =>
      storeSignInCode(transaction, email, code),
    );
    if (!isStored) return;

    try {
      await sendMail({ to: email, ...renderSignInEmail(code, language) });
    } catch (error) {
      logger.error("SMTP delivery of a sign-in code failed", { code: error.code });
      await getSignInCodeRef(email).delete();
      throw new DomainError(REASON.EMAIL_NOT_SENT, `SMTP delivery failed with ${error.code}`);
    }
  },
  { secrets: [signInCodeKey, smtpUrl] },
);
