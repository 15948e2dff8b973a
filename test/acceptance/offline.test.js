import { act, screen, waitFor } from "@testing-library/react-native";

import {
  disputeShare,
  getShare,
  readContribution,
  sendAllShares,
  sendShare,
} from "../../dev/backend/contributions";
import { cancelPool, createActivePool } from "../../dev/backend/pools";
import { interceptFetch, restoreFetch, stallRequest } from "../support/native/network";
import { launchApp, renderHome, renderPool, setConnected } from "../support/native/renderApp";
import {
  expectNoText,
  expectRowText,
  expectStoredFields,
  expectText,
} from "../support/native/screenAssertions";
import { pressButton, pressTab, recordOwnShare } from "../support/native/userActions";

const ACTION_URL = /applyContributionAction/;

let pool;
let share;

const readShare = () => readContribution(share);

async function queueShareOffline() {
  const device = await renderPool(share.payer);
  await setConnected(device, false);
  await recordOwnShare();
  return device;
}

async function expectRecordedOnce() {
  await expectText("Sent");
  await expectStoredFields(readShare, { status: "sent", version: 1 });
}

beforeEach(async () => {
  pool = await createActivePool();
  share = getShare(pool, { payerIndex: 1, roundIndex: 0 });
});

it("shows a cached pool on a cold start while Firebase does not answer", async () => {
  await sendShare(share, { note: "Left it with Ana" });
  const device = await renderPool(pool.members[2]);
  await waitFor(() =>
    expect(device.storage.entries.get("persist:poolDetails")).toContain("with Ana"),
  );
  device.state.isConnected = false;
  interceptFetch(/identitytoolkit|securetoken/, stallRequest);

  await launchApp(device);

  await expectText(/^You are offline/);
  await pressButton("Family Tanda");
  await expectRowText(/Left it with Ana/, /Amara Okafor.*Sent/);
});

it("records a share once that stayed queued across a restart", async () => {
  const device = await queueShareOffline();
  await launchApp(device);
  await expectText("Queued");

  await setConnected(device, true);

  await expectRecordedOnce();
});

it("records a share once when the response is lost", async () => {
  await renderPool(share.payer);
  const handleRequest = jest
    .fn((sendRequest) => sendRequest())
    .mockImplementationOnce(async (sendRequest) => {
      await sendRequest();
      throw new Error("response lost");
    });
  interceptFetch(ACTION_URL, handleRequest);

  await recordOwnShare();

  await waitFor(() => expect(handleRequest).toHaveBeenCalledTimes(2));
  await expectRecordedOnce();
});

it.each([
  ["before", stallRequest],
  ["after", (sendRequest) => sendRequest().then(stallRequest)],
])(
  "records a share once when the app restarts %s the request arrives",
  async (_, handleRequest) => {
    const device = await renderHome(share.payer);
    interceptFetch(ACTION_URL, handleRequest);
    await recordOwnShare();
    restoreFetch();

    await launchApp(device);

    await expectRecordedOnce();
  },
);

it("rolls back a send that a dispute has made stale", async () => {
  const device = await queueShareOffline();
  await act(() => sendShare(share).then(() => disputeShare(share)));

  await setConnected(device, true);

  await expectText(/^A change was not saved\. That share had changed/);
  await expectText("Not received");
});

it("rolls back a send when the pool was cancelled meanwhile", async () => {
  const device = await queueShareOffline();
  await act(() => cancelPool(pool));

  await setConnected(device, true);

  await expectText(/^A change was not saved\. This pool was cancelled/);
  await expectNoText("Queued");
});

it("syncs dependent actions in the order in which they were queued", async () => {
  const device = await queueShareOffline();
  await pressButton("Undo");
  await recordOwnShare();

  await setConnected(device, true);

  await expectStoredFields(readShare, {
    history: [{ action: "send" }, { action: "undo" }, { action: "send" }],
  });
});

it("settles a round whose shares were all confirmed offline", async () => {
  await sendAllShares(pool, 0);
  const device = await renderPool(share.recipient);
  await expectText(/^Confirm all/);
  await setConnected(device, false);
  await pressButton(/^Confirm all/);
  expect(screen.getAllByText("Queued")).toHaveLength(2);

  await setConnected(device, true);

  await expectText("Settled");
});

it("syncs a dispute that was queued offline", async () => {
  await sendShare(share);
  const device = await renderPool(share.recipient);
  await pressButton("Not received");
  await setConnected(device, false);
  await pressButton("Mark as not received");

  await setConnected(device, true);

  await expectStoredFields(readShare, { status: "disputed" });
});

describe("sign-out with a queued action", () => {
  let device;

  beforeEach(async () => {
    device = await queueShareOffline();
    await pressButton("Back");
    await pressTab("Settings");
    await pressButton("Sign out");
  });

  it("warns that the action will be lost", async () => {
    await expectText("1 change has not synced yet and will be lost if you sign out.");
  });

  it("leaves nothing of the pool in storage", async () => {
    await pressButton("Sign out anyway");

    await waitFor(() =>
      expect([...device.storage.entries.values()].join()).not.toContain(pool.poolId),
    );
  });

  it("cancels the reminders", async () => {
    await waitFor(async () => expect(await device.pushGateway.listScheduled()).toHaveLength(2));

    await pressButton("Sign out anyway");

    await waitFor(async () => expect(await device.pushGateway.listScheduled()).toEqual([]));
  });
});
