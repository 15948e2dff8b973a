import {
  countDaysUntilDue,
  getCurrentRound,
  getRoundStatus,
  isRoundOverdue,
  isRoundPayable,
} from "./rounds.js";

function buildRounds(settledIndexes = []) {
  return [0, 1, 2].map((index) => ({
    index,
    opensAt: index * 100,
    overdueAt: index * 100 + 110,
    settledAt: settledIndexes.includes(index) ? 1 : null,
  }));
}

it.each([
  [99, "upcoming"],
  [100, "open"],
  [900, "open"],
])("derives the status of an unsettled round at %d as %s", (now, expected) => {
  expect(getRoundStatus(buildRounds()[1], now)).toBe(expected);
});

it("does not mark a settled round overdue", () => {
  expect(isRoundOverdue(buildRounds([0])[0], 900)).toBe(false);
});

it.each([
  ["the round that is due today", [], 105, 0],
  ["the next round once one is overdue", [], 110, 1],
  ["the next round once one settles early", [0], 5, 1],
  ["the oldest unsettled round when all are overdue", [0], 900, 1],
])("selects as current %s", (_, settledIndexes, now, expectedIndex) => {
  expect(getCurrentRound(buildRounds(settledIndexes), now).index).toBe(expectedIndex);
});

it("has no current round when all are settled", () => {
  expect(getCurrentRound(buildRounds([0, 1, 2]), 5)).toBeNull();
});

it.each([
  [1, true],
  [2, false],
])("reports upcoming round %d as payable=%s after round 0 settles", (index, expected) => {
  const rounds = buildRounds([0]);

  expect(isRoundPayable(rounds, rounds[index], 5)).toBe(expected);
});

// The host's zone is Los Angeles, where daylight saving time starts on 14 March 2027.
it.each([
  ["2027-03-12T23:30-08:00", 8],
  ["2027-03-13T00:30-08:00", 7],
  ["2027-03-20T23:59-07:00", 0],
  ["2027-03-21T00:00-07:00", -1],
])("counts the days from %s to 20 March in the host's zone as %d", (time, expectedCount) => {
  const round = { dueDate: "2027-03-20", overdueAt: Date.parse("2027-03-21T00:00-07:00") };

  expect(countDaysUntilDue(round, Date.parse(time))).toBe(expectedCount);
});

it.each([
  ["2027-06-19T23:59+05:30", 1],
  ["2027-06-20T00:00+05:30", 0],
  ["2027-06-21T00:00+05:30", -1],
])("counts the days from %s to 20 June in another zone as %d", (time, expectedCount) => {
  const round = { dueDate: "2027-06-20", overdueAt: Date.parse("2027-06-21T00:00+05:30") };

  expect(countDaysUntilDue(round, Date.parse(time))).toBe(expectedCount);
});
