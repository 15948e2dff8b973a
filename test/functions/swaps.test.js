import { backdatePool } from "../../dev/backend/backdating.js";
import { callFunction } from "../../dev/backend/callables.js";
import {
  getShare,
  readContribution,
  sendShare,
  settleRound,
} from "../../dev/backend/contributions.js";
import { listDocuments, readDocument } from "../../dev/backend/database.js";
import {
  cancelPool,
  createActivePool,
  getDateFromToday,
  listLogEntries,
  readPool,
  requestSwap,
} from "../../dev/backend/pools.js";
import { getOutcome } from "../support/refusals.js";

/** The member of turn 1 asks the member of turn 3. */
async function createSwapFixture(terms) {
  const pool = await createActivePool({ memberCount: 4, terms });
  const [, requester, bystander, target] = pool.members;
  const swap = await requestSwap(pool.poolId, requester, target);
  return { ...pool, requester, bystander, target, swap };
}

const readSwapStatus = async ({ swapRequestId }) =>
  (await readDocument(`swapRequests/${swapRequestId}`)).status;

describe("requestSwap", () => {
  it("refuses an open round", async () => {
    const { poolId, members } = await createActivePool();

    expect(await getOutcome(requestSwap(poolId, members[2], members[0]))).toBe("swapRoundStarted");
  });

  it("refuses the caller as the target", async () => {
    const { poolId, members } = await createActivePool();

    expect(await getOutcome(requestSwap(poolId, members[1], members[1]))).toBe("memberNotFound");
  });

  it("refuses a second request between the same members", async () => {
    const { poolId, requester, target } = await createSwapFixture();

    expect(await getOutcome(requestSwap(poolId, target, requester))).toBe("swapAlreadyRequested");
  });

  it("creates one request for a retried call", async () => {
    const { poolId, requester, target, swap } = await createSwapFixture();

    await callFunction(requester, "requestSwap", { ...swap, toUserId: target.id });

    expect(await listDocuments("swapRequests", { poolId })).toHaveLength(1);
  });
});

describe("acceptSwap", () => {
  it("exchanges the turns once for a retried call", async () => {
    const { poolId, captain, requester, bystander, target, swap } = await createSwapFixture();

    await callFunction(target, "acceptSwap", swap);
    await callFunction(target, "acceptSwap", swap);

    expect((await readPool(poolId)).memberIds).toEqual([
      captain.id,
      target.id,
      bystander.id,
      requester.id,
    ]);
  });

  it("moves each contribution to its recipient's new round", async () => {
    const { poolId, captain, target, swap } = await createSwapFixture();

    await callFunction(target, "acceptSwap", swap);

    expect(await readContribution({ poolId, payer: captain, recipient: target })).toMatchObject({
      roundId: `${poolId}_1`,
      dueDate: getDateFromToday(14),
    });
  });

  it("cancels another undecided request of either member", async () => {
    const { poolId, bystander, target, swap } = await createSwapFixture();
    const otherSwap = await requestSwap(poolId, bystander, target);

    await callFunction(target, "acceptSwap", swap);

    expect(await readSwapStatus(otherSwap)).toBe("cancelled");
  });

  it.each(["requester", "bystander", "captain"])("refuses the %s", async (role) => {
    const fixture = await createSwapFixture();

    expect(await getOutcome(callFunction(fixture[role], "acceptSwap", fixture.swap))).toBe(
      "swapNotFound",
    );
  });

  it("refuses after a payment was recorded in either round", async () => {
    const fixture = await createSwapFixture();
    await settleRound(fixture, 0);
    await sendShare(getShare(fixture, { payerIndex: 0, roundIndex: 1 }));

    expect(await getOutcome(callFunction(fixture.target, "acceptSwap", fixture.swap))).toBe(
      "swapPaymentRecorded",
    );
  });

  it.each([
    [8, "swapRoundStarted"],
    [15, "swapExpired"],
  ])("refuses after %d days with %s", async (dayCount, expected) => {
    const { poolId, target, swap } = await createSwapFixture();
    await backdatePool(poolId, dayCount);

    expect(await getOutcome(callFunction(target, "acceptSwap", swap))).toBe(expected);
  });

  it("refuses a request that the requester cancelled", async () => {
    const { requester, target, swap } = await createSwapFixture();
    await callFunction(requester, "cancelSwap", swap);

    expect(await getOutcome(callFunction(target, "acceptSwap", swap))).toBe("swapClosed");
  });
});

it("records a declined request", async () => {
  const { target, swap } = await createSwapFixture();

  await callFunction(target, "declineSwap", swap);

  expect(await readSwapStatus(swap)).toBe("declined");
});

it("refuses cancelSwap from anyone but the requester", async () => {
  const { target, swap } = await createSwapFixture();

  expect(await getOutcome(callFunction(target, "cancelSwap", swap))).toBe("swapNotFound");
});

it("cancels undecided requests with the pool", async () => {
  const fixture = await createSwapFixture();

  await cancelPool(fixture);

  expect(await readSwapStatus(fixture.swap)).toBe("cancelled");
});

describe("with swapsRequireApproval", () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createSwapFixture({ swapsRequireApproval: true });
    await callFunction(fixture.target, "acceptSwap", fixture.swap);
  });

  it("keeps the order until the Captain decides", async () => {
    expect((await readPool(fixture.poolId)).memberIds[1]).toBe(fixture.requester.id);
  });

  it("exchanges the turns when the Captain approves", async () => {
    await callFunction(fixture.captain, "acceptSwap", fixture.swap);

    expect((await readPool(fixture.poolId)).memberIds[1]).toBe(fixture.target.id);
  });

  it.each([
    ["acceptSwap", "swapApproved"],
    ["declineSwap", "swapDeclined"],
  ])("logs the Captain's retried %s once as %s", async (name, logType) => {
    await callFunction(fixture.captain, name, fixture.swap);
    await callFunction(fixture.captain, name, fixture.swap);

    expect(await listLogEntries(fixture.poolId, logType)).toMatchObject([
      { actorUserId: fixture.captain.id },
    ]);
  });

  it.each(["acceptSwap", "declineSwap"])(
    "refuses %s from a member who is not the Captain",
    async (name) => {
      expect(await getOutcome(callFunction(fixture.requester, name, fixture.swap))).toBe(
        "swapNotFound",
      );
    },
  );
});
