import { array, number, object, string } from "yup";

import {
  CONTRIBUTION_ACTION,
  EMAIL_TYPE,
  PAYMENT_METHOD_TYPES,
  POOL_STATUS,
} from "../domain/constants.js";
import {
  appendHistoryEntry,
  findActionRefusal,
  hasHistoryEntry,
  isPaid,
} from "../domain/contributions.js";
import { DomainError, REASON } from "../domain/errors.js";
import { MAX_SEATS } from "../domain/limits.js";
import { assertPoolStatus } from "../domain/pools.js";
import { getFirstReminderCheckAt } from "../domain/reminders.js";
import { noteSchema, validateInput } from "../domain/schemas.js";
import { enqueueEmail } from "../email/outbox.js";
import { defineCallable, requireUserId } from "../lib/callable.js";
import {
  collections,
  getContributionRef,
  getMembershipRef,
  getPoolRef,
  getUserRef,
} from "../lib/collections.js";
import { getDocuments } from "../lib/documents.js";
import { db } from "../lib/firebase.js";
import { idSchema, poolRequestSchema } from "../lib/inputSchemas.js";
import { assertMember } from "../pools/poolDocuments.js";
import { updateSettlement } from "./settlement.js";

const targetSchema = object({
  payerUserId: idSchema,
  expectedVersion: number().required().integer().min(0),
}).required();

function hasUniquePayers(targets) {
  return new Set(targets.map((target) => target?.payerUserId)).size === targets.length;
}

const inputSchema = poolRequestSchema.shape({
  clientActionId: idSchema,
  action: string().strict().required().oneOf(Object.values(CONTRIBUTION_ACTION)),
  recipientUserId: idSchema,
  // Several targets make one transaction: 29 concurrent confirmations would contend on the round.
  targets: array(targetSchema)
    .strict()
    .required()
    .min(1)
    .max(MAX_SEATS)
    .test("unique", hasUniquePayers),
  method: string().nullable().default(null).oneOf(PAYMENT_METHOD_TYPES),
  note: noteSchema,
});

/** Splits `contributions` into those that the action applies to, and refusals for the others. */
function checkTargets(contributions, { action, targets }, context) {
  const accepted = [];
  const refusals = [];
  contributions.forEach((contribution, index) => {
    const isStale = contribution.version !== targets[index].expectedVersion;
    const reason =
      findActionRefusal(action, { ...context, contribution }) ??
      (isStale ? REASON.CONTRIBUTION_CHANGED : null);
    if (reason) {
      refusals.push({ payerUserId: contribution.payerUserId, reason });
    } else {
      accepted.push(contribution);
    }
  });

  if (accepted.length === 0) {
    const [{ payerUserId, reason }] = refusals;
    throw new DomainError(reason, `${action} is not allowed for payerUserId ${payerUserId}`);
  }
  return { accepted, refusals };
}

/** Writes only documents of the payer, so that members who send at once do not contend. */
function writeContribution(transaction, { id, ...contribution }) {
  const { poolId, payerUserId, recipientUserId, status, version } = contribution;
  transaction.set(collections.contributions.doc(id), {
    ...contribution,
    reminderCheckAt: getFirstReminderCheckAt(contribution),
  });
  transaction.update(getMembershipRef(poolId, payerUserId), {
    [`contributionStates.${recipientUserId}`]: { status, version },
  });
}

/** Returns `{ contributions, refusals }`. Throws when no target was accepted. */
export const applyContributionAction = defineCallable(async (request) => {
  const userId = requireUserId(request);
  const input = validateInput(inputSchema, request.data);
  const { poolId, recipientUserId, clientActionId, action, method, note } = input;

  return db.runTransaction(async (transaction) => {
    const [user, pool, ...contributions] = await getDocuments(transaction, [
      getUserRef(userId),
      getPoolRef(poolId),
      ...input.targets.map(({ payerUserId }) =>
        getContributionRef({ poolId, recipientUserId, payerUserId }),
      ),
    ]);
    assertMember(pool, user);
    if (contributions.includes(null)) {
      throw new DomainError(REASON.CONTRIBUTION_NOT_FOUND, "targets names a missing contribution");
    }
    // Checked before the pool's status: the first call may have completed the pool.
    const isRetry = contributions.some((contribution) =>
      hasHistoryEntry(contribution, clientActionId),
    );
    if (isRetry) return { contributions, refusals: [] };
    assertPoolStatus(pool, POOL_STATUS.ACTIVE);

    const now = Date.now();
    const { accepted, refusals } = checkTargets(contributions, input, {
      rounds: pool.rounds,
      userId,
      now,
    });
    const entry = { clientActionId, action, actorUserId: userId, method, note, at: now };
    const updated = accepted.map((contribution) => appendHistoryEntry(contribution, entry));

    const confirmedDelta = updated.filter(isPaid).length - accepted.filter(isPaid).length;
    if (confirmedDelta !== 0) {
      await updateSettlement(transaction, { pool, recipientUserId, confirmedDelta, now });
    }
    updated.forEach((contribution) => writeContribution(transaction, contribution));
    if (action === CONTRIBUTION_ACTION.DISPUTE) {
      enqueueEmail(transaction, {
        poolId,
        actorUserId: userId,
        type: EMAIL_TYPE.CONTRIBUTION_DISPUTED,
        recipientUserIds: updated.map((contribution) => contribution.payerUserId),
      });
    }
    return { contributions: updated, refusals };
  });
});
