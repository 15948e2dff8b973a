import { callFunction } from "../../dev/backend/callables.js";
import { createCompletedPool } from "../../dev/backend/contributions.js";
import { listDocuments } from "../../dev/backend/database.js";
import {
  buildStartInput,
  buildTerms,
  createActivePool,
  createApplicant,
  createDraftPool,
  getDateFromToday,
  readPool,
} from "../../dev/backend/pools.js";
import { getOutcome } from "../support/refusals.js";

const buildDecisionInput = async ({ poolId }, isApproved) => ({
  applicantId: (await createApplicant(poolId)).id,
  isApproved,
});

const DRAFT_EDITS = [
  {
    name: "removeMember",
    logType: "removed",
    buildInput: ({ members }) => ({ memberId: members[2].id }),
  },
  {
    name: "reorderTurns",
    logType: "reordered",
    buildInput: ({ members }) => ({ memberIds: members.map(({ id }) => id).reverse() }),
  },
  { name: "drawTurnOrder", logType: "drawn", buildInput: () => ({ drawId: "draw-1" }) },
  {
    name: "editTerms",
    logType: "termsEdited",
    buildInput: () => ({ terms: buildTerms({ amount: 5000 }) }),
  },
  {
    name: "setInviteActive",
    logType: "invitesClosed",
    buildInput: () => ({ inviteActive: false }),
  },
  {
    name: "regenerateCode",
    logType: "codeRegenerated",
    buildInput: async ({ poolId }) => ({ previousCode: (await readPool(poolId)).inviteCode }),
  },
];

const CAPTAIN_ACTIONS = [
  ...DRAFT_EDITS,
  {
    name: "decideJoinRequest",
    logType: "approved",
    buildInput: (pool) => buildDecisionInput(pool, true),
  },
  {
    name: "decideJoinRequest",
    logType: "declined",
    buildInput: (pool) => buildDecisionInput(pool, false),
  },
  { name: "startPool", logType: "started", buildInput: ({ poolId }) => buildStartInput(poolId) },
  { name: "cancelPool", logType: "cancelled", buildInput: () => ({}) },
  {
    name: "repeatPool",
    logType: "repeated",
    createPool: createCompletedPool,
    buildInput: () => ({ startDate: getDateFromToday(7), acceptedDisclaimer: true }),
  },
];

describe.each(CAPTAIN_ACTIONS)(
  "$name ($logType)",
  ({ name, logType, buildInput, createPool = createDraftPool }) => {
    it("writes one log entry for a call that is retried", async () => {
      const pool = await createPool();
      const { poolId, captain } = pool;
      const input = { poolId, ...(await buildInput(pool)) };
      const earlierIds = (await listDocuments("logEntries", { poolId })).map(({ id }) => id);

      await callFunction(captain, name, input);
      await callFunction(captain, name, input);

      const entries = await listDocuments("logEntries", { poolId });
      expect(entries.filter(({ id }) => !earlierIds.includes(id))).toMatchObject([
        { type: logType, actorUserId: captain.id },
      ]);
    });

    it("refuses a member who is not the Captain", async () => {
      const pool = await createPool();
      const input = { poolId: pool.poolId, ...(await buildInput(pool)) };

      expect(await getOutcome(callFunction(pool.members[1], name, input))).toBe("notCaptain");
    });
  },
);

it.each(DRAFT_EDITS)("refuses $name after the pool has started", async ({ name, buildInput }) => {
  const pool = await createActivePool();
  const input = { poolId: pool.poolId, ...(await buildInput(pool)) };

  expect(await getOutcome(callFunction(pool.captain, name, input))).toBe("poolStarted");
});
