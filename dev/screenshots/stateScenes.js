import { settleRound } from "../backend/contributions.js";
import { mergeDocuments } from "../backend/database.js";
import { createActivePool, createTestUsers } from "../backend/pools.js";
import { captureSheet, openPool, runWithStalledService } from "./sceneTools.js";

async function captureOfflineStates(app) {
  await runWithStalledService(app, "firestore", async () => {
    await app.openTab("pool.tabs.log");
    await app.capture("log-loading");
    await app.setOffline(true);
  });
  await app.capture("log-offline");
  await app.openTab("pool.tabs.chat");
  await app.capture("chat-offline");
  await app.openTab("pool.tabs.rounds");
  await app.pressButton("poolMenu.open");
  await app.pressButton("statement.title");
  await captureSheet(app, "statement-offline");
  await app.recordOwnShare();
  await app.capture("rounds-queued");
  await app.pressButton("status.queued");
  await app.capture("receipt-queued");
  await app.goBack();
  await app.goBack();
  await app.capture("home-offline");
  await app.openTab("navigation.settings");
  await app.capture("settings-offline");
  await app.pressButton("settings.signOut");
  await captureSheet(app, "sign-out-unsynced");
  await app.openTab("navigation.pools");
  await app.pressButton("home.join");
  await app.capture("join-offline");
}

async function captureMutedChatOffline(openApp) {
  const pool = await createActivePool();
  const app = await openApp(pool.members[1]);
  await openPool(app, "Family Tanda");
  await app.openTab("pool.tabs.chat");
  await app.waitForText("chat.emptyTitle");
  await app.pressButton("chat.mute");
  await app.page.waitForFunction(() => /isMuted\W+true/.test(localStorage["persist:poolDetails"]));

  await runWithStalledService(app, "firestore", async () => {
    await app.page.reload();
    await openPool(app, "Family Tanda");
    await app.setOffline(true);
    await app.openTab("pool.tabs.chat");
    await app.getControl("button", "chat.unmute").waitFor();
    await app.capture("chat-muted-offline");
  });
}

async function captureLimits(openApp) {
  const members = (await createTestUsers(30)).reverse();
  const name = "Association des commerçantes du quartier";
  const pool = await createActivePool({
    members,
    terms: { name, currency: "XOF", amount: 1_000_000 },
  });
  const app = await openApp(members[12]);

  await runWithStalledService(app, "firestore", async () => {
    await app.page.addInitScript(() => {
      localStorage.removeItem("persist:home");
      localStorage.removeItem("persist:device");
      localStorage.setItem("notificationAnswer", "denied");
    });
    await app.page.reload();
    await app.waitForText("navigation.pools");
    await app.capture("home-loading");
  });
  await app.page.reload();
  await app.waitForText("home.notificationsOff");
  await app.capture("home-limits");
  await openPool(app, name);
  await app.capture("pool-limits");

  await mergeDocuments("users", [{ id: members[12].id, isChatSuspended: true }]);
  await app.openTab("pool.tabs.chat");
  await app.capture("chat-suspended");
  await mergeDocuments("pools", [{ id: pool.poolId, currency: "corrupt" }]);
  await app.waitForText("recovery.title");
  await app.capture("recovery");
}

export async function captureStateScenes(openApp) {
  const pool = await createActivePool();
  const app = await openApp(pool.members[2]);
  await openPool(app, "Family Tanda");
  await settleRound(pool, 0);
  await app.waitForText("celebration.round");
  await app.capture("celebration");
  await app.getText(app.t("celebration.round")).waitFor({ state: "detached" });
  await captureOfflineStates(app);
  await captureMutedChatOffline(openApp);
  await captureLimits(openApp);
}
