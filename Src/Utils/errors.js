import { SECOND_MS } from "@rondara/functions/domain/durations";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

class TimeoutError extends Error {}

/** Rejects after 15 seconds. The request itself continues, so it must be safe to repeat. */
export function applyTimeout(request) {
  return new Promise((resolve, reject) => {
    const rejectAsTimedOut = () =>
      reject(new TimeoutError(`no response in ${REQUEST_TIMEOUT_MS} ms`));
    const timer = setTimeout(rejectAsTimedOut, REQUEST_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Returns `{ reason, params }` of a DomainError or a refused call, and null for other errors. */
export function getRefusal(error) {
  const { reason, params } = error.details ?? error;
  return reason ? { reason, params } : null;
}

export function isPermissionDenied(error) {
  return error.code === "permission-denied";
}

export function translateError(t, error) {
  const refusal = getRefusal(error);
  if (refusal) return t([`errors.${refusal.reason}`, "errors.unexpected"], refusal.params);
  return t(error instanceof TimeoutError ? "errors.timeout" : "errors.unexpected");
}
