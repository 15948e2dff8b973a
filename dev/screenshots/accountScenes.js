import { mergeDocuments } from "../backend/database.js";
import { createDraftPool } from "../backend/pools.js";
import {
  captureSheet,
  getSeededUser,
  runWithFailingCalls,
  runWithStalledService,
} from "./sceneTools.js";

async function captureScreen(app, key, name) {
  await app.pressButton(key);
  await app.capture(name);
  await app.goBack();
}

async function captureIdeas(app) {
  await app.openTab("navigation.ideas");
  await app.capture("ideas");
  await app.pressButton("calendar.nextMonth");
  await app.scrollBy(2000);
  await app.capture("calendar");
}

async function captureSettings(app) {
  await app.openTab("navigation.settings");
  await app.capture("settings");
  await app.pressButton("settings.remindMe");
  await captureSheet(app, "reminder-lead");
  await captureScreen(app, "settings.editProfile", "edit-profile");
  await app.pressButton("paymentMethods.title");
  await app.capture("payment-methods");
  await app.pressButton("paymentMethods.add");
  await captureSheet(app, "payment-method");
  await app.goBack();
  await captureScreen(app, "block.listTitle", "blocked-empty");
  for (const article of ["howPoolsWork", "terms", "privacy"]) {
    await captureScreen(app, `articles.${article}.title`, article);
  }
  await captureScreen(app, "deleteAccount.title", "delete-refused");
  await app.pressButton("settings.signOut");
  await app.capture("sign-out");
}

async function captureNewAccount(openApp) {
  const {
    members: [other, user],
  } = await createDraftPool({ memberCount: 2 });
  const app = await openApp(user);
  await mergeDocuments("users", [{ id: user.id, country: "JO", blockedUserIds: [other.id] }]);
  await app.openTab("navigation.ideas");
  await app.scrollBy(2000);
  await app.capture("calendar-no-country");
  await app.openTab("navigation.settings");
  await captureScreen(app, "paymentMethods.title", "payment-methods-empty");
  await captureScreen(app, "block.listTitle", "blocked");
  await captureScreen(app, "deleteAccount.title", "delete");
  await mergeDocuments("users", [{ id: user.id, lockEnabled: true }]);
  await app.page.reload();
  await app.waitForText("lock.title");
  await app.capture("lock");
}

async function captureModeration(app) {
  await app.openTab("navigation.settings");
  await app.pressButton("moderation.title");
  await app.waitForText("moderation.actions.dismiss");
  await app.capture("reports");
  await app.openTab("moderation.statuses.resolved");
  await app.capture("reports-empty");
  await runWithFailingCalls(app, async () => {
    await app.pressButton("moderation.refresh");
    await app.capture("reports-error");
  });
  await runWithStalledService(app, "functions", async () => {
    await app.pressButton("moderation.refresh");
    await app.capture("reports-loading");
  });
  await app.openTab("moderation.statuses.open");
  await app.pressButton("moderation.actions.suspendSender");
  await app.waitForText("moderation.actions.restoreSender");
  await app.capture("reports-decided");
}

export async function captureAccountScenes(openApp) {
  const app = await openApp(getSeededUser("maya"));
  await captureIdeas(app);
  await captureSettings(app);
  await captureNewAccount(openApp);
  await captureModeration(await openApp(getSeededUser("moderator")));
}
