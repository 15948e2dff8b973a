// The twelve acceptance checks, one test each.
import { screen, waitFor } from "@testing-library/react-native";

import { addMessages } from "../../dev/backend/chat";
import { getShare, sendShare } from "../../dev/backend/contributions";
import {
  createActivePool,
  createDraftPool,
  getDateFromToday,
  readPool,
} from "../../dev/backend/pools";
import { createTestUser, createUniqueEmail, findAuthUser } from "../../dev/backend/users";
import { createFakeDevice } from "../support/native/fakeDevice";
import { launchApp, renderHome, renderPool, setConnected } from "../support/native/renderApp";
import { expectNoText, expectRowText, expectText } from "../support/native/screenAssertions";
import {
  acceptDisclaimer,
  completeProfile,
  performAccessibilityAction,
  pressButton,
  pressTab,
  recordOwnShare,
  signIn,
  typeText,
} from "../support/native/userActions";

it("1. refuses a 17-year-old without creating an account", async () => {
  const email = createUniqueEmail();
  await launchApp(createFakeDevice());
  await signIn(email);

  await completeProfile(getDateFromToday(-17 * 365));

  await expectText("You must be 18 or older to use Rondara");
  expect(await findAuthUser(email)).toBeNull();
});

it("2. creates a draft whose review shows a pot of 500", async () => {
  await renderHome(await createTestUser("Maya Torres"));
  await pressButton("Start a pool");
  await typeText("Pool name", "New laptop");
  await pressButton("Continue");
  await typeText("Amount per person", "100");
  await pressButton("Continue");
  await pressButton("Continue");
  await expectText("$500");

  await acceptDisclaimer();
  await pressButton("Create pool");
  await expectText("Draft · $100 weekly");
  await pressButton("Back");

  await expectRowText("New laptop", /Draft/);
});

it("3. logs the approval of a user who joined by code", async () => {
  const { poolId, captain } = await createDraftPool({ memberCount: 1 });
  await renderHome(await createTestUser("Omar Haddad"));
  await pressButton("Join with a code");
  await typeText("Invite code", (await readPool(poolId)).inviteCode);
  await acceptDisclaimer();
  await pressButton("Request to join");
  await expectText("Waiting for approval");

  await renderPool(captain);
  await pressButton("Approve");
  await pressTab("Log");

  await expectText("Maya Torres approved Omar Haddad.");
});

it("4. rejects a code that the Captain has regenerated", async () => {
  const { poolId, captain } = await createDraftPool({ memberCount: 1 });
  const { inviteCode } = await readPool(poolId);
  await renderPool(captain);
  await pressButton("Invite");
  await pressButton("Make a new code");
  await expectText(/^New code ready/);

  await renderHome(await createTestUser("Omar Haddad"));
  await pressButton("Join with a code");
  await typeText("Invite code", inviteCode);

  await expectText("Invalid or expired code");
});

it("5. disables Start with two members", async () => {
  const { captain } = await createDraftPool({ memberCount: 2 });

  await renderPool(captain);

  await expectText("You need at least 3 members to start.");
  expect(screen.getByRole("button", { name: "Start the pool" })).toBeDisabled();
});

it("6. moves to round 2 after a full payment cycle", async () => {
  const {
    members: [recipient, ...payers],
  } = await createActivePool();
  for (const payer of payers) {
    await renderPool(payer);
    await recordOwnShare();
    await expectNoText("Queued");
  }

  await renderPool(recipient);
  await pressButton("Confirm received");
  await pressButton("Confirm received");

  await expectText("Settled");
  await expectText("Round 2 of 3");
});

it("7. offers no Confirm button to a member who is not the recipient", async () => {
  const pool = await createActivePool();
  await sendShare(getShare(pool, { payerIndex: 1, roundIndex: 0 }));

  await renderPool(pool.members[2]);

  await expectText("Sent");
  expect(screen.queryByRole("button", { name: /^Confirm/ })).toBeNull();
});

it("8. exchanges two turns when a swap is accepted", async () => {
  const { members } = await createActivePool();
  await renderPool(members[1], "Members");
  await pressButton("Request swap with Luis Ortega");
  await pressButton("Send request");
  await expectText("Waiting for Luis to answer");

  await renderPool(members[2], "Members");
  await pressButton("Accept swap");

  await pressTab("Rounds");
  await expectRowText("You", /^2You/);
  await expectRowText("Amara Okafor", /^3Amara Okafor/);
  await pressTab("Log");
  await expectText("Amara Okafor and Luis Ortega swapped turns.");
});

it("9. refuses a swap with an open round", async () => {
  const { members } = await createActivePool();
  await renderPool(members[1], "Members");

  await pressButton("Request swap with Maya Torres");

  await expectText(/^One of these rounds has already opened/);
  expect(screen.getByRole("button", { name: "Send request" })).toBeDisabled();
});

it("10. delivers a reminder at 09:00 two days before the due date", async () => {
  const { members } = await createActivePool({ terms: { startDate: getDateFromToday(3) } });
  const { pushGateway } = await renderHome(members[1]);
  await waitFor(async () => expect(await pushGateway.listScheduled()).toHaveLength(4));
  const expectedTime = new Date(`${getDateFromToday(1)}T09:00`);

  pushGateway.deliverUntil(expectedTime);

  expect(pushGateway.delivered).toMatchObject([
    {
      localTime: expectedTime,
      title: "Your share is due in two days",
      body: "Send $100 to Maya Torres for Family Tanda.",
    },
  ]);
});

it("11. hides only the messages of a blocked member", async () => {
  const pool = await createActivePool();
  const share = getShare(pool, { payerIndex: 1, roundIndex: 0 });
  await sendShare(share, { note: "From Amara" });
  await addMessages(pool.poolId, [{ sender: share.payer, text: "Buy now" }]);
  await renderPool(pool.captain, "Chat");

  await performAccessibilityAction(/Buy now/, "block");
  await pressButton("Block");

  await expectText("No messages yet");
  await pressTab("Rounds");
  await expectRowText(/From Amara/, /Amara Okafor.*Sent/);
});

it("12. syncs a share that was queued offline", async () => {
  const { members } = await createActivePool();
  const device = await renderPool(members[1]);
  await setConnected(device, false);
  await recordOwnShare();
  await expectText("Queued");

  await setConnected(device, true);
  await expectText("Sent");

  await renderPool(members[2]);
  await expectRowText("Sent", /Amara Okafor/);
});
