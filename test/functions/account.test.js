import { callFunction } from "../../dev/backend/callables.js";
import { addMessages, addReport } from "../../dev/backend/chat.js";
import { getShare, readContribution, sendShare } from "../../dev/backend/contributions.js";
import { listDocuments, mergeDocuments, readDocument } from "../../dev/backend/database.js";
import {
  cancelPool,
  createActivePool,
  createApplicant,
  createDraftPool,
  decideJoinRequest,
  readMembership,
  readPool,
  requestSwap,
} from "../../dev/backend/pools.js";
import { createTestUser, findAuthUser } from "../../dev/backend/users.js";
import { readPoolRecord } from "../support/poolRecord.js";
import { getOutcome } from "../support/refusals.js";

const ZELLE = { type: "zelle", details: "private-handle" };

const saveZelle = (user) => callFunction(user, "savePaymentMethods", { paymentMethods: [ZELLE] });
const deleteAccount = (user) => callFunction(user, "deleteAccount");

describe("updateProfile", () => {
  const renameUser = (user) =>
    callFunction(user, "updateProfile", { displayName: "Maya Reyes", country: "MX" });

  it("copies a new name to the user's pools", async () => {
    const { poolId, captain } = await createActivePool();

    await renameUser(captain);

    expect((await readPool(poolId)).displayNames[captain.id]).toBe("Maya Reyes");
  });

  it("copies a Captain's new name to an applicant's preview", async () => {
    const { poolId, captain } = await createDraftPool({ memberCount: 1 });
    const applicant = await createApplicant(poolId);

    await renameUser(captain);

    expect((await readMembership(poolId, applicant)).preview.captainName).toBe("Maya Reyes");
  });
});

describe("savePaymentMethods", () => {
  it("keeps the details off the membership of an applicant", async () => {
    const { poolId } = await createDraftPool({ memberCount: 1 });
    const applicant = await createApplicant(poolId);

    await saveZelle(applicant);

    expect((await readMembership(poolId, applicant)).paymentMethods).toEqual([]);
  });

  it("shares the details at approval", async () => {
    const pool = await createDraftPool({ memberCount: 1 });
    const applicant = await createApplicant(pool.poolId);
    await saveZelle(applicant);

    await decideJoinRequest(pool, applicant, true);

    expect((await readMembership(pool.poolId, applicant)).paymentMethods).toMatchObject([ZELLE]);
  });

  it("stops sharing the details when the member leaves", async () => {
    const { poolId, members } = await createDraftPool({ memberCount: 2 });
    await saveZelle(members[1]);

    await callFunction(members[1], "leavePool", { poolId });

    expect((await readMembership(poolId, members[1])).paymentMethods).toEqual([]);
  });

  it("keeps updatedAt of a method that did not change", async () => {
    const user = await createTestUser("Maya Torres");
    await mergeDocuments("users", [{ id: user.id, paymentMethods: [{ ...ZELLE, updatedAt: 1 }] }]);

    await saveZelle(user);

    expect((await readDocument(`users/${user.id}`)).paymentMethods[0].updatedAt).toBe(1);
  });

  it("ignores an updatedAt that the client supplies", async () => {
    const user = await createTestUser("Maya Torres");
    const callTime = Date.now();

    await callFunction(user, "savePaymentMethods", {
      paymentMethods: [{ ...ZELLE, updatedAt: 1 }],
    });

    expect(
      (await readDocument(`users/${user.id}`)).paymentMethods[0].updatedAt,
    ).toBeGreaterThanOrEqual(callTime);
  });
});

describe("deleteAccount", () => {
  it("refuses with the list of active pools", async () => {
    const { poolId, members } = await createActivePool();

    await expect(deleteAccount(members[1])).rejects.toMatchObject({
      reason: "activePoolsExist",
      params: { pools: [{ id: poolId, name: "Family Tanda" }] },
    });
  });

  it("deletes the auth user", async () => {
    const user = await createTestUser("Maya Torres");

    await deleteAccount(user);

    expect(await findAuthUser(user.email)).toBeNull();
  });

  it("accepts a retry", async () => {
    const { members } = await createDraftPool();
    await deleteAccount(members[1]);

    expect(await getOutcome(deleteAccount(members[1]))).toBe("accepted");
  });

  it("cancels a draft that the user captains", async () => {
    const { poolId, captain } = await createDraftPool();

    await deleteAccount(captain);

    expect(await readPool(poolId)).toMatchObject({ status: "cancelled" });
  });

  it("leaves another Captain's draft", async () => {
    const { poolId, members } = await createDraftPool();

    await deleteAccount(members[1]);

    expect((await readPool(poolId)).memberIds).toEqual([members[0].id, members[2].id]);
  });

  describe("after a pool with history", () => {
    let share;

    beforeAll(async () => {
      const pool = await createActivePool();
      share = getShare(pool, { payerIndex: 1, roundIndex: 0 });
      const { poolId, payer } = share;
      await saveZelle(payer);
      await sendShare(share, { note: "private-note" });
      await requestSwap(poolId, payer, pool.members[2], "private-swap-message");
      const [messageId] = await addMessages(poolId, [{ sender: payer, text: "private-message" }]);
      await addReport({ poolId, messageId, reporter: pool.captain, reason: "spam" });
      await cancelPool(pool);
      await deleteAccount(payer);
    });

    it("keeps the payment row", async () => {
      expect(await readContribution(share)).toMatchObject({
        status: "sent",
        payerUserId: share.payer.id,
      });
    });

    it("leaves no personal text in any document", async () => {
      const { poolId, payer } = share;
      const documents = await Promise.all([
        readDocument(`users/${payer.id}`),
        readPoolRecord(poolId),
        listDocuments(`pools/${poolId}/messages`),
        listDocuments("swapRequests", { poolId }),
        listDocuments("reports", { poolId }),
        listDocuments("emails", { poolId }),
      ]);

      expect(JSON.stringify(documents)).not.toMatch(/Amara Okafor|private-|@example\.com/);
    });
  });
});
