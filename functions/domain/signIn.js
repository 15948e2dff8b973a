import { SECOND_MS } from "./durations.js";
import { DomainError, REASON } from "./errors.js";
import { normalizeToken } from "./text.js";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;
export const SIGN_IN_RESEND_DELAY_MS = 30 * SECOND_MS;

export function normalizeSignInCode(text) {
  return normalizeToken(text).replace(/\D/g, "");
}

export function parseSignInCode(text) {
  const code = normalizeSignInCode(text);
  if (code.length !== SIGN_IN_CODE_LENGTH) {
    throw new DomainError(
      REASON.SIGN_IN_CODE_MALFORMED,
      `code must have ${SIGN_IN_CODE_LENGTH} digits, received ${code.length}`,
    );
  }
  return code;
}
