import { act } from "@testing-library/react-native";

import { createDraftPool, getDateFromToday, readPool } from "../../dev/backend/pools";
import { createTestUser, createUniqueEmail } from "../../dev/backend/users";
import { createFakeDevice } from "../support/native/fakeDevice";
import { launchApp, renderHome } from "../support/native/renderApp";
import { expectNoText, expectText } from "../support/native/screenAssertions";
import { completeProfile, pressButton, signIn } from "../support/native/userActions";

let pool;
let inviteCode;

const getLink = () => `https://invite.example.com/join/${inviteCode}`;

async function openLinkWhileRunning(user, url = getLink()) {
  const { links } = await renderHome(user ?? (await createTestUser("Omar Haddad")));
  await act(async () => links.emit(url));
}

beforeAll(async () => {
  pool = await createDraftPool({
    memberCount: 2,
    terms: { startDate: getDateFromToday(-10), paperRoundCount: 2 },
  });
  ({ inviteCode } = await readPool(pool.poolId));
});

it("opens the preview from a cold start", async () => {
  const device = await renderHome(await createTestUser("Omar Haddad"));
  device.state.launchUrl = getLink();

  await launchApp(device);

  await expectText("Request to join");
});

it("opens the preview from the background", async () => {
  await openLinkWhileRunning(null, `rondara://join/${inviteCode}`);

  await expectText("Request to join");
});

it("opens the preview after sign-up", async () => {
  await launchApp(createFakeDevice({ launchUrl: getLink() }));

  await signIn(createUniqueEmail());
  await completeProfile();

  await expectText("Request to join");
});

it("shows the paper rounds in the preview", async () => {
  await openLinkWhileRunning();

  await expectText("This circle is already running: 2 rounds were recorded on paper.");
});

it("lists an unanswered link on Home until it is declined", async () => {
  await openLinkWhileRunning();
  await pressButton("Back");
  await pressButton("You have an invite");

  await pressButton("No, thanks");

  await expectNoText("You have an invite");
});

it("leads a member to the pool", async () => {
  await openLinkWhileRunning(pool.members[1]);

  await expectText("Turn order");
});
