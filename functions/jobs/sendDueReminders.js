import { onSchedule } from "firebase-functions/scheduler";

import { EMAIL_TYPE, POOL_STATUS } from "../domain/constants.js";
import { isSlotEnabled, listReminderSlots, needsReminder } from "../domain/reminders.js";
import { deliverDueEmails } from "../email/delivery.js";
import { sendMail, smtpUrl } from "../email/mailer.js";
import { buildOutboxEntry } from "../email/outbox.js";
import { collections, getPoolRef, getUserRef } from "../lib/collections.js";
import { getDocuments, paginateQuery } from "../lib/documents.js";
import { db } from "../lib/firebase.js";
import { getZonedInstant, isTimeZone } from "../lib/timeZones.js";

const REMINDER_PAGE_SIZE = 50;

/**
 * Returns the reminder slot to send, if any, and the time of the next check. Every slot is checked,
 * enabled or not, so a change of reminderLeadDays takes effect without rescheduling.
 */
function planReminder({ contribution, pool, payer, now }) {
  if (pool.status !== POOL_STATUS.ACTIVE || !needsReminder(contribution)) {
    return { dueSlot: null, reminderCheckAt: null };
  }
  // The client writes timeZone, and the rules can check only its form.
  const timeZone = isTimeZone(payer.timeZone) ? payer.timeZone : pool.timeZone;
  const slots = listReminderSlots(contribution.dueDate, (date, hour) =>
    getZonedInstant(date, hour, timeZone),
  );
  return {
    // A late run sends only the most recent reminder that it missed.
    dueSlot: slots
      .filter((slot) => isSlotEnabled(slot, payer.reminderLeadDays))
      .findLast(({ fireAt }) => fireAt > pool.startedAt && fireAt <= now),
    reminderCheckAt: slots.find(({ fireAt }) => fireAt > now)?.fireAt ?? null,
  };
}

async function checkContribution(snapshot, now) {
  const { poolId, payerUserId, recipientUserId } = snapshot.data();
  const [pool, payer] = await getDocuments(db, [getPoolRef(poolId), getUserRef(payerUserId)]);

  await db.runTransaction(async (transaction) => {
    const [contribution] = await getDocuments(transaction, [snapshot.ref]);
    const { id, dueDate } = contribution;
    const { dueSlot, reminderCheckAt } = planReminder({ contribution, pool, payer, now });

    // The id is deterministic, so a slot is emailed once however often it is checked.
    const emailRef = dueSlot && collections.emails.doc(`${id}_${dueDate}_${dueSlot.leadDays}`);
    if (emailRef && !(await transaction.get(emailRef)).exists) {
      const email = {
        type: EMAIL_TYPE.REMINDER,
        poolId,
        actorUserId: recipientUserId,
        recipientUserIds: [payerUserId],
        dueDate,
      };
      transaction.create(emailRef, buildOutboxEntry(email, now));
    }
    transaction.update(snapshot.ref, { reminderCheckAt });
  });
}

/** Enqueues the reminders that are due at `now`, then delivers every due outbox entry. */
export async function runReminderJob({ now, sendMail }) {
  const query = collections.contributions
    .where("reminderCheckAt", "<=", now)
    .orderBy("reminderCheckAt");
  for await (const page of paginateQuery(query, REMINDER_PAGE_SIZE)) {
    await Promise.all(page.map((snapshot) => checkContribution(snapshot, now)));
  }
  await deliverDueEmails({ now, sendMail });
}

// Every UTC offset is a multiple of 15 minutes, so a run starts at 09:00 in each time zone.
export const sendDueReminders = onSchedule(
  { schedule: "*/15 * * * *", secrets: [smtpUrl], timeoutSeconds: 540 },
  () => runReminderJob({ now: Date.now(), sendMail }),
);
