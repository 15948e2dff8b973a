import { addMessages, addReport } from "../../dev/backend/chat";
import { clearDatabase } from "../../dev/backend/database";
import { createDraftPool } from "../../dev/backend/pools";
import { createTestUser, grantModeratorClaim } from "../../dev/backend/users";
import { renderPool, renderSettings } from "../support/native/renderApp";
import { expectText } from "../support/native/screenAssertions";
import { pressButton, pressTab } from "../support/native/userActions";

let reporter;

beforeEach(async () => {
  await clearDatabase();
  const { poolId, captain, members } = await createDraftPool({ memberCount: 2 });
  reporter = captain;
  const [messageId] = await addMessages(poolId, [{ sender: members[1], text: "Buy now" }]);
  await addReport({ poolId, messageId, reporter, reason: "spam" });
  const moderator = await createTestUser("Sam Rivera");
  await grantModeratorClaim(moderator);
  await renderSettings(moderator);
  await pressButton("Reports");
});

it("lists a dismissed report as resolved", async () => {
  await pressButton("Dismiss");
  await expectText(/^Sam Rivera dismissed the report/);

  await pressTab("Resolved");

  await expectText("Buy now");
});

it("shows a removed message as removed in the chat", async () => {
  await pressButton("Remove message");
  await expectText(/^Sam Rivera removed the message/);

  await renderPool(reporter, "Chat");

  await expectText("This message was removed by a moderator.");
});

it("restores a suspended sender", async () => {
  await pressButton("Suspend chat access");

  await pressButton("Restore chat access");

  await expectText(/^Sam Rivera restored the sender/);
});
