// The adapters that wrap one or two calls. The larger ones have their own test files.
import * as BackgroundTask from "expo-background-task";
import * as Linking from "expo-linking";
import * as Localization from "expo-localization";
import * as Network from "expo-network";
import * as SecureStore from "expo-secure-store";
import * as TaskManager from "expo-task-manager";
import { AppState } from "react-native";

import { checkChatInBackground } from "../Notifications/chatNotifications";
import { defineBackgroundChatCheck } from "./backgroundTask";
import { deviceAdapters } from "./deviceAdapters";

jest.mock("expo-background-task");
jest.mock("expo-linking");
jest.mock("expo-localization");
jest.mock("expo-network");
jest.mock("expo-screen-capture");
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock("expo-task-manager");
jest.mock("../Notifications/chatNotifications");

const { appState, backgroundTask, links, localization, network, secureStorage } = deviceAdapters;

it("stores a secret for this device only", () => {
  secureStorage.setItem("key", "value");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", { keychainAccessible: 1 });
});

it("reports the link that started the app before later ones", async () => {
  Linking.getInitialURL.mockResolvedValue("rondara://first");
  const onUrl = jest.fn();

  await links.subscribe(onUrl);
  Linking.addEventListener.mock.lastCall[1]({ url: "rondara://second" });

  expect(onUrl.mock.calls).toEqual([["rondara://first"], ["rondara://second"]]);
});

it("reports a network change as a boolean", () => {
  const onChange = jest.fn();
  network.subscribe(onChange);

  Network.addNetworkStateListener.mock.lastCall[0]({ type: "NONE", isConnected: false });

  expect(onChange).toHaveBeenCalledWith(false);
});

it("subscribes to app state changes", () => {
  const onChange = jest.fn();

  appState.subscribe(onChange);

  expect(AppState.addEventListener).toHaveBeenCalledWith("change", onChange);
});

it("skips device locales that the app cannot use", () => {
  Localization.getCalendars.mockReturnValue([{ timeZone: "America/Lima", firstWeekday: 2 }]);
  Localization.getLocales.mockReturnValue([
    { languageCode: "qu", regionCode: "419" },
    { languageCode: "es", regionCode: "PE" },
  ]);

  expect(localization.getSettings()).toEqual({
    language: "es",
    country: "PE",
    timeZone: "America/Lima",
    weekStartsOn: 1,
  });
});

it("registers the chat task at the shortest interval", () => {
  backgroundTask.register();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith("check-chat", {
    minimumInterval: 15,
  });
});

it("checks the chat when the system runs the task", async () => {
  defineBackgroundChatCheck(deviceAdapters);

  await TaskManager.defineTask.mock.lastCall[1]();

  expect(checkChatInBackground).toHaveBeenCalledWith(deviceAdapters);
});
