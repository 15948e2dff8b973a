import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { backdatePool } from "../../dev/backend/backdating";
import {
  createCompletedPool,
  getShare,
  sendShare,
  settleRound,
} from "../../dev/backend/contributions";
import { mergeDocuments } from "../../dev/backend/database";
import {
  cancelPool,
  createActivePool,
  createApplicant,
  createDraftPool,
  getDateFromToday,
} from "../../dev/backend/pools";
import { renderHome, renderPool } from "../support/native/renderApp";
import { expectNoText, expectText } from "../support/native/screenAssertions";
import { acceptDisclaimer, pressButton } from "../support/native/userActions";

async function openPoolMenuItem(user, title) {
  const device = await renderPool(user);
  await pressButton("Pool options");
  await pressButton(title);
  return device;
}

it("leads from a join request on Home to the Members tab", async () => {
  const { poolId, captain } = await createDraftPool({ memberCount: 1 });
  await createApplicant(poolId);
  await renderHome(captain);

  await pressButton("1 person asks to join");

  await expectText("Asking to join");
});

it("loads an older page of the log at the end of the list", async () => {
  const { poolId, captain } = await createDraftPool({ memberCount: 1 });
  const buildEntry = (_, index) => ({
    id: `${poolId}-${index}`,
    poolId,
    actorUserId: captain.id,
    type: "codeRegenerated",
    detail: {},
    at: Date.now(),
  });
  await mergeDocuments("logEntries", Array.from({ length: 30 }, buildEntry));
  await renderPool(captain, "Log");
  await expectText("Maya Torres made a new invite code.");
  await expectNoText("Maya Torres created the pool.");

  await act(async () =>
    fireEvent.scroll(screen.getByTestId("log-list"), {
      nativeEvent: {
        contentOffset: { y: 600 },
        contentSize: { height: 1800 },
        layoutMeasurement: { height: 1200 },
      },
    }),
  );

  await expectText("Maya Torres created the pool.");
});

it("shows a finished round of an imported pool as recorded on paper", async () => {
  const { captain } = await createActivePool({
    terms: { startDate: getDateFromToday(-3), paperRoundCount: 1 },
  });
  await renderPool(captain);

  await pressButton("Recorded on paper");

  await waitFor(() => expect(screen.getAllByText("Recorded on paper")).toHaveLength(3));
});

it("freezes the record when the Captain cancels", async () => {
  const pool = await createActivePool();
  await sendShare(getShare(pool, { payerIndex: 1, roundIndex: 0 }));
  await openPoolMenuItem(pool.captain, "Cancel pool");

  await pressButton("Cancel pool");

  await expectText(/^The record is frozen\./);
  await pressButton("You");
  await expectNoText("Confirm received");
});

describe("balances", () => {
  it("tell a sent share from one that is overdue", async () => {
    const pool = await createActivePool();
    await sendShare(getShare(pool, { payerIndex: 1, roundIndex: 0 }));
    await backdatePool(pool.poolId, 9);

    await openPoolMenuItem(pool.captain, "Balances");

    await expectText("$100 sent, waiting for confirmation from Maya");
    await expectText("$100 overdue and not sent to Maya");
  });

  it("show who would pay whom in a cancelled pool", async () => {
    const pool = await createActivePool();
    await settleRound(pool, 0);
    await cancelPool(pool);

    await openPoolMenuItem(pool.members[1], "Balances");

    await expectText("Maya Torres would pay Amara Okafor $100");
  });
});

it.each([
  [
    "PDF statement",
    "sharePdf",
    {
      fileName: expect.stringMatching(/^Family Tanda .*\.pdf$/),
      html: expect.stringContaining("Left it with Ana"),
    },
  ],
  [
    "Spreadsheet (CSV)",
    "shareCsv",
    {
      fileName: expect.stringMatching(/^Family Tanda .*\.csv$/),
      text: expect.stringContaining("Left it with Ana"),
    },
  ],
  [
    "Summary of this round",
    "shareText",
    expect.stringContaining("Sent, not confirmed\n• Amara Okafor\n\nNot sent\n• Luis Ortega"),
  ],
])("shares the %s", async (title, adapterMethod, expectedContent) => {
  const pool = await createActivePool();
  await sendShare(getShare(pool, { payerIndex: 1, roundIndex: 0 }), { note: "Left it with Ana" });
  const { sharing } = await openPoolMenuItem(pool.captain, "Statement");

  await pressButton(title);

  await waitFor(() => expect(sharing[adapterMethod]).toHaveBeenCalledWith(expectedContent));
});

it("lets a former member request to join a pool that is run again", async () => {
  const { captain, members } = await createCompletedPool();
  await renderPool(captain);
  await pressButton("Run it again");
  await acceptDisclaimer();
  await pressButton("Create the new draft");
  await expectText("Invited");

  await renderHome(members[1]);
  await pressButton(/^You are invited/);
  await acceptDisclaimer();
  await pressButton("Request to join");

  await expectText("Waiting for approval");
});
