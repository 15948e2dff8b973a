// The app's store and queue processor against the real callable, over a faulty transport.
import { randomUUID } from "node:crypto";

import * as fc from "fast-check";

import { callFunction } from "../../dev/backend/callables";
import { listDocuments } from "../../dev/backend/database";
import { createActivePool, createTestUsers } from "../../dev/backend/pools";
import { startQueueProcessor } from "../../Src/Store/queueProcessor";
import { actionQueued } from "../../Src/Store/Slices/queueSlice";
import { networkChanged } from "../../Src/Store/Slices/runtimeSlice";
import { createFakeDevice, createFakeStorage } from "../support/native/fakeDevice";
import { openStore } from "../support/native/testStore";

const POOL_COUNT = 20;
const ACTION_COUNT = 1000;
const TIMEOUT_MS = 900_000;

const FAULTS = [
  ...Array(12).fill("none"),
  "droppedRequest",
  "droppedResponse",
  "restartBeforeRequest",
  "restartBeforeResponse",
];

/** Alternates send and undo on one contribution per pool, so each action depends on an earlier one. */
function buildEntries(poolIds, payer, recipient) {
  return Array.from({ length: ACTION_COUNT }, (_, index) => {
    const expectedVersion = Math.floor(index / POOL_COUNT);
    return {
      clientActionId: randomUUID(),
      actorUserId: payer.id,
      action: expectedVersion % 2 === 0 ? "send" : "undo",
      poolId: poolIds[index % POOL_COUNT],
      recipientUserId: recipient.id,
      targets: [{ payerUserId: payer.id, expectedVersion }],
    };
  });
}

/** Runs one app process. Resolves with a copy of its storage at a restart, or null once drained. */
async function runAppProcess(storage, payer, faults) {
  const { store, persistor } = await openStore({ ...createFakeDevice(), storage }, payer.id);

  return new Promise((resolve) => {
    async function sendEntry(entry) {
      const fault = faults.pop();
      const result = fault.endsWith("Request")
        ? null
        : await callFunction(payer, "applyContributionAction", entry);
      if (fault === "none") return result;

      if (fault.startsWith("restart")) {
        stopProcessor();
        resolve(createFakeStorage(storage.entries));
      }
      // A reconnect ends the backoff, which would otherwise make this test take hours.
      setTimeout(() =>
        [false, true].forEach((isOnline) => store.dispatch(networkChanged(isOnline))),
      );
      throw new Error(fault);
    }

    const stopProcessor = startQueueProcessor({ store, flushStorage: persistor.flush, sendEntry });
    store.subscribe(() => store.getState().queue.entries.length === 0 && resolve(null));
  });
}

it(
  `applies each of ${ACTION_COUNT} queued actions exactly once`,
  async () => {
    const members = await createTestUsers(3);
    const [recipient, payer] = members;
    const poolIds = [];
    while (poolIds.length < POOL_COUNT) poolIds.push((await createActivePool({ members })).poolId);
    const entries = buildEntries(poolIds, payer, recipient);
    const faults = fc.sample(fc.constantFrom(...FAULTS), {
      seed: 1,
      numRuns: 2 * ACTION_COUNT,
      unbiased: true,
    });
    const device = createFakeDevice();
    const { store, persistor } = await openStore(device, payer.id);
    entries.forEach((entry) => store.dispatch(actionQueued(entry)));
    await persistor.flush();

    let { storage } = device;
    while (storage) storage = await runAppProcess(storage, payer, faults);

    const contributions = await listDocuments("contributions", { payerUserId: payer.id });
    const listActionIds = (actions) => actions.map(({ clientActionId }) => clientActionId).sort();
    expect(listActionIds(contributions.flatMap(({ history }) => history))).toEqual(
      listActionIds(entries),
    );
  },
  TIMEOUT_MS,
);
