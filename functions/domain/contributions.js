// The contribution state machine. The server runs it in a transaction, and the app runs it over
// the action queue to show the expected result.
import { CONTRIBUTION_ACTION, CONTRIBUTION_STATUS } from "./constants.js";
import { MINUTE_MS } from "./durations.js";
import { REASON } from "./errors.js";
import { MAX_HISTORY_LENGTH } from "./limits.js";
import { findRecipientRound, isRoundPayable } from "./rounds.js";

const { SEND, CONFIRM, DISPUTE, UNDO } = CONTRIBUTION_ACTION;
const { PENDING, SENT, CONFIRMED, DISPUTED, PAPER } = CONTRIBUTION_STATUS;

const UNDO_WINDOW_MS = 10 * MINUTE_MS;

const PENDING_FIELDS = {
  status: PENDING,
  method: null,
  note: null,
  sentAt: null,
  confirmedAt: null,
};

export const INITIAL_CONTRIBUTION = { ...PENDING_FIELDS, version: 0, history: [] };

/** True while the payer has to act. */
export function isUnsent({ status }) {
  return status === PENDING || status === DISPUTED;
}

/** True when the share counts as transferred. */
export function isPaid({ status }) {
  return status === CONFIRMED || status === PAPER;
}

/** Returns `{ status, version }` of the share that `membership` owes to `recipientUserId`. */
export function getContributionState(membership, recipientUserId) {
  return membership.contributionStates[recipientUserId] ?? { status: PENDING, version: 0 };
}

function applyHistoryEntry(fields, { action, method, note, at }) {
  if (action === SEND) return { ...fields, status: SENT, method, note, sentAt: at };
  if (action === CONFIRM) return { ...fields, status: CONFIRMED, confirmedAt: at };
  return { ...fields, status: DISPUTED };
}

/** An undo entry cancels the entry before it. Both stay in the history. */
function replayHistory(history) {
  return history
    .filter((entry, index) => entry.action !== UNDO && history[index + 1]?.action !== UNDO)
    .reduce(applyHistoryEntry, PENDING_FIELDS);
}

/** @param entry `{ clientActionId, action, actorUserId, method, note, at }` */
export function appendHistoryEntry(contribution, entry) {
  const history = [...contribution.history, entry];
  const fields =
    entry.action === UNDO ? replayHistory(history) : applyHistoryEntry(contribution, entry);
  return { ...contribution, ...fields, history, version: contribution.version + 1 };
}

function findSendRefusal({ contribution, rounds, userId, now }) {
  if (userId !== contribution.payerUserId) return REASON.NOT_PAYER;
  if (contribution.status === DISPUTED) return null;
  if (contribution.status !== PENDING) return REASON.CONTRIBUTION_CHANGED;
  const round = findRecipientRound(rounds, contribution.recipientUserId);
  return isRoundPayable(rounds, round, now) ? null : REASON.ROUND_NOT_OPEN;
}

function findReceiptRefusal({ contribution, userId }) {
  if (userId !== contribution.recipientUserId) return REASON.NOT_RECIPIENT;
  return contribution.status === SENT ? null : REASON.CONTRIBUTION_CHANGED;
}

function findUndoRefusal({ contribution, userId, now }) {
  const lastEntry = contribution.history.at(-1);
  if (lastEntry?.actorUserId !== userId || lastEntry.action === UNDO) {
    return REASON.UNDO_NOT_ALLOWED;
  }
  return now - lastEntry.at > UNDO_WINDOW_MS ? REASON.UNDO_EXPIRED : null;
}

/**
 * Returns the REASON for which `userId` may not apply `action`, or null when it is allowed.
 * @param context `{ contribution, rounds, userId, now }`
 */
export function findActionRefusal(action, context) {
  // Send and confirm stay available on a full history, so that the round can still settle.
  const isReversal = action === DISPUTE || action === UNDO;
  if (isReversal && context.contribution.history.length >= MAX_HISTORY_LENGTH) {
    return REASON.HISTORY_FULL;
  }
  if (action === SEND) return findSendRefusal(context);
  if (action === UNDO) return findUndoRefusal(context);
  return findReceiptRefusal(context);
}

export function hasHistoryEntry(contribution, clientActionId) {
  return contribution.history.some((entry) => entry.clientActionId === clientActionId);
}
