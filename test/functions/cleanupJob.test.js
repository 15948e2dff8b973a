import { callFunction } from "../../dev/backend/callables.js";
import { listDocuments } from "../../dev/backend/database.js";
import { buildProfile, createUniqueEmail, findAuthUser } from "../../dev/backend/users.js";
import { takeSignInCode } from "../../dev/mail/inbox.js";
import { HOUR_MS } from "../../functions/domain/durations.js";
import { runCleanupJob } from "../../functions/jobs/removeExpiredRecords.js";
import { db } from "../../functions/lib/firebase.js";

let email;

const runJobAfter = (hourCount) => runCleanupJob({ now: Date.now() + hourCount * HOUR_MS });
const verifyEmail = async () =>
  callFunction(null, "verifyCode", { email, code: await takeSignInCode(email) });

beforeEach(async () => {
  email = createUniqueEmail();
  await callFunction(null, "requestCode", { email, language: "en" });
});

afterAll(() => db.terminate());

it.each(["signInCodes", "rateLimits"])("removes expired %s", async (collectionPath) => {
  await runJobAfter(2);

  expect(await listDocuments(collectionPath)).toEqual([]);
});

it("keeps a code that has not expired", async () => {
  await runJobAfter(0);

  expect(await verifyEmail()).toHaveProperty("customToken");
});

it("removes a sign-up that has no profile after a day", async () => {
  await verifyEmail();

  await runJobAfter(25);

  expect(await findAuthUser(email)).toBeNull();
});

it("keeps a sign-up that completed its profile", async () => {
  await verifyEmail();
  await callFunction(await findAuthUser(email), "completeProfile", buildProfile());

  await runJobAfter(25);

  expect(await findAuthUser(email)).toMatchObject({ email });
});
