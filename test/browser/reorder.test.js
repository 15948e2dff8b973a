import { waitUntil } from "../../dev/backend/polling.js";
import { createDraftPool, listLogEntries, readPool } from "../../dev/backend/pools.js";
import { openPoolAs } from "./browserSession.js";

// The list learns of the drag from the handle's press, which the pointer must not outrun.
const PRESS_DELAY_MS = 300;

it("reorders the turns with a pointer drag", async () => {
  const {
    poolId,
    members: [maya, amara, luis],
  } = await createDraftPool();
  const app = await openPoolAs(maya);
  const { mouse } = app.page;
  const getHandle = ({ displayName }) =>
    app.getControl("button", "members.reorder", { name: displayName });
  const target = await getHandle(maya).boundingBox();

  await getHandle(luis).hover();
  await mouse.down();
  await app.page.waitForTimeout(PRESS_DELAY_MS);
  await mouse.move(target.x + target.width / 2, target.y, { steps: 30 });
  await mouse.up();

  await waitUntil(
    async () => (await listLogEntries(poolId, "reordered")).length,
    "a reordered entry",
  );
  expect((await readPool(poolId)).memberIds).toEqual([luis.id, maya.id, amara.id]);
});
