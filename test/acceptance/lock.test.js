import { act, screen, waitFor } from "@testing-library/react-native";

import { mergeDocuments } from "../../dev/backend/database";
import { cancelPool, createActivePool } from "../../dev/backend/pools";
import { createTestUser } from "../../dev/backend/users";
import {
  launchApp,
  renderHome,
  renderSettings,
  setConnected,
  spendTimeInBackground,
} from "../support/native/renderApp";
import { expectText } from "../support/native/screenAssertions";
import {
  pressButton,
  pressControl,
  pressTab,
  recordOwnShare,
  typeText,
} from "../support/native/userActions";

const getLockSwitch = () => screen.getByRole("switch", { name: "Lock the app" });

async function expectOnlyLockScreen() {
  await expectText("Rondara is locked");
  expect(screen.getAllByText(/\w/).map(({ props }) => props.children)).toEqual([
    "Rondara is locked",
    "Use your face, fingerprint or passcode to open it.",
    "Unlock",
  ]);
}

describe("with the lock on", () => {
  let pool;
  let device;

  async function unlockApp() {
    device.state.authenticationOutcome = "success";
    await pressButton("Unlock");
  }

  beforeEach(async () => {
    pool = await createActivePool();
    await mergeDocuments("users", [{ id: pool.members[1].id, lockEnabled: true }]);
    device = await renderHome(pool.members[1]);
    device.state.authenticationOutcome = "failed";
  });

  it("locks on a cold start", async () => {
    await launchApp(device);

    await expectOnlyLockScreen();
  });

  it.each([60_000, -60_000])("locks after %d ms in the background", async (durationMs) => {
    await spendTimeInBackground(device, durationMs);

    await expectOnlyLockScreen();
  });

  it("stays unlocked after 50 seconds in the background", async () => {
    await spendTimeInBackground(device, 50_000);

    await expectText("Family Tanda");
  });

  it("does not count time in the inactive state", async () => {
    await act(async () => device.appState.emit("inactive"));
    device.state.clockOffsetMs += 120_000;

    await act(async () => device.appState.emit("active"));

    await expectText("Family Tanda");
  });

  it("does not count time on the system's passcode screen", async () => {
    await spendTimeInBackground(device, 60_000);
    device.biometrics.authenticate.mockImplementationOnce(async () => {
      device.appState.emit("background");
      device.state.clockOffsetMs += 120_000;
      return "success";
    });
    await pressButton("Unlock");

    await act(async () => device.appState.emit("active"));

    await expectText("Family Tanda");
  });

  it("conceals the screen that a link opens", async () => {
    await spendTimeInBackground(device, 60_000);

    await act(async () => device.links.emit("rondara://join/K7M2QX9P"));

    await expectOnlyLockScreen();
  });

  it("conceals an open sheet without losing its text", async () => {
    await pressButton("I sent my share");
    await typeText("Note", "Left it with Ana");

    await spendTimeInBackground(device, 60_000);

    await expectOnlyLockScreen();
    await unlockApp();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Left it with Ana");
  });

  it("holds a rollback toast until it is unlocked", async () => {
    await setConnected(device, false);
    await recordOwnShare();
    await act(() => cancelPool(pool));
    await spendTimeInBackground(device, 60_000);

    await setConnected(device, true);
    await waitFor(() =>
      expect(device.storage.entries.get("persist:queue")).not.toContain(pool.poolId),
    );

    await expectOnlyLockScreen();
    await unlockApp();
    await expectText(/^A change was not saved/);
  });

  it("hides the app from the app switcher", () => {
    expect(device.screenPrivacy.enable).toHaveBeenCalledTimes(1);
  });

  it("keeps pool details out of reminders", async () => {
    await waitFor(async () =>
      expect((await device.pushGateway.listScheduled())[0].body).toBe(
        "Open Rondara to see the details.",
      ),
    );
  });

  it("offers sign-out when the passcode was removed", async () => {
    device.state.authenticationOutcome = "noPasscode";
    await spendTimeInBackground(device, 60_000);

    await pressButton("Sign out");

    await expectText("Email me a code");
  });

  it.each([
    ["failed", true],
    ["success", false],
  ])("answers turning it off with outcome %s by checked=%s", async (outcome, checked) => {
    device.state.authenticationOutcome = outcome;
    await pressTab("Settings");

    await pressControl("switch", "Lock the app");

    expect(await screen.findByRole("switch", { name: "Lock the app", checked })).toBeOnTheScreen();
  });
});

it.each([
  ["failed", false],
  ["success", true],
])(
  "answers turning the lock on with outcome %s by checked=%s",
  async (authenticationOutcome, checked) => {
    await renderSettings(await createTestUser("Maya Torres"), { authenticationOutcome });

    await pressControl("switch", "Lock the app");

    expect(await screen.findByRole("switch", { name: "Lock the app", checked })).toBeOnTheScreen();
  },
);

it.each([
  ["noHardware", /has no face or fingerprint sensor/],
  ["notEnrolled", /Add a face or fingerprint/],
])("disables the switch with an explanation for %s", async (biometricAvailability, explanation) => {
  await renderSettings(await createTestUser("Maya Torres"), { biometricAvailability });

  await expectText(explanation);
  expect(getLockSwitch()).toBeDisabled();
});
