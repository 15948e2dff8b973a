import { MINUTE_MS } from "../domain/durations.js";
import { DomainError, REASON } from "../domain/errors.js";
import { collections } from "./collections.js";

/** Counts one request for `key` in a fixed window, or throws when the window is full. */
export async function consumeRateLimit(transaction, { scope, maxCount, windowMs }, key) {
  const now = Date.now();
  const ref = collections.rateLimits.doc(`${scope}_${key}`);
  const stored = (await transaction.get(ref)).data();
  const { count, expiresAt } =
    stored?.expiresAt > now ? stored : { count: 0, expiresAt: now + windowMs };

  if (count >= maxCount) {
    throw new DomainError(REASON.RATE_LIMITED, `${scope} allows ${maxCount} per ${windowMs} ms`, {
      count: Math.ceil((expiresAt - now) / MINUTE_MS),
    });
  }
  transaction.set(ref, { count: count + 1, expiresAt });
}
