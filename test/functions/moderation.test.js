import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";

import { callFunction } from "../../dev/backend/callables.js";
import { addMessages, addReport } from "../../dev/backend/chat.js";
import { clearDatabase, readDocument } from "../../dev/backend/database.js";
import { createDraftPool } from "../../dev/backend/pools.js";
import { createTestUser, grantModeratorClaim } from "../../dev/backend/users.js";
import { getOutcome } from "../support/refusals.js";

let moderator;
let sender;
let report;
let reportId;

const listOpenReports = (user, afterReportId) =>
  callFunction(user, "listReports", { status: "open", afterReportId });
const decideReport = (decision, decisionId = randomUUID()) =>
  callFunction(moderator, "decideReport", { reportId, decision, decisionId });

beforeEach(async () => {
  await clearDatabase();
  moderator = await createTestUser("Sam Rivera");
  await grantModeratorClaim(moderator);
  const { poolId, members } = await createDraftPool({ memberCount: 2 });
  sender = members[1];
  const [messageId] = await addMessages(poolId, [{ sender, text: "Buy now" }]);
  report = { poolId, messageId, reporter: members[0], reason: "spam" };
  reportId = await addReport(report);
});

it("lists a report with the server's copy of the message only", async () => {
  const { reports } = await listOpenReports(moderator);

  expect(reports).toEqual([
    {
      id: reportId,
      status: "open",
      reason: "spam",
      at: expect.any(Number),
      message: { text: "Buy now", sentAt: expect.any(Number), isRemoved: false },
      sender: { id: sender.id, displayName: "Amara Okafor", isChatSuspended: false },
      decisions: [],
    },
  ]);
});

it("continues the list after afterReportId", async () => {
  const laterReportId = await addReport({ ...report, reporter: sender });

  expect((await listOpenReports(moderator, reportId)).reports).toMatchObject([
    { id: laterReportId },
  ]);
});

it("takes a dismissed report off the open list", async () => {
  await decideReport("dismiss");

  expect((await listOpenReports(moderator)).reports).toEqual([]);
});

it("erases the text of a removed message", async () => {
  await decideReport("removeMessage");

  expect(await readDocument(`pools/${report.poolId}/messages/${report.messageId}`)).toMatchObject({
    text: "",
    isRemoved: true,
  });
});

it("suspends the sender", async () => {
  await decideReport("suspendSender");

  expect(await readDocument(`users/${sender.id}`)).toMatchObject({ isChatSuspended: true });
});

it("restores a suspended sender", async () => {
  await decideReport("suspendSender");

  await decideReport("restoreSender");

  expect(await readDocument(`users/${sender.id}`)).toMatchObject({ isChatSuspended: false });
});

it("records the moderator of a retried decision once", async () => {
  await decideReport("dismiss", "decision-1");

  const result = await decideReport("dismiss", "decision-1");

  expect(result.report.decisions).toMatchObject([
    { moderatorId: moderator.id, at: expect.any(Number) },
  ]);
});

describe("moderator script", () => {
  const runScript = (command, { email }) =>
    spawnSync("node", ["functions/scripts/moderator.js", command, email], { env: process.env });

  it("grants the claim", async () => {
    runScript("grant", sender);

    expect(await getOutcome(listOpenReports(sender))).toBe("accepted");
  });

  it("revokes the claim without waiting for a new token", async () => {
    runScript("revoke", moderator);

    expect(await getOutcome(listOpenReports(moderator))).toBe("notModerator");
  });
});
