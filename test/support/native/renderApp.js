// Renders the production App on a fake device, against the emulators. Only the latest render
// receives presses, so a test drives one user through the UI and the others through callables.
import { act, render, screen } from "@testing-library/react-native";
import { deleteApp } from "firebase/app";
import { signInWithCustomToken } from "firebase/auth";
import { doc, getDocFromServer } from "firebase/firestore";

import App from "../../../App";
import { clearDatabase } from "../../../dev/backend/database";
import { createCustomToken } from "../../../dev/backend/users";
import { createEmulatorClients } from "../../../dev/emulatorClients";
import { LOOPBACK_HOST } from "../../../dev/settings";
import { deviceAdapters } from "../../../Src/Services/Device/deviceAdapters";
import { createSessionPersistence } from "../../../Src/Services/Firebase/sessionPersistence";
import { createFakeDevice } from "./fakeDevice";
import { pressButton, pressTab } from "./userActions";

const CONFIG = { version: "1.0.0", inviteOrigin: "https://invite.example.com" };

let runningApp = null;

export async function closeApp() {
  if (!runningApp) return;
  const { view, firebase } = runningApp;
  runningApp = null;
  await view.unmountAsync();
  // The emulator reruns the query of an abandoned listener on every later write. This refused read
  // follows the unsubscribe messages on the same stream, so its answer shows that they arrived.
  await getDocFromServer(doc(firebase.firestore, "closed/closed")).catch(() => {});
  await deleteApp(firebase.auth.app);
}

beforeAll(clearDatabase);
// Live listeners update the tree at any time, also between a test's steps and so outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(closeApp);

export function createDependencies(device) {
  const firebase = createEmulatorClients({
    host: LOOPBACK_HOST,
    persistence: createSessionPersistence(device),
  });
  return { ...deviceAdapters, ...device, config: CONFIG, firebase };
}

/** Cold-starts the app on `device`, after closing the running one. Signs `user` in first, if given. */
export async function launchApp(device, user) {
  await closeApp();
  const dependencies = createDependencies(device);
  const { firebase } = dependencies;
  if (user) await signInWithCustomToken(firebase.auth, createCustomToken(user.id));
  runningApp = { firebase, view: render(<App dependencies={dependencies} />) };
  return device;
}

/** Starts the app on a new device, signed in as `user`, and waits for Home. */
export async function renderHome(user, deviceOptions) {
  const device = await launchApp(createFakeDevice(deviceOptions), user);
  await screen.findByText(/^(My pools|Finished|Your circle starts with you)$/);
  return device;
}

export async function renderPool(user, tabName) {
  const device = await renderHome(user);
  await pressButton("Family Tanda");
  if (tabName) await pressTab(tabName);
  return device;
}

export async function renderSettings(user, deviceOptions) {
  const device = await renderHome(user, deviceOptions);
  await pressTab("Settings");
  return device;
}

export async function setConnected(device, isConnected) {
  device.state.isConnected = isConnected;
  await act(async () => device.network.emit(isConnected));
}

export async function spendTimeInBackground(device, durationMs) {
  await act(async () => device.appState.emit("background"));
  device.state.clockOffsetMs += durationMs;
  await act(async () => device.appState.emit("active"));
}
