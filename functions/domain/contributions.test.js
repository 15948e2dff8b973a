import { appendHistoryEntry, findActionRefusal, INITIAL_CONTRIBUTION } from "./contributions.js";

const ROUNDS = [
  { index: 0, recipientUserId: "recipient", opensAt: 0, overdueAt: 1, settledAt: null },
];
const SEND = { action: "send", actorUserId: "payer", method: "cash", note: "first", at: 1000 };
const RESEND = { ...SEND, method: "zelle", note: "second", at: 3000 };
const CONFIRM = { action: "confirm", actorUserId: "recipient", at: 2000 };
const DISPUTE = { action: "dispute", actorUserId: "recipient", at: 2000 };
const UNDO = { action: "undo", actorUserId: "payer", at: 4000 };

function buildContribution(entries) {
  return entries.reduce(appendHistoryEntry, {
    ...INITIAL_CONTRIBUTION,
    payerUserId: "payer",
    recipientUserId: "recipient",
  });
}

function findRefusal(entries, action, userId, now = 5000) {
  return findActionRefusal(action, {
    contribution: buildContribution(entries),
    rounds: ROUNDS,
    userId,
    now,
  });
}

it.each([
  ["send", [SEND], { status: "sent", method: "cash", sentAt: 1000, version: 1 }],
  ["confirm", [SEND, CONFIRM], { status: "confirmed", confirmedAt: 2000 }],
  ["dispute", [SEND, DISPUTE], { status: "disputed" }],
  ["a second send", [SEND, DISPUTE, RESEND], { status: "sent", note: "second" }],
  ["undo of send", [SEND, UNDO], { status: "pending", method: null, sentAt: null, version: 2 }],
  ["undo of confirm", [SEND, CONFIRM, UNDO], { status: "sent", confirmedAt: null }],
  ["undo of a second send", [SEND, DISPUTE, RESEND, UNDO], { status: "disputed", note: "first" }],
])("applies %s", (_, entries, expected) => {
  expect(buildContribution(entries)).toMatchObject(expected);
});

it("keeps an undone entry in the history", () => {
  expect(buildContribution([SEND, UNDO]).history).toEqual([SEND, UNDO]);
});

it.each([
  ["send", "recipient", "notPayer", []],
  ["send", "payer", "contributionChanged", [SEND]],
  ["confirm", "payer", "notRecipient", [SEND]],
  ["confirm", "recipient", "contributionChanged", []],
  ["dispute", "recipient", "contributionChanged", [SEND, CONFIRM]],
  ["undo", "payer", "undoNotAllowed", [SEND, CONFIRM]],
  ["undo", "payer", "undoNotAllowed", [SEND, UNDO]],
])("refuses %s by the %s with %s (case %#)", (action, userId, expected, entries) => {
  expect(findRefusal(entries, action, userId)).toBe(expected);
});

it.each([
  [600_000, null],
  [600_001, "undoExpired"],
])("answers undo after %d ms with %s", (elapsedMs, expected) => {
  expect(findRefusal([SEND], "undo", "payer", SEND.at + elapsedMs)).toBe(expected);
});

it.each([
  ["dispute", "historyFull"],
  ["confirm", null],
])("answers %s on a full history with %s", (action, expected) => {
  const entries = [...Array(30).fill([SEND, DISPUTE]).flat(), SEND];

  expect(findRefusal(entries, action, "recipient")).toBe(expected);
});
