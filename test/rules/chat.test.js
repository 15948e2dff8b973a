import { doc, serverTimestamp, setDoc, updateDoc } from "firebase/firestore";

import { isAllowed, listAllowedRoles, setUpRulesEnvironment } from "./rulesEnvironment.js";

setUpRulesEnvironment();

describe("messages", () => {
  function sendMessage(db, senderId, overrides) {
    const message = {
      poolId: "pool",
      senderId,
      text: "Hello",
      sentAt: serverTimestamp(),
      ...overrides,
    };
    return setDoc(doc(db, "pools/pool/messages", `from-${senderId}`), message);
  }

  it("can be sent by approved members only", async () => {
    expect(await listAllowedRoles(sendMessage)).toEqual(["owner", "captain", "member"]);
  });

  it.each(["suspended", "deleted"])("cannot be sent by a %s member", async (role) => {
    expect(await isAllowed(role, sendMessage)).toBe(false);
  });

  it.each(["x", "ج"])("can hold 1,000 of %s", async (character) => {
    expect(
      await isAllowed("owner", (db) => sendMessage(db, "owner", { text: character.repeat(1000) })),
    ).toBe(true);
  });

  it.each([
    ["a forged senderId", { senderId: "captain" }],
    ["a forged sentAt", { sentAt: new Date(0) }],
    ["another poolId", { poolId: "other" }],
    ["1,001 characters", { text: "x".repeat(1001) }],
    ["blank text", { text: "  " }],
    ["an extra field", { isRemoved: true }],
  ])("cannot have %s", async (_, overrides) => {
    expect(await isAllowed("owner", (db) => sendMessage(db, "owner", overrides))).toBe(false);
  });

  it("cannot be edited", async () => {
    expect(
      await listAllowedRoles((db) =>
        updateDoc(doc(db, "pools/pool/messages/message"), { text: "Edited" }),
      ),
    ).toEqual([]);
  });
});

describe("reports", () => {
  function addReport(db, reporterId, overrides) {
    const report = {
      poolId: "pool",
      messageId: "message",
      reporterId,
      reason: "spam",
      at: serverTimestamp(),
      ...overrides,
    };
    return setDoc(
      doc(db, "reports", `${report.poolId}_${report.messageId}_${report.reporterId}`),
      report,
    );
  }

  // "member" has already reported this message.
  it("can be created once by each approved member", async () => {
    expect(await listAllowedRoles(addReport)).toEqual(["owner", "captain"]);
  });

  it.each([
    ["another pool's message", { poolId: "other", messageId: "foreign" }],
    ["another pool's messageId under the own poolId", { messageId: "foreign" }],
    ["a forged reporterId", { reporterId: "captain" }],
    ["an unknown reason", { reason: "boring" }],
    ["a client-made copy of the message", { message: { text: "Forged" } }],
  ])("cannot have %s", async (_, overrides) => {
    expect(await isAllowed("owner", (db) => addReport(db, "owner", overrides))).toBe(false);
  });
});

describe("chatPrefs", () => {
  const savePrefs = (db, userId, overrides) =>
    setDoc(doc(db, `chatPrefs/pool_${userId}`), {
      poolId: "pool",
      userId,
      muted: true,
      ...overrides,
    });

  it("can be saved by approved members only", async () => {
    expect(await listAllowedRoles(savePrefs)).toEqual(["owner", "captain", "member"]);
  });

  it("cannot be taken over by another member", async () => {
    expect(await isAllowed("member", (db) => savePrefs(db, "owner", { userId: "member" }))).toBe(
      false,
    );
  });

  it.each([{ muted: "yes" }, { lastReadAt: "now" }])("cannot have %j", async (overrides) => {
    expect(await isAllowed("owner", (db) => savePrefs(db, "owner", overrides))).toBe(false);
  });
});
