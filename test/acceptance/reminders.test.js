import { act, waitFor } from "@testing-library/react-native";

import { callFunction } from "../../dev/backend/callables";
import { readDocument } from "../../dev/backend/database";
import {
  cancelPool,
  createActivePool,
  createDraftPool,
  getDateFromToday,
  requestSwap,
} from "../../dev/backend/pools";
import { createTestUser } from "../../dev/backend/users";
import { renderHome, setConnected, spendTimeInBackground } from "../support/native/renderApp";
import { expectNoText, expectStoredFields, expectText } from "../support/native/screenAssertions";
import { pressButton, pressControl, pressTab, recordOwnShare } from "../support/native/userActions";

let device;

/** Expects one reminder at 09:00 on each day that is `dayOffsets` from today. */
function expectReminderDays(dayOffsets) {
  const expectedReminders = dayOffsets.map((offset) => ({
    localTime: new Date(`${getDateFromToday(offset)}T09:00`),
  }));
  return expectStoredFields(device.pushGateway.listScheduled, expectedReminders);
}

// The user receives the round due in 14 days, and pays those due in 7 and 21 days.
describe("in an active pool", () => {
  let pool;

  beforeEach(async () => {
    pool = await createActivePool();
    device = await renderHome(pool.members[1]);
    await expectReminderDays([5, 7, 19, 21]);
  });

  it("follow a queued payment", async () => {
    await setConnected(device, false);

    await recordOwnShare();

    await expectReminderDays([19, 21]);
  });

  it("follow a swap", async () => {
    const [, requester, target] = pool.members;

    await act(async () =>
      callFunction(target, "acceptSwap", await requestSwap(pool.poolId, requester, target)),
    );

    await expectReminderDays([5, 7, 12, 14]);
  });

  it("follow a cancellation", async () => {
    await act(() => cancelPool(pool));

    await expectReminderDays([]);
  });

  it("follow a change of the lead", async () => {
    await pressTab("Settings");
    await pressButton("Remind me");

    await pressControl("radio", "1 day before");

    await expectReminderDays([6, 7, 20, 21]);
  });

  it("follow a change of language", async () => {
    await pressTab("Settings");
    await pressButton("Language");

    await pressControl("radio", "Español");

    await expectStoredFields(async () => (await device.pushGateway.listScheduled())[1], {
      title: "Tu aporte vence hoy",
    });
  });

  it("replace one that was scheduled in another time zone", async () => {
    const { pushGateway } = device;
    const [reminder] = await pushGateway.listScheduled();
    await pushGateway.cancel(reminder.id);
    await pushGateway.schedule(new Date(reminder.localTime - 3_600_000), {
      ...reminder,
      id: "previous-zone",
    });

    await spendTimeInBackground(device, 1000);

    await expectReminderDays([5, 7, 19, 21]);
  });

  it("report a new time zone for the email job", async () => {
    device.state.timeZone = "Asia/Kolkata";

    await spendTimeInBackground(device, 1000);

    await expectStoredFields(() => readDocument(`users/${pool.members[1].id}`), {
      timeZone: "Asia/Kolkata",
    });
  });

  it("stay when the chat is muted", async () => {
    await pressButton("Family Tanda");
    await pressTab("Chat");

    await pressButton("Mute chat");

    await expectReminderDays([5, 7, 19, 21]);
  });

  it("open the pool when tapped", async () => {
    const [reminder] = await device.pushGateway.listScheduled();

    await act(async () => device.pushGateway.tapNotification(reminder));

    await expectText("Maya’s turn");
  });
});

describe("the permission", () => {
  it("is requested when the user first has a pool", async () => {
    const user = await createTestUser("Maya Torres");
    const { pushGateway } = await renderHome(user);
    expect(pushGateway.promptCount).toBe(0);

    await act(() => createDraftPool({ members: [user] }));

    await waitFor(() => expect(pushGateway.promptCount).toBe(1));
  });

  it("links to the system settings when denied", async () => {
    const { links } = await renderHome((await createActivePool()).captain, {
      promptAnswer: "denied",
    });

    await pressButton("Open phone settings");

    expect(links.openSettings).toHaveBeenCalledTimes(1);
  });

  it("is read again on return from the system settings", async () => {
    device = await renderHome((await createActivePool()).captain, { promptAnswer: "denied" });
    await expectText(/^Reminders are off/);
    device.pushGateway.permission = "granted";

    await spendTimeInBackground(device, 1000);

    await expectNoText(/^Reminders are off/);
  });
});
