import { captureSheet, getSeededUser, openPool, openPoolMenuItem } from "./sceneTools.js";

async function captureRounds(app) {
  await app.capture("rounds");
  await app.pressButton("send.action");
  await captureSheet(app, "send");
  await app.scrollBy(330);
  await app.capture("rounds-collapsed");
  await app.pressRow("Kwame.*Nothing in my account");
  await app.capture("receipt");
  await app.goBack();
  await app.pressButton("poolMenu.open");
  await captureSheet(app, "menu");
  for (const [key, name] of [
    ["poolMenu.terms", "terms"],
    ["statement.title", "statement"],
    ["cancelPool.action", "cancel"],
  ]) {
    await openPoolMenuItem(app, key);
    await captureSheet(app, name);
  }
  await openPoolMenuItem(app, "balances.title");
  await app.capture("balances");
  await app.goBack();
}

async function captureMembers(app) {
  await app.openTab("pool.tabs.members");
  await app.capture("members");
  await app.scrollBy(420);
  await app.pressButton("swap.requestWith", { name: "Joy Santos" });
  await captureSheet(app, "swap");
  await app.pressButton("swap.requestWith", { name: "Fatima Diallo" });
  await captureSheet(app, "swap-refused");
  await app.openTab("pool.tabs.log");
  await app.capture("log");
}

async function captureChat(app) {
  await app.openTab("pool.tabs.chat");
  await app.capture("chat");
  await app.longPressText("Perfect.");
  await app.capture("message-menu");
  await app.pressButton("report.action");
  await captureSheet(app, "report");
  await app.longPressText("Perfect.");
  await app.pressButton("block.action");
  await captureSheet(app, "block");
  await app.fillField("chat.message", "A long message. ".repeat(64));
  await app.capture("chat-too-long");
}

async function captureOtherPools(app) {
  await openPool(app, "Accra trip");
  await app.capture("own-turn");
  await app.pressButton("receive.dispute");
  await captureSheet(app, "dispute");
  await app.goBack();
  await openPool(app, "St. Mary");
  await app.capture("thirty-seats");
  await app.pressButton("send.action");
  await captureSheet(app, "send-changed-details");
  await app.goBack();
  await openPool(app, "New laptops");
  await app.capture("completed");
  await app.pressButton("repeat.title");
  await captureSheet(app, "repeat");
  await app.goBack();
  await openPool(app, "Market stall");
  await app.capture("cancelled");
  await app.pressButton("balances.title");
  await app.capture("cancelled-balances");
}

export async function capturePoolScenes(openApp) {
  const app = await openApp(getSeededUser("maya"));
  await app.waitForText("home.nextPot");
  await app.capture("home");
  await app.scrollBy(4000);
  await app.capture("home-finished");
  await openPool(app, "Family Tanda");
  await captureRounds(app);
  await captureMembers(app);
  await captureChat(app);
  await app.goBack();
  await captureOtherPools(app);
}
