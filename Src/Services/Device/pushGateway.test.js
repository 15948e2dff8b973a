import * as Notifications from "expo-notifications";

import { pushGateway } from "./pushGateway";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PAYLOAD = {
  id: "reminder",
  channelId: "reminders",
  title: "Title",
  body: "Body",
  data: { poolId: "pool" },
};
const channels = { reminders: "Payment reminders" };

it("creates the Android channel before it prompts", async () => {
  await pushGateway.register({ channels, shouldPrompt: true });

  const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(promptOrder);
});

it("shows notifications in the foreground", async () => {
  await pushGateway.register({ channels, shouldPrompt: true });

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it.each([
  [{ granted: true }, "granted"],
  [{ granted: false, status: "denied", canAskAgain: true }, "undetermined"],
  [{ granted: false, status: "denied", canAskAgain: false }, "denied"],
])("reads the permission %j as %s", async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(permission);

  expect(await pushGateway.register({ channels, shouldPrompt: false })).toBe(expected);
});

it.each([
  [new Date(5000), { type: "date", date: new Date(5000), channelId: "reminders" }],
  [null, { channelId: "reminders" }],
])("schedules for localTime %j", (localTime, trigger) => {
  pushGateway.schedule(localTime, PAYLOAD);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "reminder",
    content: { title: "Title", body: "Body", data: { poolId: "pool" }, sound: true },
    trigger,
  });
});

it("lists scheduled notifications by identifier", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: "reminder", content: PAYLOAD },
  ]);

  expect(await pushGateway.listScheduled()).toEqual([
    { id: "reminder", title: "Title", body: "Body" },
  ]);
});

it("cancels by identifier", () => {
  pushGateway.cancel("reminder");

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("reminder");
});

it("reports the tap that started the app", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: PAYLOAD } },
  });
  const onTap = jest.fn();

  pushGateway.onMessage(onTap);

  expect(onTap).toHaveBeenCalledWith({ poolId: "pool" });
});
