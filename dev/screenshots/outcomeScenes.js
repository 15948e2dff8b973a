// What a user sees when an action finishes, fails or is rolled back.
import { callFunction } from "../backend/callables.js";
import { sendAllShares, settleRound } from "../backend/contributions.js";
import { cancelPool, createActivePool, createDraftPool, requestSwap } from "../backend/pools.js";
import { openPool, runWithStalledService } from "./sceneTools.js";

async function captureCompletion(openApp) {
  const pool = await createActivePool();
  await settleRound(pool, 0);
  await settleRound(pool, 1);
  await sendAllShares(pool, 2);
  const app = await openApp(pool.members[2]);
  await openPool(app, "Family Tanda");
  await app.pressButton("receive.confirmAll", { total: 2 });
  await app.capture("complete-pool");
  await app.pressButton("completePool.action");
  await app.waitForText("celebration.pool");
  await app.capture("pool-celebration");
}

async function captureSwapOutcomes(app, { poolId, members: [, user, target, other] }) {
  await callFunction(other, "declineSwap", await requestSwap(poolId, user, other));
  await callFunction(target, "acceptSwap", await requestSwap(poolId, user, target));
  await app.openTab("pool.tabs.members");
  await app.waitForText("swap.waitingForCaptain");
  await app.capture("swap-waiting");
  await app.scrollBy(2000);
  await app.capture("swap-recent");
}

async function captureRollback(app, pool) {
  await app.openTab("pool.tabs.rounds");
  await app.setOffline(true);
  await app.recordOwnShare();
  await cancelPool(pool);
  await app.setOffline(false);
  await app.waitForText("errors.poolCancelled");
  await app.capture("rollback-toast");
}

async function captureFailedMessage(app) {
  await app.openTab("pool.tabs.chat");
  await app.waitForText("chat.emptyTitle");
  await runWithStalledService(app, "firestore", async () => {
    await app.fillField("chat.message", "Thank you all!");
    await app.pressButton("chat.send");
    await app.capture("chat-sending");
    await app.waitForText("chat.notSent");
    await app.capture("chat-failed");
    await app.pressButton("chat.mute");
    await app.capture("muted-toast");
  });
}

async function captureMemberInvite(app) {
  await app.pressButton("invite.open");
  await app.capture("member-invite");
  await app.pressButton("invite.copyCode");
  await app.capture("copied-toast");
  await app.closeSheet();
}

async function captureUnavailablePool(app, { poolId, members: [, user] }) {
  await callFunction(user, "leavePool", { poolId });
  await app.waitForText("pool.unavailableTitle");
  await app.capture("pool-unavailable");
}

async function captureProfileLoading(app) {
  await runWithStalledService(app, "firestore", async () => {
    await app.page.addInitScript(() => localStorage.removeItem("persist:session"));
    await app.page.reload();
    await app.page.getByRole("progressbar").waitFor();
    await app.capture("profile-loading");
  });
}

export async function captureOutcomeScenes(openApp) {
  await captureCompletion(openApp);

  const pool = await createActivePool({ memberCount: 4, terms: { swapsRequireApproval: true } });
  const app = await openApp(pool.members[1]);
  await openPool(app, "Family Tanda");
  await captureSwapOutcomes(app, pool);
  await captureRollback(app, pool);
  await captureFailedMessage(app);

  const draft = await createDraftPool({ memberCount: 2 });
  const draftApp = await openApp(draft.members[1]);
  await openPool(draftApp, "Family Tanda");
  await captureMemberInvite(draftApp);
  await captureUnavailablePool(draftApp, draft);
  await captureProfileLoading(draftApp);
}
