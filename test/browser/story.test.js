import { listDocuments } from "../../dev/backend/database.js";
import { createUniqueEmail } from "../../dev/backend/users.js";
import { expectVisibleText, openApp } from "./browserSession.js";

const STORY_TIMEOUT_MS = 300_000;

async function signUp(displayName, locale) {
  const app = await openApp({ locale });
  await app.signIn(createUniqueEmail());
  await app.completeProfile(displayName);
  return app;
}

async function createPool(app, { name, amountText }) {
  await app.pressButton("home.create");
  await app.fillField("wizard.name", name);
  await app.pressButton("common.continue");
  await app.fillField("wizard.amount", amountText);
  await app.pressButton("common.continue");
  await app.pressButton("common.continue");
  await app.acceptDisclaimer();
  await app.pressButton("wizard.create");
  await app.pressButton("members.invitePeople");
  const inviteCode = await app.page.getByTestId("invite-code").textContent();
  await app.closeSheet();
  return inviteCode;
}

async function joinPool(app, captain, inviteCode) {
  await app.pressButton("home.join");
  await app.fillField("join.code", inviteCode);
  await app.acceptDisclaimer();
  await app.pressButton("join.request");
  await app.waitForText("application.requested.title");
  await captain.pressButton("common.approve");
  await app.openTab("pool.tabs.rounds");
}

async function playRound(apps, recipient) {
  for (const payer of apps.filter((app) => app !== recipient)) {
    await payer.recordOwnShare();
  }
  await recipient.pressButton("receive.confirmAll", { total: 2 });
}

it.each([
  { locale: "en-US", name: "Family Tanda", amountText: "100" },
  { locale: "ar-EG", name: "جمعية", amountText: "١٠٠" },
])(
  "takes three users from sign-up to a completed pool in $locale",
  async ({ locale, ...poolInput }) => {
    const apps = [];
    for (const displayName of ["Maya Torres", "Zoé", "نور الحسن"]) {
      apps.push(await signUp(displayName, locale));
    }
    const [captain, ...members] = apps;

    const inviteCode = await createPool(captain, poolInput);
    for (const member of members) await joinPool(member, captain, inviteCode);
    await captain.pressButton("start.withMembers", { count: 3 });
    await captain.acceptDisclaimer();
    await captain.pressButton("start.action");
    for (const recipient of apps) await playRound(apps, recipient);
    await apps.at(-1).pressButton("completePool.action");

    for (const app of apps) await expectVisibleText(app, app.t("closed.completed.title"));
    expect(await listDocuments("pools", { inviteCode: inviteCode.replace(" ", "") })).toMatchObject(
      [{ name: poolInput.name, amount: 10000, status: "completed" }],
    );
  },
  STORY_TIMEOUT_MS,
);
