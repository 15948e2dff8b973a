import * as fc from "fast-check";

import { callFunction } from "../../../dev/backend/callables.js";
import { clearDatabase, listDocuments } from "../../../dev/backend/database.js";
import { createDraftPool, createTestUsers, readPool } from "../../../dev/backend/pools.js";
import { REASON } from "../../../functions/domain/errors.js";
import { expectValidRecord, readPoolRecord } from "../../support/poolRecord.js";
import { getOutcome } from "../../support/refusals.js";
import { OPERATIONS } from "./operations.js";
import { CAPTAIN, createModel, USER_COUNT } from "./poolModel.js";

const OPERATION_COUNT = Number(process.env.MODEL_OPERATION_COUNT ?? 480);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const SEQUENCE_LENGTH = 80;
const TIMEOUT_PER_OPERATION_MS = 1000;

// A call that is not allowed may also succeed without effect, as a repeated start does.
const HARMLESS_OUTCOMES = ["accepted", ...Object.values(REASON)];

const userArbitrary = fc.nat(USER_COUNT - 1);
const rareFlagArbitrary = fc.nat(7).map((value) => value === 7);

const choicesArbitrary = fc.record({
  operation: fc.oneof(
    ...Object.entries(OPERATIONS).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  user: userArbitrary,
  otherUser: userArbitrary,
  itemIndex: fc.nat(59),
  action: fc.constantFrom("send", "confirm", "dispute", "undo"),
  hasRandomActor: rareFlagArbitrary,
  isStale: rareFlagArbitrary,
  isDuplicated: rareFlagArbitrary,
});

const scenarioArbitrary = fc.record({
  memberCount: fc.integer({ min: 3, max: 4 }),
  swapsRequireApproval: fc.boolean(),
  sequence: fc.array(choicesArbitrary, { minLength: SEQUENCE_LENGTH, maxLength: SEQUENCE_LENGTH }),
});

async function expectRecordToMatchModel(poolId, model, userIds) {
  const record = await readPoolRecord(poolId);
  expectValidRecord(record);
  expect(record.pool).toMatchObject({
    status: model.status,
    memberIds: model.order.map((user) => userIds[user]),
  });
  expect(record.logEntries.filter((entry) => entry.actorUserId === userIds[CAPTAIN])).toHaveLength(
    model.captainActionCount,
  );
  expect(await listDocuments("swapRequests", { poolId })).toHaveLength(model.swaps.length);
  for (const { payer, recipient, status, version } of model.shares) {
    const contributionId = `${poolId}_${userIds[recipient]}_${userIds[payer]}`;
    expect(record.contributions.find(({ id }) => id === contributionId)).toMatchObject({
      status,
      version,
    });
  }
}

async function runScenario({ memberCount, swapsRequireApproval, sequence }, appliedOperations) {
  // The emulator scans a whole collection for each query.
  await clearDatabase();
  const users = await createTestUsers(USER_COUNT);
  const userIds = users.map(({ id }) => id);
  const { poolId } = await createDraftPool({
    members: users.slice(0, memberCount),
    terms: { swapsRequireApproval },
  });
  const { inviteCode, startDate } = await readPool(poolId);
  const model = createModel({ memberCount, swapsRequireApproval });

  for (const choices of sequence) {
    const call = OPERATIONS[choices.operation].plan({
      model,
      choices,
      userIds,
      inviteCode,
      startDate,
    });
    const sendCall = () =>
      getOutcome(callFunction(users[call.actor], call.name, { poolId, ...call.input }));
    const isAllowed = call.isAllowed && !model.deletedUsers.has(call.actor);
    const expectedOutcomes = isAllowed ? ["accepted"] : HARMLESS_OUTCOMES;

    expect(expectedOutcomes).toContain(await sendCall());
    if (choices.isDuplicated) expect(expectedOutcomes).toContain(await sendCall());

    if (isAllowed) {
      call.apply();
      appliedOperations.add(call.input?.action ?? call.name).add(model.status);
    }
    await expectRecordToMatchModel(poolId, model, userIds);
  }
}

it(
  `keeps the record equal to the model through ${OPERATION_COUNT} random operations`,
  async () => {
    const appliedOperations = new Set();
    const property = fc.asyncProperty(scenarioArbitrary, (scenario) =>
      runScenario(scenario, appliedOperations),
    );

    await fc.assert(property, {
      seed: SEED,
      numRuns: Math.ceil(OPERATION_COUNT / SEQUENCE_LENGTH),
      unbiased: true,
      endOnFailure: true,
    });

    // Guards against weights under which the sequences stop reaching the interesting states.
    expect([...appliedOperations]).toEqual(
      expect.arrayContaining([
        "dispute",
        "undo",
        "acceptSwap",
        "deleteAccount",
        "cancelled",
        "completed",
      ]),
    );
  },
  OPERATION_COUNT * TIMEOUT_PER_OPERATION_MS,
);
