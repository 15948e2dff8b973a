import { screen } from "@testing-library/react-native";

import { createTestUser, createUniqueEmail } from "../../dev/backend/users";
import { takeSignInCode } from "../../dev/mail/inbox";
import { createFakeDevice } from "../support/native/fakeDevice";
import { interceptFetch, restoreFetch, stallRequest } from "../support/native/network";
import { closeApp, launchApp, renderHome } from "../support/native/renderApp";
import { expectText } from "../support/native/screenAssertions";
import {
  completeProfile,
  pressButton,
  requestCode,
  signIn,
  typeText,
} from "../support/native/userActions";

const EMPTY_HOME_TITLE = "Your circle starts with you";

it("leads a new adult user to Home", async () => {
  await launchApp(createFakeDevice());
  await signIn(createUniqueEmail());

  await completeProfile();

  await expectText(EMPTY_HOME_TITLE);
});

it("accepts a code typed in Arabic digits", async () => {
  const { email } = await createTestUser("Maya Torres");
  await launchApp(createFakeDevice());
  await requestCode(` ${email.toUpperCase()} `);
  const code = await takeSignInCode(email);

  await typeText(
    "6-digit code",
    code.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[digit]),
  );

  await expectText(EMPTY_HOME_TITLE);
});

it("reports a wrong code", async () => {
  const email = createUniqueEmail();
  await launchApp(createFakeDevice());
  await requestCode(email);
  const code = await takeSignInCode(email);

  await typeText("6-digit code", code === "000000" ? "111111" : "000000");

  await expectText("Wrong or expired code");
});

it("offers a retry after 15 seconds without a response", async () => {
  await launchApp(createFakeDevice());
  interceptFetch(/requestCode/, stallRequest);
  await requestCode(createUniqueEmail());
  await expectText("This is taking too long. Try again.");
  restoreFetch();

  await pressButton("Try again");

  await expectText("Check your email");
});

it("keeps the session token in secure storage only", async () => {
  const { storage, secureStorage } = await renderHome(await createTestUser("Maya Torres"));

  expect([...secureStorage.entries.values()].join()).toContain("refreshToken");
  expect([...storage.entries.values()].join()).not.toContain("refreshToken");
});

it("drops a session that outlived a reinstall", async () => {
  const device = await renderHome(await createTestUser("Maya Torres"));
  await closeApp();
  const { secureStorage } = device;

  await launchApp({ ...createFakeDevice(), secureStorage });

  await screen.findByLabelText("Your email");
  expect([...secureStorage.entries.values()].join()).not.toContain("refreshToken");
});
