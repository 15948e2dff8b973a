import { backdatePool } from "../../dev/backend/backdating.js";
import { callFunction } from "../../dev/backend/callables.js";
import { createCompletedPool } from "../../dev/backend/contributions.js";
import { listDocuments } from "../../dev/backend/database.js";
import {
  buildCreatePoolInput,
  buildStartInput,
  buildTerms,
  cancelPool,
  createActivePool,
  createApplicant,
  createDraftPool,
  getDateFromToday,
  listLogEntries,
  readMembership,
  readPool,
  startPool,
} from "../../dev/backend/pools.js";
import { createTestUser } from "../../dev/backend/users.js";
import { getOutcome } from "../support/refusals.js";

describe("createPool", () => {
  it("creates one pool for two concurrent calls", async () => {
    const captain = await createTestUser("Maya Torres");
    const input = buildCreatePoolInput();

    await Promise.all([
      callFunction(captain, "createPool", input),
      callFunction(captain, "createPool", input),
    ]);

    expect(await listDocuments("pools", { captainId: captain.id })).toMatchObject([
      { status: "draft", memberIds: [captain.id] },
    ]);
  });

  it("logs the creation", async () => {
    const { poolId, captain } = await createDraftPool({ memberCount: 1 });

    expect(await listLogEntries(poolId, "created")).toMatchObject([{ actorUserId: captain.id }]);
  });

  it.each([
    [{ seats: 2 }, "seatsOutOfRange"],
    [{ seats: 31 }, "seatsOutOfRange"],
    [{ amount: 99 }, "amountTooSmall"],
    [{ amount: 100.5 }, "invalidInput"],
    [{ currency: "XXX" }, "currencyInvalid"],
    [{ name: "   " }, "nameRequired"],
    [{ startDate: "2020-01-01" }, "startDatePassed"],
    [{ startDate: "2030-02-30" }, "startDateInvalid"],
  ])("refuses %j with %s", async (terms, expected) => {
    expect(await getOutcome(createDraftPool({ memberCount: 1, terms }))).toBe(expected);
  });

  it("refuses a call without the disclaimer", async () => {
    const input = { ...buildCreatePoolInput(), acceptedDisclaimer: false };

    expect(await getOutcome(callFunction(await createTestUser("Maya"), "createPool", input))).toBe(
      "invalidInput",
    );
  });
});

describe("editTerms", () => {
  const editTerms = ({ poolId, captain }, terms) =>
    callFunction(captain, "editTerms", { poolId, terms: buildTerms(terms) });

  it("logs the previous value with the new one", async () => {
    const pool = await createDraftPool({ memberCount: 1 });

    await editTerms(pool, { amount: 5000 });

    const [{ detail }] = await listLogEntries(pool.poolId, "termsEdited");
    expect(detail).toMatchObject({ previousTerms: { amount: 10000 }, nextTerms: { amount: 5000 } });
  });

  it("updates the preview of an applicant", async () => {
    const pool = await createDraftPool({ memberCount: 1 });
    const applicant = await createApplicant(pool.poolId);

    await editTerms(pool, { amount: 5000 });

    expect((await readMembership(pool.poolId, applicant)).preview.amount).toBe(5000);
  });

  it("refuses fewer seats than members", async () => {
    const pool = await createDraftPool({ memberCount: 4 });

    expect(await getOutcome(editTerms(pool, { seats: 3 }))).toBe("seatsBelowMemberCount");
  });
});

