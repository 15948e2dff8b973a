import { getCurrentRound, getRoundStatus, isRoundOverdue, isRoundPayable } from "./rounds.js";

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
