import { callFunction } from "../../dev/backend/callables.js";
import { mergeDocuments } from "../../dev/backend/database.js";
import {
  createActivePool,
  createApplicant,
  createDraftPool,
  decideJoinRequest,
  readMembership,
  readPool,
  requestToJoin,
} from "../../dev/backend/pools.js";
import { createTestUser } from "../../dev/backend/users.js";
import { getOutcome } from "../support/refusals.js";

const createOutsider = () => createTestUser("Omar Haddad");
const previewInvite = (user, code) => callFunction(user, "previewInvite", { code });

describe("previewInvite", () => {
  it("returns the terms with the Captain's name", async () => {
    const { poolId } = await createDraftPool({ memberCount: 1 });
    const { inviteCode } = await readPool(poolId);

    const { preview } = await previewInvite(await createOutsider(), inviteCode.toLowerCase());

    expect(preview).toMatchObject({
      name: "Family Tanda",
      amount: 10000,
      captainName: "Maya Torres",
    });
  });

  it("refuses a code that was regenerated", async () => {
    const { poolId, captain } = await createDraftPool({ memberCount: 1 });
    const { inviteCode } = await readPool(poolId);
    await callFunction(captain, "regenerateCode", { poolId, previousCode: inviteCode });

    expect(await getOutcome(previewInvite(await createOutsider(), inviteCode))).toBe(
      "inviteCodeInvalid",
    );
  });

  it("refuses the 31st lookup within ten minutes", async () => {
    const user = await createOutsider();
    for (let count = 0; count < 30; count += 1) {
      await getOutcome(previewInvite(user, "00000000"));
    }

    expect(await getOutcome(previewInvite(user, "00000000"))).toBe("rateLimited");
  });
});

describe("joinByCode", () => {
  it("counts a retried request once", async () => {
    const { poolId } = await createDraftPool({ memberCount: 1 });
    const applicant = await createApplicant(poolId);

    await requestToJoin(poolId, applicant);

    expect(await readPool(poolId)).toMatchObject({ joinRequestCount: 1 });
  });

  it("refuses while invites are closed", async () => {
    const { poolId, captain } = await createDraftPool({ memberCount: 1 });
    await callFunction(captain, "setInviteActive", { poolId, inviteActive: false });

    expect(await getOutcome(createApplicant(poolId))).toBe("inviteCodeInvalid");
  });

  it("refuses after the pool has started", async () => {
    const { poolId } = await createActivePool();

    expect(await getOutcome(createApplicant(poolId))).toBe("inviteCodeInvalid");
  });

  it("refuses a member", async () => {
    const { poolId, captain } = await createDraftPool({ memberCount: 1 });

    expect(await getOutcome(requestToJoin(poolId, captain))).toBe("alreadyMember");
  });

  it("refuses a declined applicant who dismissed the notice", async () => {
    const pool = await createDraftPool({ memberCount: 1 });
    const applicant = await createApplicant(pool.poolId);
    await decideJoinRequest(pool, applicant, false);
    await callFunction(applicant, "leavePool", { poolId: pool.poolId });

    expect(await getOutcome(requestToJoin(pool.poolId, applicant))).toBe("joinNotAllowed");
  });

  it("refuses a 61st undecided request", async () => {
    const { poolId } = await createDraftPool({ memberCount: 1 });
    await mergeDocuments("pools", [{ id: poolId, joinRequestCount: 60 }]);

    expect(await getOutcome(createApplicant(poolId))).toBe("tooManyJoinRequests");
  });
});

describe("decideJoinRequest", () => {
  it("appends an approved applicant to the turn order", async () => {
    const pool = await createDraftPool({ memberCount: 2 });
    const applicant = await createApplicant(pool.poolId);

    await decideJoinRequest(pool, applicant, true);

    expect(await readMembership(pool.poolId, applicant)).toMatchObject({
      status: "approved",
      turnIndex: 2,
    });
  });

  it("approves an applicant who was declined earlier", async () => {
    const pool = await createDraftPool({ memberCount: 1 });
    const applicant = await createApplicant(pool.poolId);
    await decideJoinRequest(pool, applicant, false);

    await decideJoinRequest(pool, applicant, true);

    expect(await readPool(pool.poolId)).toMatchObject({
      memberIds: [pool.captain.id, applicant.id],
      joinRequestCount: 0,
    });
  });

  it("refuses to approve a user who has not asked", async () => {
    const pool = await createDraftPool({ memberCount: 1 });

    expect(await getOutcome(decideJoinRequest(pool, await createOutsider(), true))).toBe(
      "joinRequestNotFound",
    );
  });

  it("refuses an approval when every seat is taken", async () => {
    const pool = await createDraftPool({ terms: { seats: 3 } });
    const applicant = await createApplicant(pool.poolId);

    expect(await getOutcome(decideJoinRequest(pool, applicant, true))).toBe("poolFull");
  });
});

describe("leavePool", () => {
  it("withdraws a request", async () => {
    const { poolId } = await createDraftPool({ memberCount: 1 });
    const applicant = await createApplicant(poolId);

    await callFunction(applicant, "leavePool", { poolId });

    expect(await readPool(poolId)).toMatchObject({ joinRequestCount: 0 });
  });

  it("moves later members up one turn", async () => {
    const { poolId, members } = await createDraftPool();

    await callFunction(members[1], "leavePool", { poolId });

    expect(await readMembership(poolId, members[2])).toMatchObject({ turnIndex: 1 });
  });

  it("allows a new request afterwards", async () => {
    const { poolId, members } = await createDraftPool({ memberCount: 2 });
    await callFunction(members[1], "leavePool", { poolId });

    expect(await getOutcome(requestToJoin(poolId, members[1]))).toBe("accepted");
  });

  it("refuses the Captain", async () => {
    const { poolId, captain } = await createDraftPool({ memberCount: 1 });

    expect(await getOutcome(callFunction(captain, "leavePool", { poolId }))).toBe(
      "captainCannotLeave",
    );
  });

  it("refuses a member of an active pool", async () => {
    const { poolId, members } = await createActivePool();

    expect(await getOutcome(callFunction(members[1], "leavePool", { poolId }))).toBe("poolStarted");
  });
});
