import { listDocuments } from "../../dev/backend/database.js";
import { readPool } from "../../dev/backend/pools.js";

export async function readPoolRecord(poolId) {
  const [pool, memberships, rounds, contributions, logEntries] = await Promise.all([
    readPool(poolId),
    ...["memberships", "rounds", "contributions", "logEntries"].map((path) =>
      listDocuments(path, { poolId }),
    ),
  ]);
  return { pool, memberships, rounds, contributions, logEntries };
}

function expectValidMemberships({ pool, memberships }) {
  const approved = memberships
    .filter(({ status }) => status === "approved")
    .sort((a, b) => a.turnIndex - b.turnIndex);
  expect(approved).toMatchObject(
    pool.memberIds.map((userId, turnIndex) => ({ userId, turnIndex })),
  );
  expect(approved.length).toBeLessThanOrEqual(pool.seats);
}

/** Every member receives exactly once, from every other member. */
function expectValidRounds({ pool, rounds, contributions }) {
  const recipientIds = pool.startedAt === null ? [] : pool.memberIds;
  expect(pool.rounds.map((round) => round.recipientUserId)).toEqual(recipientIds);
  expect(rounds.toSorted((a, b) => a.index - b.index)).toMatchObject(pool.rounds);

  for (const { id, recipientUserId, dueDate, settledAt } of rounds) {
    const shares = contributions.filter(({ roundId }) => roundId === id);
    const payerIds = pool.memberIds.filter((userId) => userId !== recipientUserId);
    expect(shares.map((share) => share.payerUserId).sort()).toEqual(payerIds.toSorted());
    expect(shares).toMatchObject(payerIds.map(() => ({ recipientUserId, dueDate })));
    expect(settledAt !== null).toBe(shares.every(({ status }) => status === "confirmed"));
  }
}

function expectValidActors({ payerUserId, recipientUserId, history }) {
  history.forEach(({ action, actorUserId }, index) => {
    const expectedActors = {
      send: payerUserId,
      confirm: recipientUserId,
      dispute: recipientUserId,
      undo: history[index - 1]?.actorUserId,
    };
    expect(actorUserId).toBe(expectedActors[action]);
  });
}

function expectMirroredState({ payerUserId, recipientUserId, status, version }, memberships) {
  const { contributionStates } = memberships.find(({ userId }) => userId === payerUserId);
  expect(contributionStates[recipientUserId] ?? { status: "pending", version: 0 }).toEqual({
    status,
    version,
  });
}

/** Asserts the invariants that hold after any sequence of calls. */
export function expectValidRecord(record) {
  expectValidMemberships(record);
  expectValidRounds(record);
  for (const contribution of record.contributions) {
    expectValidActors(contribution);
    expectMirroredState(contribution, record.memberships);
  }
}
