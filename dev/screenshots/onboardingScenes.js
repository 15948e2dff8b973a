import {
  createDraftPool,
  decideJoinRequest,
  getDateFromToday,
  readPool,
} from "../backend/pools.js";
import { createUniqueEmail, findAuthUser } from "../backend/users.js";
import { takeSignInCode } from "../mail/inbox.js";
import { captureSheet, runWithFailingCalls } from "./sceneTools.js";

async function captureSignUp(app, email) {
  await app.waitForText("welcome.email");
  await app.capture("welcome");
  await app.pressButton("settings.language");
  await captureSheet(app, "language");
  await app.requestCode("not an address");
  await app.capture("welcome-invalid");
  await runWithFailingCalls(app, async () => {
    await app.requestCode(email);
    await app.capture("welcome-error");
  });
  await app.pressButton("common.tryAgain");
  await app.fillField("signInCode.label", "123");
  await app.capture("code");
  await app.fillField("signInCode.label", "000000");
  await app.waitForText("errors.signInCodeInvalid");
  await app.capture("code-error");
  await app.fillField("signInCode.label", await takeSignInCode(email));
  await app.waitForText("profile.title");
  await app.capture("profile");
  await app.pressButton("profile.create");
  await app.capture("profile-invalid");
  await app.completeProfile("Zoé Lambert", getDateFromToday(-6000));
  await app.waitForText("errors.underage");
  await app.capture("underage");
  await app.pressButton("common.close");
  await app.signIn(email);
  await app.completeProfile("Zoé Lambert");
  await app.waitForText("home.emptyTitle");
  await app.capture("home-empty");
}

async function captureJoining(app, email) {
  const pool = await createDraftPool({
    terms: { startDate: getDateFromToday(-9), paperRoundCount: 2 },
  });
  await app.pressButton("home.join");
  await app.fillField("join.code", "K7M2QX9P");
  await app.waitForText("errors.inviteCodeInvalid");
  await app.capture("join-error");
  await app.fillField("join.code", (await readPool(pool.poolId)).inviteCode);
  await app.waitForText("terms.potEachRound");
  await app.capture("join-preview");
  await app.acceptDisclaimer();
  await app.pressButton("join.request");
  await app.waitForText("application.withdraw");
  await app.capture("waiting");
  await app.pressButton("application.withdraw");
  await captureSheet(app, "withdraw");
  await decideJoinRequest(pool, await findAuthUser(email), false);
  await app.capture("declined");
  await app.goBack();
  await app.capture("home-invites");
}

async function captureWizard(app) {
  await app.pressButton("home.create");
  await app.fillField("wizard.name", "New laptop");
  await app.capture("wizard-name");
  await app.goBack();
  await captureSheet(app, "discard");
  await app.pressButton("wizard.browseGoals");
  await app.capture("wizard-goals");
  await app.goBack();
  await app.pressButton("common.continue");
  await app.fillField("wizard.amount", "1,2,3");
  await app.pressButton("common.continue");
  await app.capture("wizard-amount-invalid");
  await app.fillField("wizard.amount", "100");
  await app.capture("wizard-amount");
  await app.pressButton("common.continue");
  await app.pressButton("wizard.moreOptions");
  await app.capture("wizard-dates");
  await app.pressButton("common.continue");
  await app.acceptDisclaimer();
  await app.scrollBy(-2000);
  await app.capture("wizard-review");
  await app.pressButton("wizard.create");
  await app.waitForText("members.turnOrder");
  await app.capture("draft-empty");
  await app.openTab("pool.tabs.chat");
  await app.capture("chat-empty");
}

export async function captureOnboardingScenes(openApp) {
  const app = await openApp();
  const email = createUniqueEmail().slice(24);
  await captureSignUp(app, email);
  await captureJoining(app, email);
  await captureWizard(app);
}
