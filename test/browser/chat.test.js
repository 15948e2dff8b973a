import { addMessages, addMessagesSerially } from "../../dev/backend/chat.js";
import { listDocuments } from "../../dev/backend/database.js";
import { waitUntil } from "../../dev/backend/polling.js";
import { createDraftPool } from "../../dev/backend/pools.js";
import { createTestUser, grantModeratorClaim } from "../../dev/backend/users.js";
import { expectVisibleText, openApp, openPoolAs } from "./browserSession.js";

async function openChatAs(user) {
  const app = await openPoolAs(user);
  await app.openTab("pool.tabs.chat");
  return app;
}

async function sendMessage(app, text) {
  await app.fillField("chat.message", text);
  await app.pressButton("chat.send");
}

it("delivers messages live in both directions", async () => {
  const { members } = await createDraftPool({ memberCount: 2 });
  const [maya, amara] = [await openChatAs(members[0]), await openChatAs(members[1])];

  await sendMessage(maya, "Hello");
  await sendMessage(amara, "أهلًا");

  await expectVisibleText(amara, "Hello");
  await expectVisibleText(maya, "أهلًا");
});

it("shows the reporter a message that the moderator removed", async () => {
  const { poolId, members } = await createDraftPool({ memberCount: 2 });
  await addMessages(poolId, [{ sender: members[1], text: "Buy now" }]);
  const moderatorUser = await createTestUser("Sam Rivera");
  await grantModeratorClaim(moderatorUser);

  const reporter = await openChatAs(members[0]);
  await reporter.longPressText("Buy now");
  await reporter.pressButton("report.action");
  await reporter.getControl("radio", "report.reasons.scam").click();
  await reporter.pressButton("report.send");
  await waitUntil(
    async () => (await listDocuments("reports", { status: "open" })).length,
    "an open report",
  );

  const moderator = await openApp();
  await moderator.signIn(moderatorUser.email);
  await moderator.openTab("navigation.settings");
  await moderator.pressButton("moderation.title");
  await moderator.pressButton("moderation.actions.removeMessage");

  await expectVisibleText(reporter, "This message was removed by a moderator.");
});

it("scrolls through three pages without a jump", async () => {
  const {
    poolId,
    members: [reader, sender],
  } = await createDraftPool({ memberCount: 2 });
  const buildMessage = (_, index) => ({
    sender,
    text: `Message ${index}.`,
    sentAt: Date.now() - 200_000 + 1000 * index,
  });
  await addMessagesSerially(poolId, Array.from({ length: 120 }, buildMessage));
  const app = await openChatAs(reader);
  await app.getText("Message 119.").hover();
  const seenIndexes = [119];

  while (!(await app.getText("Message 0.").isVisible()) && seenIndexes.length < 100) {
    await app.page.mouse.wheel(0, -300);
    await app.page.waitForTimeout(150);
    seenIndexes.push(await app.page.getByText(/^Message \d+\.$/).evaluateAll(findTopmostIndex));
  }

  // 300 pixels are about five messages.
  const stepSizes = seenIndexes.slice(2).map((index, step) => seenIndexes[step + 1] - index);
  expect(stepSizes.filter((size) => size < 0 || size > 7)).toEqual([]);
  await expectVisibleText(app, "Message 0.");
});

function findTopmostIndex(elements) {
  const visibleElements = elements.filter(
    (element) =>
      element.getBoundingClientRect().top > 0 && element.checkVisibility({ opacityProperty: true }),
  );
  return Math.min(...visibleElements.map(({ textContent }) => Number(textContent.match(/\d+/))));
}