describe("turn order", () => {
  it("refuses an order that repeats a member", async () => {
    const { poolId, captain, members } = await createDraftPool();
    const memberIds = [captain.id, captain.id, members[1].id];

    expect(await getOutcome(callFunction(captain, "reorderTurns", { poolId, memberIds }))).toBe(
      "membersChanged",
    );
  });

  it("logs a redraw", async () => {
    const { poolId, captain } = await createDraftPool();

    await callFunction(captain, "drawTurnOrder", { poolId, drawId: "first" });
    await callFunction(captain, "drawTurnOrder", { poolId, drawId: "second" });

    expect(await listLogEntries(poolId, "drawn")).toHaveLength(2);
  });

  it("applies the order that a draw logs", async () => {
    const { poolId, captain } = await createDraftPool({ memberCount: 5 });

    await callFunction(captain, "drawTurnOrder", { poolId, drawId: "first" });

    const [{ detail }] = await listLogEntries(poolId, "drawn");
    expect((await readPool(poolId)).memberIds).toEqual(detail.memberIds);
  });
});

describe("startPool", () => {
  it("creates the record once for two concurrent calls", async () => {
    const pool = await createDraftPool();
    const { poolId } = pool;

    await Promise.all([startPool(pool), startPool(pool)]);

    expect(await listDocuments("rounds", { poolId })).toHaveLength(3);
    expect(await listDocuments("contributions", { poolId })).toHaveLength(6);
    expect(await listLogEntries(poolId, "started")).toHaveLength(1);
  });

  it("creates 870 contributions for 30 members", async () => {
    const { poolId } = await createActivePool({ memberCount: 30 });

    expect(await listDocuments("contributions", { poolId })).toHaveLength(870);
  });

  it("refuses two members", async () => {
    expect(await getOutcome(createActivePool({ memberCount: 2 }))).toBe("tooFewMembers");
  });

  it("refuses a startDate that has passed", async () => {
    const pool = await createDraftPool();
    await backdatePool(pool.poolId, 8);

    expect(await getOutcome(startPool(pool))).toBe("startDatePassed");
  });

  it("refuses when a member left after the Captain saw the list", async () => {
    const { poolId, captain, members } = await createDraftPool({ memberCount: 4 });
    const input = await buildStartInput(poolId);
    await callFunction(members[3], "leavePool", { poolId });

    expect(await getOutcome(callFunction(captain, "startPool", input))).toBe("membersChanged");
  });

  it("tells an undecided applicant that the pool has started", async () => {
    const pool = await createDraftPool();
    const applicant = await createApplicant(pool.poolId);

    await startPool(pool);

    expect((await readMembership(pool.poolId, applicant)).preview.status).toBe("active");
  });

  it("records the shares of a paper round without a confirmation", async () => {
    const terms = { startDate: getDateFromToday(-3), paperRoundCount: 1 };
    const expectedShare = {
      status: "paper",
      confirmedAt: null,
      history: [],
      reminderCheckAt: null,
    };

    const { poolId } = await createActivePool({ terms });

    expect(await listDocuments("contributions", { roundId: `${poolId}_0` })).toMatchObject([
      expectedShare,
      expectedShare,
    ]);
  });
});

it("refuses to cancel a completed pool", async () => {
  expect(await getOutcome(cancelPool(await createCompletedPool()))).toBe("poolCompleted");
});

describe("repeatPool", () => {
  const repeatPool = ({ poolId, captain }) =>
    callFunction(captain, "repeatPool", {
      poolId,
      startDate: getDateFromToday(7),
      acceptedDisclaimer: true,
    });

  it("creates a draft with the same terms for the Captain alone", async () => {
    const pool = await createCompletedPool({ terms: { amount: 4200 } });

    const { nextPoolId } = await repeatPool(pool);

    expect(await readPool(nextPoolId)).toMatchObject({
      status: "draft",
      amount: 4200,
      memberIds: [pool.captain.id],
    });
  });

  it("gives each former member an invitation with the code", async () => {
    const pool = await createCompletedPool();

    const { nextPoolId } = await repeatPool(pool);

    const { inviteCode } = await readPool(nextPoolId);
    expect(await readMembership(nextPoolId, pool.members[1])).toMatchObject({
      status: "invited",
      inviteCode,
    });
  });

  it("refuses a pool that is still active", async () => {
    expect(await getOutcome(repeatPool(await createActivePool()))).toBe("poolStarted");
  });
});
