import { callFunction } from "../../dev/backend/callables.js";
import {
  confirmShare,
  getShare,
  sendAllShares,
  sendShare,
  settleRound,
} from "../../dev/backend/contributions.js";
import {
  buildStartInput,
  createActivePool,
  createApplicant,
  createDraftPool,
  decideJoinRequest,
  listLogEntries,
  requestSwap,
} from "../../dev/backend/pools.js";
import { expectValidRecord, readPoolRecord } from "../support/poolRecord.js";
import { getOutcome } from "../support/refusals.js";

async function expectOneWinner(poolId, calls, refusalPattern) {
  const outcomes = await Promise.all(calls.map(getOutcome));

  expect(outcomes.sort()).toEqual(["accepted", expect.stringMatching(refusalPattern)]);
  expectValidRecord(await readPoolRecord(poolId));
}

it("applies one of two swaps that share a member", async () => {
  const { poolId, members } = await createActivePool({ memberCount: 4 });
  const firstSwap = await requestSwap(poolId, members[1], members[2]);
  const secondSwap = await requestSwap(poolId, members[1], members[3]);

  const calls = [
    callFunction(members[2], "acceptSwap", firstSwap),
    callFunction(members[3], "acceptSwap", secondSwap),
  ];

  await expectOneWinner(poolId, calls, /^swapClosed$/);
});

it("applies one of two approvals for the last seat", async () => {
  const pool = await createDraftPool({ memberCount: 2, terms: { seats: 3 } });
  const applicants = [await createApplicant(pool.poolId), await createApplicant(pool.poolId)];

  const calls = applicants.map((applicant) => decideJoinRequest(pool, applicant, true));

  await expectOneWinner(pool.poolId, calls, /^poolFull$/);
});

it("applies either a swap or a payment in the swapped round", async () => {
  const pool = await createActivePool();
  const swap = await requestSwap(pool.poolId, pool.members[1], pool.members[2]);
  await settleRound(pool, 0);

  const calls = [
    sendShare(getShare(pool, { payerIndex: 0, roundIndex: 1 })),
    callFunction(pool.members[2], "acceptSwap", swap),
  ];

  await expectOneWinner(pool.poolId, calls, /^(swapPaymentRecorded|roundNotOpen)$/);
});

it("applies either a deletion or the start of the member's pool", async () => {
  const { poolId, captain, members } = await createDraftPool();
  const startInput = await buildStartInput(poolId);

  const calls = [
    callFunction(members[1], "deleteAccount"),
    callFunction(captain, "startPool", startInput),
  ];

  await expectOneWinner(poolId, calls, /^(activePoolsExist|membersChanged)$/);
});

it("settles a round once when its last two shares are confirmed concurrently", async () => {
  const pool = await createActivePool();
  await sendAllShares(pool, 0);

  await Promise.all(
    [1, 2].map((payerIndex) => confirmShare(getShare(pool, { payerIndex, roundIndex: 0 }))),
  );

  expect(await listLogEntries(pool.poolId, "roundSettled")).toHaveLength(1);
});
