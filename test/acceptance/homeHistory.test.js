import { DAY_MS } from "@rondara/functions/domain/durations";
import { waitFor } from "@testing-library/react-native";
import { backdatePool } from "../../dev/backend/backdating";
import { getShare, sendShare } from "../../dev/backend/contributions";
import { mergeDocuments } from "../../dev/backend/database";
import { cancelPool, createActivePool } from "../../dev/backend/pools";
import { renderHome } from "../support/native/renderApp";
import { expectNoText, expectText } from "../support/native/screenAssertions";
import { pressButton } from "../support/native/userActions";

const AGE_DAYS = 100;

let oldPoolId;
let device;

/** Creates a pool with an unconfirmed share to the Captain, whose chat the Captain has read. */
async function createPoolWithActivity(options, lastReadAt) {
  const pool = await createActivePool(options);
  const { poolId, captain } = pool;
  await sendShare(getShare(pool, { payerIndex: 1, roundIndex: 0 }));
  await mergeDocuments("chatPrefs", [
    { id: `${poolId}_${captain.id}`, poolId, userId: captain.id, lastReadAt },
  ]);
  return pool;
}

beforeEach(async () => {
  const createdAt = Date.now() - AGE_DAYS * DAY_MS;
  const oldPool = await createPoolWithActivity({ terms: { name: "Old pool" } }, createdAt);
  const { captain, members } = oldPool;
  oldPoolId = oldPool.poolId;
  await cancelPool(oldPool);
  await backdatePool(oldPoolId, AGE_DAYS);
  await mergeDocuments("users", [{ id: captain.id, createdAt }]);
  await createPoolWithActivity({ members }, Date.now());
  device = await renderHome(captain);
});

it("reads no document of a pool that closed 100 days ago", async () => {
  await expectText("1 share to confirm");
  await waitFor(() => expect(device.storage.entries.get("persist:chat")).toContain("lastReadAt"));

  expect([...device.storage.entries.values()].join()).not.toContain(oldPoolId);
});

it("lists that pool on request", async () => {
  await expectNoText("Old pool");

  await pressButton("Show older pools");

  await expectText("Old pool");
});
