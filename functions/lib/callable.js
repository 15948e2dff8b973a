import { HttpsError, onCall } from "firebase-functions/https";

import { DomainError, REASON } from "../domain/errors.js";

const ERROR_CODE_BY_REASON = {
  [REASON.SIGNED_OUT]: "unauthenticated",
  [REASON.INVALID_INPUT]: "invalid-argument",
  [REASON.RATE_LIMITED]: "resource-exhausted",
  [REASON.EMAIL_NOT_SENT]: "unavailable",
  [REASON.ACCOUNT_NOT_FOUND]: "permission-denied",
  [REASON.NOT_MEMBER]: "permission-denied",
  [REASON.NOT_CAPTAIN]: "permission-denied",
  [REASON.NOT_MODERATOR]: "permission-denied",
};

/** `onCall`, with each DomainError sent as an HttpsError that carries `details.reason`. */
export function defineCallable(handleRequest, options = {}) {
  return onCall(options, async (request) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      const { reason, params, message } = error;
      const code = ERROR_CODE_BY_REASON[reason] ?? "failed-precondition";
      throw new HttpsError(code, message, { reason, params });
    }
  });
}

export function requireUserId(request) {
  if (!request.auth) {
    throw new DomainError(REASON.SIGNED_OUT, "request has no valid ID token");
  }
  return request.auth.uid;
}
