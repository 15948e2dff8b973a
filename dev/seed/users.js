import { callFunction } from "../backend/callables.js";
import { mergeDocuments } from "../backend/database.js";
import { SAMPLE_NAMES } from "../backend/sampleNames.js";
import { createTestUser, grantModeratorClaim } from "../backend/users.js";

const LOGIN_NAMES = ["maya", "amara", "luis", "fatima", "joy", "kwame", "omar", "ines"];

export const TEST_LOGINS = {
  "maya@example.com": "Captain of a running pool and a draft, member of four more",
  "fatima@example.com": "receives the current pot, with shares to confirm",
  "kwame@example.com": "has an overdue share and a disputed one",
  "omar@example.com": "waits for approval, and has asked for a swap",
  "moderator@example.com": "moderator, with one open report",
};

/** The seed turns emails off while it runs, so that its history does not fill the terminal. */
export function setEmailsEnabled(users, emailEnabled) {
  return mergeDocuments(
    "users",
    users.map(({ id }) => ({ id, emailEnabled })),
  );
}

/** Returns the 30 sample users. Fixed ids keep a stored session valid across restarts. */
export async function seedUsers() {
  const users = [];
  for (const [index, displayName] of SAMPLE_NAMES.entries()) {
    const id = LOGIN_NAMES[index] ?? `member${index + 1}`;
    users.push(await createTestUser(displayName, { id, email: `${id}@example.com` }));
  }
  await grantModeratorClaim(
    await createTestUser("Sam Rivera", { id: "moderator", email: "moderator@example.com" }),
  );
  return users;
}

export async function seedPaymentMethods([maya, amara, luis, fatima]) {
  const buildMethod = (type, details) => ({ type, details, updatedAt: 0 });
  await mergeDocuments("users", [
    { id: maya.id, paymentMethods: [buildMethod("zelle", maya.email)] },
    { id: luis.id, paymentMethods: [buildMethod("cash", "At the bakery, before noon")] },
    {
      id: fatima.id,
      paymentMethods: [buildMethod("zelle", fatima.email), buildMethod("cash", "")],
    },
  ]);
  // Saved through the callable, so that the send sheet shows these details as recently changed.
  await callFunction(amara, "savePaymentMethods", {
    paymentMethods: [{ type: "paypal", details: "paypal.me/example" }],
  });
}
