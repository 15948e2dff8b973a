import { callFunction } from "../../dev/backend/callables.js";
import { listDocuments, mergeDocuments, readDocument } from "../../dev/backend/database.js";
import { getDateFromToday } from "../../dev/backend/pools.js";
import {
  buildProfile,
  createAuthUser,
  createTestUser,
  createUniqueEmail,
  findAuthUser,
} from "../../dev/backend/users.js";
import { listEmails, takeSignInCode } from "../../dev/mail/inbox.js";
import { getOutcome } from "../support/refusals.js";

const requestCode = (email) => callFunction(null, "requestCode", { email, language: "en" });
const verifyCode = (email, code) => callFunction(null, "verifyCode", { email, code });
const getWrongCode = (code) => (code === "000000" ? "111111" : "000000");

async function createEmailedCode(email = createUniqueEmail()) {
  await requestCode(email);
  return { email, code: await takeSignInCode(email) };
}

async function updateStoredCodes(fields) {
  const storedCodes = await listDocuments("signInCodes");
  await mergeDocuments(
    "signInCodes",
    storedCodes.map(({ id }) => ({ id, ...fields })),
  );
}

describe("requestCode", () => {
  it("stores only a hash of the code", async () => {
    await createEmailedCode();

    const [stored] = await listDocuments("signInCodes");

    expect(Object.keys(stored).sort()).toEqual([
      "attemptCount",
      "codeHash",
      "createdAt",
      "expiresAt",
      "id",
    ]);
  });

  it("sends one email for a retried call", async () => {
    const email = createUniqueEmail();

    await requestCode(email);
    await requestCode(email);

    expect(listEmails(email)).toHaveLength(1);
  });

  it("refuses a sixth code within an hour", async () => {
    const email = createUniqueEmail();
    for (let count = 0; count < 5; count += 1) {
      await requestCode(email);
      await updateStoredCodes({ createdAt: 0 });
    }

    expect(await getOutcome(requestCode(email))).toBe("rateLimited");
  });
});

describe("verifyCode", () => {
  it("maps a differently typed address to the same account", async () => {
    const user = await createTestUser("Maya Torres");
    const { code } = await createEmailedCode(user.email);

    const { customToken } = await verifyCode(` ${user.email.toUpperCase()} `, code);

    expect(JSON.parse(Buffer.from(customToken.split(".")[1], "base64url")).uid).toBe(user.id);
  });

  it("refuses a code that was already used", async () => {
    const { email, code } = await createEmailedCode();
    await verifyCode(email, code);

    expect(await getOutcome(verifyCode(email, code))).toBe("signInCodeInvalid");
  });

  it("refuses an expired code", async () => {
    const { email, code } = await createEmailedCode();
    await updateStoredCodes({ expiresAt: Date.now() });

    expect(await getOutcome(verifyCode(email, code))).toBe("signInCodeInvalid");
  });

  it.each([
    [4, "accepted"],
    [5, "signInCodeInvalid"],
  ])("answers the right code after %d wrong ones with %s", async (attemptCount, expected) => {
    const { email, code } = await createEmailedCode();
    for (let count = 0; count < attemptCount; count += 1) {
      await getOutcome(verifyCode(email, getWrongCode(code)));
    }

    expect(await getOutcome(verifyCode(email, code))).toBe(expected);
  });
});

describe("completeProfile", () => {
  const submitMinorProfile = (user) =>
    getOutcome(
      callFunction(
        user,
        "completeProfile",
        buildProfile({ birthDate: getDateFromToday(-17 * 365) }),
      ),
    );

  it("stores the profile with the default settings", async () => {
    const user = await createTestUser("  Zoé  Lambert ");

    expect(await readDocument(`users/${user.id}`)).toMatchObject({
      displayName: "Zoé Lambert",
      email: user.email,
      reminderLeadDays: 2,
      emailEnabled: true,
      lockEnabled: false,
    });
  });

  it("ignores fields that are not part of a profile", async () => {
    const user = await createTestUser("Maya Torres", { moderator: true });

    expect(await readDocument(`users/${user.id}`)).not.toHaveProperty("moderator");
  });

  it("refuses a user under 18", async () => {
    expect(await submitMinorProfile(await createAuthUser())).toBe("underage");
  });

  it("deletes the auth user of a refused profile", async () => {
    const user = await createAuthUser();

    await submitMinorProfile(user);

    expect(await findAuthUser(user.email)).toBeNull();
  });

  it("refuses a second birthDate on the token of a refused user", async () => {
    const user = await createAuthUser();
    await submitMinorProfile(user);

    expect(await getOutcome(callFunction(user, "completeProfile", buildProfile()))).toBe(
      "accountNotFound",
    );
  });

  it("leaves an existing account unchanged", async () => {
    const user = await createTestUser("Maya Torres");

    await submitMinorProfile(user);

    expect(await readDocument(`users/${user.id}`)).toMatchObject({ birthDate: "1990-04-12" });
  });
});
