import { deleteField, doc, setDoc, updateDoc } from "firebase/firestore";

import { DOCUMENTS, isAllowed, setUpRulesEnvironment } from "./rulesEnvironment.js";

setUpRulesEnvironment();

const canUpdate = (role, fields) =>
  isAllowed(role, (db) => updateDoc(doc(db, "users", role), fields));

it.each([
  { locale: "ar" },
  { timeZone: "America/Argentina/Buenos_Aires" },
  { lockEnabled: true },
  { emailEnabled: false },
  { reminderLeadDays: 0 },
  { blockedUserIds: ["member"] },
])("allows the setting %j", async (fields) => {
  expect(await canUpdate("owner", fields)).toBe(true);
});

it.each([
  { email: "other@example.com" },
  { birthDate: "1980-01-01" },
  { displayName: "Other" },
  { paymentMethods: [{ type: "cash", details: "", updatedAt: 0 }] },
  { locale: "de" },
  { timeZone: 5 },
  { lockEnabled: "yes" },
  { reminderLeadDays: 3 },
  { blockedUserIds: "member" },
  { emailEnabled: deleteField() },
])("refuses the update %j", async (fields) => {
  expect(await canUpdate("owner", fields)).toBe(false);
});

it.each([
  ["501 entries", Array.from({ length: 501 }, (_, index) => `user${index}`)],
  ["an oversized entry", ["x".repeat(40_000)]],
])("refuses a block list with %s", async (_, blockedUserIds) => {
  expect(await canUpdate("owner", { blockedUserIds })).toBe(false);
});

it("refuses a user who lifts their own suspension", async () => {
  expect(await canUpdate("suspended", { isChatSuspended: false })).toBe(false);
});

it("refuses a user who creates their own document", async () => {
  expect(
    await isAllowed("deleted", (db) => setDoc(doc(db, "users/deleted"), DOCUMENTS["users/owner"])),
  ).toBe(false);
});
