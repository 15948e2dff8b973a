import { callFunction } from "../../dev/backend/callables.js";
import { buildCreatePoolInput, buildTerms, createTestUsers } from "../../dev/backend/pools.js";
import { buildProfile, grantModeratorClaim } from "../../dev/backend/users.js";
import * as deployedFunctions from "../../functions/index.js";
import { readPoolRecord } from "../support/poolRecord.js";
import { getOutcome } from "../support/refusals.js";

const createPoolInput = buildCreatePoolInput();
const { poolId } = createPoolInput;
const { startDate } = createPoolInput.terms;
const swap = { poolId, swapRequestId: "swap" };

const VALID_INPUTS = {
  requestCode: { email: "guard@example.com", language: "en" },
  verifyCode: { email: "guard@example.com", code: "123456" },
  completeProfile: buildProfile(),
  updateProfile: { displayName: "Maya", country: "US" },
  savePaymentMethods: { paymentMethods: [] },
  deleteAccount: {},
  createPool: createPoolInput,
  previewInvite: { code: "K7M2QX9P" },
  joinByCode: { code: "K7M2QX9P", acceptedDisclaimer: true },
  listReports: { status: "open" },
  decideReport: { reportId: "a_b_c", decisionId: "decision", decision: "dismiss" },
  cancelPool: { poolId },
  leavePool: { poolId },
  drawTurnOrder: { poolId, drawId: "draw" },
  editTerms: { poolId, terms: buildTerms() },
  reorderTurns: { poolId, memberIds: ["user"] },
  repeatPool: { poolId, startDate, acceptedDisclaimer: true },
  startPool: { poolId, startDate, expectedMemberIds: ["user"], acceptedDisclaimer: true },
  regenerateCode: { poolId, previousCode: "K7M2QX9P" },
  setInviteActive: { poolId, inviteActive: false },
  decideJoinRequest: { poolId, applicantId: "user", isApproved: true },
  removeMember: { poolId, memberId: "user" },
  applyContributionAction: {
    poolId,
    clientActionId: "action",
    action: "send",
    recipientUserId: "user",
    targets: [{ payerUserId: "payer", expectedVersion: 0 }],
    method: "cash",
    note: "note",
  },
  requestSwap: { ...swap, toUserId: "user", message: "message" },
  acceptSwap: swap,
  declineSwap: swap,
  cancelSwap: swap,
};

const NAMES = Object.keys(VALID_INPUTS);
const AUTHENTICATED_NAMES = NAMES.filter((name) => !["requestCode", "verifyCode"].includes(name));
const MEMBER_NAMES = NAMES.filter((name) => VALID_INPUTS[name].poolId && name !== "createPool");
const PARAMETERS = NAMES.flatMap((name) =>
  Object.keys(VALID_INPUTS[name]).map((key) => [name, key]),
);
const VALIDATION_REASON =
  /^(invalidInput|textTooLong|countryRequired|(email|birthDate|startDate)Invalid)$/;

let captain;
let outsider;
let deletedUser;

const callWith = (user, name, overrides) =>
  getOutcome(callFunction(user, name, { ...VALID_INPUTS[name], ...overrides }));

beforeAll(async () => {
  [captain, outsider, deletedUser] = await createTestUsers(3);
  await callFunction(captain, "createPool", createPoolInput);
  await grantModeratorClaim(captain);
  await callFunction(deletedUser, "deleteAccount");
});

it("covers every deployed callable", () => {
  const callableNames = Object.entries(deployedFunctions)
    .filter(([, deployedFunction]) => deployedFunction.__endpoint.callableTrigger)
    .map(([name]) => name);

  expect(NAMES.toSorted()).toEqual(callableNames.sort());
});

it.each(AUTHENTICATED_NAMES)("%s refuses a signed-out caller", async (name) => {
  expect(await callWith(null, name)).toBe("signedOut");
});

// deleteAccount accepts a deleted account, because a retry has to finish the erasure.
it.each(AUTHENTICATED_NAMES.filter((name) => name !== "deleteAccount"))(
  "%s refuses a deleted account",
  async (name) => {
    expect(await callWith(deletedUser, name)).toBe("accountNotFound");
  },
);

it.each(MEMBER_NAMES)("%s refuses an outsider", async (name) => {
  expect(await callWith(outsider, name)).toBe("notMember");
});

it("createPool refuses the poolId of another Captain's pool", async () => {
  expect(await callWith(outsider, "createPool")).toBe("notCaptain");
});

it.each(["listReports", "decideReport"])("%s refuses a caller without the claim", async (name) => {
  expect(await callWith(outsider, name)).toBe("notModerator");
});

it.each(NAMES.filter((name) => name !== "deleteAccount"))("%s refuses null input", async (name) => {
  expect(await getOutcome(callFunction(captain, name, null))).toBe("invalidInput");
});

describe.each([
  ["a number", 42],
  ["an object", { nested: true }],
  ["a list with null", [null]],
  ["oversized text", "x".repeat(200_000)],
])("with %s", (_, value) => {
  it.each(PARAMETERS)("%s refuses %s", async (name, key) => {
    expect(await callWith(captain, name, { [key]: value })).toMatch(VALIDATION_REASON);
  });
});

it.each(PARAMETERS.filter(([, key]) => key.endsWith("Id")))(
  "%s refuses a slash in %s",
  async (name, key) => {
    expect(await callWith(captain, name, { [key]: `${poolId}/messages/x` })).toBe("invalidInput");
  },
);

it("changes nothing when one of several terms is invalid", async () => {
  const recordBefore = await readPoolRecord(poolId);

  await callWith(captain, "editTerms", { terms: buildTerms({ name: "Renamed", seats: 99 }) });

  expect(await readPoolRecord(poolId)).toEqual(recordBefore);
});
