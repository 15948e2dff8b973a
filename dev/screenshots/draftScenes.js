import { backdatePool } from "../backend/backdating.js";
import { callFunction } from "../backend/callables.js";
import { buildTerms, cancelPool, createDraftPool } from "../backend/pools.js";
import { captureSheet, getSeededUser, openPool, openPoolMenuItem } from "./sceneTools.js";

async function captureCaptainView(app) {
  await openPool(app, "Wedding fund");
  await app.capture("members");
  await app.pressButton("invite.open");
  await captureSheet(app, "invite");
  await app.pressButton("draw.action");
  await captureSheet(app, "draw");
  await app.pressButton("removeMember.action", { name: "Luis Ortega" });
  await captureSheet(app, "remove-member");
  await app.scrollBy(2000);
  await app.capture("declined-earlier");
  await app.pressButton("start.withMembers", { count: 4 });
  await captureSheet(app, "start");
  await app.pressButton("poolMenu.open");
  await captureSheet(app, "menu");
  await app.openTab("pool.tabs.rounds");
  await app.capture("planned-rounds");
  await openPoolMenuItem(app, "poolMenu.editTerms");
  await app.capture("edit-terms");
}

async function captureMemberView(app) {
  await openPool(app, "Wedding fund");
  await app.capture("member-view");
  await openPoolMenuItem(app, "leave.action");
  await app.capture("leave");
}

async function captureStaleDraft(openApp) {
  const pool = await createDraftPool();
  const { poolId, captain } = pool;
  await callFunction(captain, "editTerms", {
    poolId,
    terms: buildTerms({ amount: 7500, seats: 6 }),
  });
  await backdatePool(poolId, 10);
  await callFunction(captain, "drawTurnOrder", { poolId, drawId: "draw" });
  await callFunction(captain, "setInviteActive", { poolId, inviteActive: false });

  const app = await openApp(captain);
  await openPool(app, "Family Tanda");
  await app.pressButton("invite.open");
  await captureSheet(app, "invites-closed");
  await app.pressButton("start.withMembers", { count: 3 });
  await captureSheet(app, "start-date-passed");
  await app.openTab("pool.tabs.log");
  await app.capture("log");
  await cancelPool(pool);
  await app.openTab("pool.tabs.rounds");
  await app.capture("cancelled");
}

export async function captureDraftScenes(openApp) {
  await captureCaptainView(await openApp(getSeededUser("maya")));
  await captureMemberView(await openApp(getSeededUser("joy")));
  await captureStaleDraft(openApp);
}
