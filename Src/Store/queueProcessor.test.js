import { createFakeDevice } from "../../test/support/native/fakeDevice";
import { openStore } from "../../test/support/native/testStore";
import { startQueueProcessor } from "./queueProcessor";
import { actionQueued } from "./Slices/queueSlice";
import { networkChanged } from "./Slices/runtimeSlice";
import { applyAuthState } from "./thunks";

const buildRefusal = (reason) => ({ details: { reason } });

let device;
let store;
let sendEntry;
let stopProcessor;

async function queueEntries(...clientActionIds) {
  clientActionIds.forEach((clientActionId) =>
    store.dispatch(actionQueued({ clientActionId, actorUserId: "owner" })),
  );
  await jest.advanceTimersByTimeAsync(0);
}

const listSentIds = () => sendEntry.mock.calls.map(([entry]) => entry.clientActionId);

beforeEach(async () => {
  jest.useFakeTimers();
  device = createFakeDevice();
  sendEntry = jest.fn(async () => ({ contributions: [], refusals: [] }));
  const opened = await openStore(device, "owner");
  store = opened.store;
  stopProcessor = startQueueProcessor({ store, flushStorage: opened.persistor.flush, sendEntry });
});

afterEach(() => {
  stopProcessor();
  jest.useRealTimers();
});

it("stores an entry before it sends it", async () => {
  let storedAtSend;
  sendEntry.mockImplementationOnce(async () => {
    storedAtSend = device.storage.entries.get("persist:queue");
    throw new Error("offline");
  });

  await queueEntries("first");

  expect(storedAtSend).toContain("first");
});

it("holds later entries while the first one fails", async () => {
  sendEntry.mockRejectedValue(new Error("offline"));
  await queueEntries("first", "second");

  await jest.advanceTimersByTimeAsync(1000 + 2000);

  expect(listSentIds()).toEqual(["first", "first", "first"]);
});

it("keeps retrying every 30 seconds after an hour", async () => {
  sendEntry.mockRejectedValue(new Error("offline"));
  await queueEntries("first");
  await jest.advanceTimersByTimeAsync(3_600_000);
  sendEntry.mockClear();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(listSentIds()).toEqual(["first", "first"]);
});

it("retries at once when the device reconnects", async () => {
  sendEntry.mockRejectedValueOnce(new Error("offline"));
  await queueEntries("first");

  store.dispatch(networkChanged(false));
  store.dispatch(networkChanged(true));
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().queue.entries).toEqual([]);
});

it("continues after a refused entry", async () => {
  sendEntry.mockRejectedValueOnce(buildRefusal("poolCancelled"));

  await queueEntries("first", "second");

  expect(listSentIds()).toEqual(["first", "second"]);
});

it("keeps an entry that was sent without a token", async () => {
  sendEntry.mockRejectedValue(buildRefusal("signedOut"));

  await queueEntries("first");

  expect(store.getState().queue.entries).toHaveLength(1);
});

it.each([
  ["owner", ["first"]],
  ["other", []],
])(
  "sends as the next user %s the entries %j of an expired session",
  async (userId, expectedIds) => {
    store.dispatch(networkChanged(false));
    await queueEntries("first");
    store.dispatch(applyAuthState(null));

    store.dispatch(applyAuthState(userId));
    store.dispatch(networkChanged(true));
    await jest.advanceTimersByTimeAsync(0);

    expect(listSentIds()).toEqual(expectedIds);
  },
);
