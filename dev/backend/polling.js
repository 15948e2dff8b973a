import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 30_000;

/** Resolves with the first truthy result of `getValue`. */
export async function waitUntil(getValue, description) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}
