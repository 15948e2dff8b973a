import { DomainError, REASON } from "./errors.js";
import { normalizeToken } from "./text.js";

export const INVITE_CODE_LENGTH = 8;
// Crockford base 32: no I, L, O or U.
export const INVITE_CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const CODE_IN_LINK = /\/JOIN\/([\w-]+)/;

/** Reduces typed or pasted text, a whole link included, to the characters of a code. */
export function normalizeInviteCode(text) {
  const token = normalizeToken(text).toUpperCase();
  return (token.match(CODE_IN_LINK)?.[1] ?? token)
    .replace(/[\s\-\u2010-\u2015]/g, "")
    .replace(/[IL]/g, "1")
    .replace(/O/g, "0");
}

export function isInviteCode(code) {
  return INVITE_CODE_PATTERN.test(code);
}

export function parseInviteCode(text) {
  const code = normalizeInviteCode(text);
  if (!isInviteCode(code)) {
    throw new DomainError(
      REASON.INVITE_CODE_MALFORMED,
      `inviteCode must be ${INVITE_CODE_LENGTH} Crockford base 32 characters`,
    );
  }
  return code;
}

export function formatInviteCode(code) {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

export function buildInviteLink(inviteOrigin, code) {
  return `${inviteOrigin}/join/${code}`;
}
