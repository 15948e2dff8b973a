import * as fc from "fast-check";

import { calculateBalances, calculateTransfers } from "./balances.js";

const ALL_STATUSES = ["pending", "sent", "confirmed", "disputed", "paper"];

/** Only round 0 is overdue. `statuses` is read round by round, payers in turn order. */
function buildBalances({ memberCount, amount, statuses }) {
  const memberIds = Array.from({ length: memberCount }, (_, index) => `user${index}`);
  const rounds = memberIds.map((recipientUserId, index) => ({
    recipientUserId,
    overdueAt: index,
    settledAt: null,
  }));
  const contributions = memberIds
    .flatMap((recipientUserId) =>
      memberIds.map((payerUserId) => ({ payerUserId, recipientUserId })),
    )
    .filter(({ payerUserId, recipientUserId }) => payerUserId !== recipientUserId)
    .map((contribution, index) => ({ ...contribution, status: statuses[index] ?? "pending" }));
  return calculateBalances({ status: "active", amount, memberIds, rounds }, contributions, 0);
}

function checkProperty(statuses, assertBalances) {
  const pools = fc.record({
    memberCount: fc.integer({ min: 3, max: 30 }),
    amount: fc.integer({ min: 1, max: 1_000_000_000 }),
    statuses: fc.array(fc.constantFrom(...statuses), { minLength: 870, maxLength: 870 }),
  });
  fc.assert(fc.property(pools.map(buildBalances), assertBalances), { seed: 1, numRuns: 300 });
}

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

it("has net positions that sum to zero", () => {
  checkProperty(ALL_STATUSES, (balances) => {
    expect(sumValues(balances.map(({ net }) => net))).toBe(0);
  });
});

it("has only zero net positions at completion", () => {
  checkProperty(["confirmed", "paper"], (balances) => {
    expect(balances.filter(({ net }) => net !== 0)).toEqual([]);
  });
});

it("proposes transfers that bring every net position to zero", () => {
  checkProperty(ALL_STATUSES, (balances) => {
    const nets = Object.fromEntries(balances.map(({ userId, net }) => [userId, net]));

    for (const { fromUserId, toUserId, amount } of calculateTransfers(balances)) {
      nets[fromUserId] += amount;
      nets[toUserId] -= amount;
    }

    expect(Object.values(nets).filter((net) => net !== 0)).toEqual([]);
  });
});

it("counts a sent share as neither paid nor unsent", () => {
  const balances = buildBalances({ memberCount: 3, amount: 100, statuses: ["sent"] });

  expect(balances[1]).toMatchObject({ paid: 0, unconfirmed: 100, unsent: 100, overdue: 0 });
});

it("names the recipient of an overdue share", () => {
  const balances = buildBalances({ memberCount: 3, amount: 100, statuses: ["disputed"] });

  expect(balances[1]).toMatchObject({ overdue: 100, overdueRecipientIds: ["user0"] });
});
