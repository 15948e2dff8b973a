import version1Entries from "../../test/fixtures/deviceStorage.v1.json";
import { createFakeDevice, createFakeStorage } from "../../test/support/native/fakeDevice";
import { openStore } from "../../test/support/native/testStore";
import { listIndexes } from "../Utils/collections";
import { selectIsChatMuted } from "./Selectors/chatSelectors";
import { selectOwnShares } from "./Selectors/contributionSelectors";
import { poolsReceived } from "./Slices/homeSlice";
import { feedReceived, muteReceived, poolOpened } from "./Slices/poolDetailsSlice";
import { actionQueued } from "./Slices/queueSlice";

const VERSION_1_USER_ID = JSON.parse(JSON.parse(version1Entries["persist:session"]).userId);

const createVersion1Device = () => ({
  ...createFakeDevice(),
  storage: createFakeStorage(Object.entries(version1Entries)),
});

async function reopenAfter(actions) {
  const device = createFakeDevice();
  const { store, persistor } = await openStore(device, "owner");
  actions.forEach(store.dispatch);
  await persistor.flush();
  return (await openStore(device, "owner")).store.getState();
}

afterEach(() => jest.useRealTimers());

it("opens a queued share that version 1 stored", async () => {
  const { store } = await openStore(createVersion1Device(), VERSION_1_USER_ID);

  expect(selectOwnShares(store.getState())[0]).toMatchObject({
    pool: { name: "Family Tanda" },
    contribution: { status: "sent", isQueued: true, note: "Left it with Ana" },
  });
});

it("keeps the stored queue when storage takes a minute to answer", async () => {
  jest.useFakeTimers();
  const device = createVersion1Device();
  const { getItem } = device.storage;
  device.storage.getItem = (key) =>
    new Promise((resolve) => setTimeout(() => resolve(getItem(key)), 60_000));

  const [{ store }] = await Promise.all([
    openStore(device, VERSION_1_USER_ID),
    jest.advanceTimersByTimeAsync(60_000),
  ]);

  expect(store.getState().queue.entries).toHaveLength(1);
});

it("reports a failed write", async () => {
  // redux-persist also logs the error.
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  const device = createFakeDevice();
  const { store, persistor } = await openStore(device, "owner");
  device.storage.setItem = () => Promise.reject(new Error("database or disk is full"));

  store.dispatch(actionQueued({ actorUserId: "owner" }));
  await persistor.flush();

  expect(store.getState().runtime.failures).toEqual([{ reason: "storageFailed" }]);
});

it("stores only the most recently opened pool details that fit the budget", async () => {
  const actions = listIndexes(10).flatMap((index) => [
    poolOpened({ poolId: `pool${index}`, openedAt: index }),
    feedReceived({ poolId: `pool${index}`, feedName: "messages", items: ["x".repeat(250_000)] }),
  ]);

  const { poolDetails } = await reopenAfter(actions);

  expect(Object.keys(poolDetails.byPoolId)).toEqual(["pool9", "pool8"]);
});

it("keeps the mute of a chat that has no recent chatPrefs", async () => {
  const state = await reopenAfter([muteReceived({ poolId: "pool", isMuted: true })]);

  expect(selectIsChatMuted(state, "pool")).toBe(true);
});

it("drops a closed pool before a running one when both exceed the budget", async () => {
  const padding = "x".repeat(200_000);
  const pools = [
    { id: "closed", listedUntil: 1, padding },
    { id: "running", listedUntil: 2, padding },
  ];

  const { home } = await reopenAfter([poolsReceived(pools)]);

  expect(Object.keys(home.pools)).toEqual(["running"]);
});
