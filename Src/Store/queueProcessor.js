import { SECOND_MS } from "@rondara/functions/domain/durations";
import { REASON } from "@rondara/functions/domain/errors";

import { getRefusal } from "../Utils/errors";
import { selectIsOnline } from "./Selectors/sessionSelectors";
import { actionApplied, actionRefused } from "./Slices/queueSlice";

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

function selectSendableEntry({ queue, session, runtime }) {
  const canSend =
    runtime.isDeviceOnline && runtime.isAuthReady && queue.ownerUserId === session.userId;
  return canSend ? queue.entries[0] : undefined;
}

/** Returns the action that removes `entry` from the queue, or null when it must be retried. */
async function attemptEntry(entry, sendEntry) {
  try {
    return actionApplied({ entry, ...(await sendEntry(entry)) });
  } catch (error) {
    const refusal = getRefusal(error);
    // "signedOut" is transient: the SDK sends a call without a token when the refresh fails.
    return refusal && refusal.reason !== REASON.SIGNED_OUT
      ? actionRefused({ entry, refusal })
      : null;
  }
}

/**
 * Sends the queued contribution actions one at a time, in order, until the returned function is
 * called. A transport error is retried with backoff and without limit.
 */
export function startQueueProcessor({ store, flushStorage, sendEntry }) {
  let isStopped = false;
  let isSending = false;
  let retryTimer = null;
  let failureCount = 0;
  let wasOnline = selectIsOnline(store.getState());

  function scheduleRetry() {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    retryTimer = setTimeout(() => {
      retryTimer = null;
      sendNextEntry();
    }, delayMs);
  }

  function resetBackoff() {
    clearTimeout(retryTimer);
    retryTimer = null;
    failureCount = 0;
  }

  async function sendNextEntry() {
    const entry = selectSendableEntry(store.getState());
    if (!entry || isSending || retryTimer !== null) return;
    // The user can sign out during either await, after which the entry is not theirs to handle.
    const isStillOwned = () => !isStopped && store.getState().session.userId === entry.actorUserId;

    isSending = true;
    await flushStorage();
    const outcome = isStillOwned() ? await attemptEntry(entry, sendEntry) : null;
    isSending = false;

    if (!isStillOwned()) return;
    if (outcome) {
      resetBackoff();
      store.dispatch(outcome);
    } else {
      scheduleRetry();
    }
  }

  const unsubscribe = store.subscribe(() => {
    const isOnline = selectIsOnline(store.getState());
    if (isOnline !== wasOnline) resetBackoff();
    wasOnline = isOnline;
    sendNextEntry();
  });
  sendNextEntry();

  return function stopQueueProcessor() {
    isStopped = true;
    unsubscribe();
    resetBackoff();
  };
}
