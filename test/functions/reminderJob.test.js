import { callFunction } from "../../dev/backend/callables.js";
import { getShare, sendShare } from "../../dev/backend/contributions.js";
import { clearDatabase, mergeDocuments } from "../../dev/backend/database.js";
import { cancelPool, createActivePool, requestSwap } from "../../dev/backend/pools.js";
import { runReminderJob } from "../../functions/jobs/sendDueReminders.js";
import { db } from "../../functions/lib/firebase.js";

jest.mock("firebase-functions/logger");

// The first round is due on 20 July of next year, so the UTC offsets below hold in any year.
const YEAR = new Date().getFullYear() + 1;

let pool;
let payer;
let sentEmails;

const updatePayer = (settings) => mergeDocuments("users", [{ id: payer.id, ...settings }]);
const isReminder = ({ subject }) => subject.startsWith("Your share");
const listReminders = () => sentEmails.filter(isReminder).filter(({ to }) => to === payer.email);

function runJob(utcTime, sendMail = (email) => sentEmails.push(email)) {
  return runReminderJob({ now: Date.parse(`${YEAR}-${utcTime}Z`), sendMail });
}

beforeEach(async () => {
  await clearDatabase();
  sentEmails = [];
  pool = await createActivePool({ terms: { startDate: `${YEAR}-07-20` } });
  payer = pool.members[1];
  await updatePayer({ timeZone: "UTC" });
});

afterAll(() => db.terminate());

describe.each([
  ["America/Los_Angeles", "07-18T15:45", "07-18T16:00"],
  ["Asia/Kolkata", "07-18T03:15", "07-18T03:30"],
  ["Pacific/Auckland", "07-17T20:45", "07-17T21:00"],
])("in %s", (timeZone, earlierRun, nineOClockRun) => {
  beforeEach(() => updatePayer({ timeZone }));

  it("sends nothing before 09:00", async () => {
    await runJob(earlierRun);

    expect(listReminders()).toEqual([]);
  });

  it("sends at 09:00 two days before the due date", async () => {
    await runJob(earlierRun);
    await runJob(nineOClockRun);

    expect(listReminders()).toHaveLength(1);
  });
});

it.each([
  [2, [1, 1, 2]],
  [1, [0, 1, 2]],
  [0, [0, 0, 1]],
])(
  "with reminderLeadDays %d has sent %j reminders on the last three days",
  async (reminderLeadDays, expected) => {
    await updatePayer({ reminderLeadDays });
    const counts = [];

    for (const day of [18, 19, 20]) {
      await runJob(`07-${day}T09:00`);
      counts.push(listReminders().length);
    }

    expect(counts).toEqual(expected);
  },
);

it("sends once when a run repeats", async () => {
  await runJob("07-18T09:00");
  await runJob("07-18T09:00");

  expect(listReminders()).toHaveLength(1);
});

it("sends the missed reminder when a run is a day late", async () => {
  await runJob("07-19T14:00");

  expect(listReminders()).toHaveLength(1);
});

it("sends on a later run after an SMTP failure", async () => {
  await runJob("07-18T09:00", () => Promise.reject(new Error("ECONNREFUSED")));

  await runJob("07-18T09:15");

  expect(listReminders()).toHaveLength(1);
});

it("retries only the recipients of an email whose delivery failed", async () => {
  const [captain, , otherPayer] = pool.members;
  await mergeDocuments("emails", [
    {
      id: "partial",
      type: "reminder",
      poolId: pool.poolId,
      actorUserId: captain.id,
      recipientUserIds: [payer.id, otherPayer.id],
      attemptCount: 0,
      nextAttemptAt: Date.parse(`${YEAR}-07-01`),
    },
  ]);
  await runJob("07-01T09:00", (email) =>
    email.to === payer.email ? sentEmails.push(email) : Promise.reject(new Error("ETIMEDOUT")),
  );

  await runJob("07-01T09:15");

  expect(sentEmails.filter(isReminder).map(({ to }) => to)).toEqual([
    payer.email,
    otherPayer.email,
  ]);
});

it.each([
  ["the share was sent", () => sendShare(getShare(pool, { payerIndex: 1, roundIndex: 0 }))],
  ["the pool was cancelled", () => cancelPool(pool)],
  ["the payer turned emails off", () => updatePayer({ emailEnabled: false })],
])("sends nothing after %s", async (_, applyChange) => {
  await applyChange();

  await runJob("07-18T09:00");

  expect(listReminders()).toEqual([]);
});

it("follows a swap", async () => {
  await sendShare(getShare(pool, { payerIndex: 1, roundIndex: 0 }));
  await callFunction(
    pool.members[2],
    "acceptSwap",
    await requestSwap(pool.poolId, payer, pool.members[2]),
  );

  await runJob("07-25T09:00");

  expect(listReminders()).toMatchObject([
    { text: expect.stringMatching(/to Luis Ortega by \w+, July 27/) },
  ]);
});

it("reaches every payer when the due contributions exceed one page", async () => {
  const terms = { startDate: `${YEAR}-07-20` };
  const { members } = await createActivePool({ memberCount: 30, terms });
  await createActivePool({ members, terms });

  await runJob("07-18T23:00");

  expect(sentEmails.filter(isReminder)).toHaveLength(60);
});
