import { backdatePool } from "../../dev/backend/backdating.js";
import { callFunction } from "../../dev/backend/callables.js";
import {
  applyAction,
  buildActionInput,
  buildConfirmAllInput,
  confirmShare,
  createCompletedPool,
  disputeShare,
  getShare,
  readContribution,
  sendAllShares,
  sendShare,
  settleRound,
} from "../../dev/backend/contributions.js";
import { readDocument } from "../../dev/backend/database.js";
import { cancelPool, createActivePool, readMembership, readPool } from "../../dev/backend/pools.js";
import { getOutcome } from "../support/refusals.js";

const submitAction = (user, input) => callFunction(user, "applyContributionAction", input);

let pool;
let share;

beforeEach(async () => {
  pool = await createActivePool();
  share = getShare(pool, { payerIndex: 1, roundIndex: 0 });
});

describe("send", () => {
  it("records the method with the note", async () => {
    await sendShare(share, { method: "cash", note: " Left it with Ana " });

    expect(await readContribution(share)).toMatchObject({
      status: "sent",
      method: "cash",
      note: "Left it with Ana",
    });
  });

  it("copies the status to the payer's membership", async () => {
    await sendShare(share);

    const { contributionStates } = await readMembership(pool.poolId, share.payer);
    expect(contributionStates).toEqual({ [share.recipient.id]: { status: "sent", version: 1 } });
  });

  it("refuses a caller who is not payerUserId", async () => {
    expect(await getOutcome(applyAction(pool.captain, "send", share))).toBe("notPayer");
  });

  it("refuses the recipient of the round as a payer", async () => {
    const input = buildActionInput("send", [
      { ...(await readContribution(share)), payerUserId: share.recipient.id },
    ]);

    expect(await getOutcome(submitAction(share.recipient, input))).toBe("contributionNotFound");
  });

  it("refuses an upcoming round that is not current", async () => {
    expect(await getOutcome(sendShare(getShare(pool, { payerIndex: 0, roundIndex: 1 })))).toBe(
      "roundNotOpen",
    );
  });

  it("accepts the next round from the previous due date", async () => {
    await backdatePool(pool.poolId, 8);

    expect(await getOutcome(sendShare(getShare(pool, { payerIndex: 0, roundIndex: 1 })))).toBe(
      "accepted",
    );
  });

  it("returns a disputed contribution to sent", async () => {
    await sendShare(share);
    await disputeShare(share);

    await sendShare(share);

    expect(await readContribution(share)).toMatchObject({ status: "sent", version: 3 });
  });

  it("keeps a dispute when the first call is replayed", async () => {
    const input = buildActionInput("send", [await readContribution(share)]);
    await submitAction(share.payer, input);
    await disputeShare(share);

    await submitAction(share.payer, input);

    expect(await readContribution(share)).toMatchObject({ status: "disputed", version: 2 });
  });

  it("refuses a stale expectedVersion", async () => {
    const staleInput = buildActionInput("send", [await readContribution(share)]);
    await sendShare(share);
    await disputeShare(share);

    expect(await getOutcome(submitAction(share.payer, staleInput))).toBe("contributionChanged");
  });

  it("refuses a cancelled pool", async () => {
    await cancelPool(pool);

    expect(await getOutcome(sendShare(share))).toBe("poolCancelled");
  });
});

describe("confirm", () => {
  it("refuses a caller who is not recipientUserId", async () => {
    await sendShare(share);

    expect(await getOutcome(applyAction(pool.members[2], "confirm", share))).toBe("notRecipient");
  });

  it("leaves the round open while a share is unconfirmed", async () => {
    await sendAllShares(pool, 0);

    await confirmShare(share);

    expect(await readDocument(`rounds/${pool.poolId}_0`)).toMatchObject({
      status: "open",
      confirmedCount: 1,
    });
  });

  it("settles the round when one call confirms every share", async () => {
    await settleRound(pool, 0);

    expect(await readDocument(`rounds/${pool.poolId}_0`)).toMatchObject({ status: "settled" });
  });

  it("skips only the stale target of a call with several", async () => {
    await sendAllShares(pool, 0);
    const input = await buildConfirmAllInput(pool.poolId, share.recipient);
    await applyAction(share.payer, "undo", share);

    expect(await submitAction(share.recipient, input)).toMatchObject({
      contributions: [{ payerUserId: pool.members[2].id, status: "confirmed" }],
      refusals: [{ payerUserId: share.payer.id, reason: "contributionChanged" }],
    });
  });

  it("completes the pool when the last round settles", async () => {
    const { poolId } = await createCompletedPool();

    expect(await readPool(poolId)).toMatchObject({ status: "completed" });
  });

  it("keeps the pool active when the last round settles before an earlier one", async () => {
    await backdatePool(pool.poolId, 30);

    await settleRound(pool, 2);

    expect(await readPool(pool.poolId)).toMatchObject({ status: "active" });
  });

  it("accepts a retry of the call that completed the pool", async () => {
    await settleRound(pool, 0);
    await settleRound(pool, 1);
    await sendAllShares(pool, 2);
    const input = await buildConfirmAllInput(pool.poolId, pool.members[2]);
    await submitAction(pool.members[2], input);

    expect(await getOutcome(submitAction(pool.members[2], input))).toBe("accepted");
  });
});

describe("undo", () => {
  it("reopens a round that the confirmation settled", async () => {
    await settleRound(pool, 0);

    await applyAction(share.recipient, "undo", share);

    expect((await readPool(pool.poolId)).rounds[0].settledAt).toBeNull();
  });

  it("refuses a change made by someone else", async () => {
    await sendShare(share);

    expect(await getOutcome(applyAction(share.recipient, "undo", share))).toBe("undoNotAllowed");
  });

  it("refuses a change older than ten minutes", async () => {
    await sendShare(share);
    await backdatePool(pool.poolId, 1);

    expect(await getOutcome(applyAction(share.payer, "undo", share))).toBe("undoExpired");
  });

  it("refuses a completed pool", async () => {
    const lastShare = getShare(await createCompletedPool(), { payerIndex: 0, roundIndex: 2 });

    expect(await getOutcome(applyAction(lastShare.recipient, "undo", lastShare))).toBe(
      "poolCompleted",
    );
  });
});
