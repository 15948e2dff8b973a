import { backdatePool } from "../../dev/backend/backdating";
import { callFunction } from "../../dev/backend/callables";
import { getShare, sendShare, settleRound } from "../../dev/backend/contributions";
import { createActivePool, requestSwap } from "../../dev/backend/pools";
import { renderHome, renderPool } from "../support/native/renderApp";
import { expectText } from "../support/native/screenAssertions";
import { pressButton, pressTab } from "../support/native/userActions";

let pool;
let requester;
let target;
let swap;

beforeEach(async () => {
  pool = await createActivePool({ terms: { swapsRequireApproval: true } });
  [, requester, target] = pool.members;
  swap = await requestSwap(pool.poolId, requester, target, "My rent is due");
});

it("leads from the task on Home to the requester's message", async () => {
  await renderHome(target);

  await pressButton("Amara asks to swap turns");

  await expectText("“My rent is due”");
});

it("lists a declined request", async () => {
  await renderPool(target, "Members, Needs your answer");

  await pressButton("Decline");

  await expectText("Declined · Today");
});

it("lists a cancelled request", async () => {
  await renderPool(requester, "Members");

  await pressButton("Cancel my request");

  await expectText("Cancelled · Today");
});

it("lists a request as expired from the earlier due date", async () => {
  await backdatePool(pool.poolId, 15);

  await renderPool(requester, "Members");

  await expectText(/^Expired/);
});

it("waits for the Captain after the target accepts", async () => {
  await renderPool(target, "Members");

  await pressButton("Accept swap");

  await expectText("Waiting for the Captain to approve");
});

it("logs the Captain's approval", async () => {
  await callFunction(target, "acceptSwap", swap);
  await renderHome(pool.captain);
  await pressButton("A swap needs your approval");

  await pressButton("Approve");

  await pressTab("Log");
  await expectText("Maya Torres approved the swap between Amara Okafor and Luis Ortega.");
});

it("says why the server refused an acceptance", async () => {
  await settleRound(pool, 0);
  await sendShare(getShare(pool, { payerIndex: 0, roundIndex: 1 }));
  await renderPool(target, "Members");

  await pressButton("Accept swap");

  await expectText(/^A share has already been sent in one of these rounds/);
});
