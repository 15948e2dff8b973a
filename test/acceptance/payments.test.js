import { screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";

import { backdatePool } from "../../dev/backend/backdating";
import { callFunction } from "../../dev/backend/callables";
import {
  applyAction,
  disputeShare,
  getShare,
  readContribution,
  sendAllShares,
  sendShare,
  settleRound,
} from "../../dev/backend/contributions";
import { createActivePool } from "../../dev/backend/pools";
import { renderHome, renderPool, spendTimeInBackground } from "../support/native/renderApp";
import {
  expectNoText,
  expectRowText,
  expectStoredFields,
  expectText,
} from "../support/native/screenAssertions";
import { pressButton, pressControl, recordOwnShare, typeText } from "../support/native/userActions";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

let pool;
let share;

const readShare = () => readContribution(share);

beforeEach(async () => {
  pool = await createActivePool();
  share = getShare(pool, { payerIndex: 1, roundIndex: 0 });
});

describe("the payer", () => {
  it("records a share with two taps from Home", async () => {
    await renderHome(share.payer);

    await recordOwnShare();

    await expectStoredFields(readShare, { status: "sent" });
  });

  it("records a method with a note", async () => {
    await renderPool(share.payer);
    await pressButton(/^I sent my share/);
    await pressControl("radio", "Cash");
    await typeText("Note", "Left it with Ana");

    await pressButton("I sent my share");

    await expectStoredFields(readShare, { method: "cash", note: "Left it with Ana" });
  });

  it("finds the last method selected for the next share", async () => {
    await backdatePool(pool.poolId, 8);
    await renderHome(pool.members[2]);
    await pressButton("I sent my share");
    await pressControl("radio", "Pix");
    await pressButton("I sent my share");

    await pressButton("I sent my share");

    expect(screen.getByRole("radio", { name: "Pix" })).toBeChecked();
  });

  it("reaches an overdue share from its task on Home", async () => {
    await backdatePool(pool.poolId, 9);
    await renderHome(share.payer);

    await pressButton("Your $100 to Maya is overdue");

    await expectRowText("Overdue", /\$100 · 2 days late/);
  });

  it("clears the dispute task by sending again", async () => {
    await sendShare(share);
    await disputeShare(share);
    await renderHome(share.payer);
    await expectText("Maya has not received your $100");

    await recordOwnShare();

    await expectNoText("Maya has not received your $100");
  });

  it("undoes a send", async () => {
    await sendShare(share);
    await renderPool(share.payer);

    await pressButton("Undo");

    await expectStoredFields(readShare, { status: "pending", version: 2 });
  });

  it("loses Undo after ten minutes", async () => {
    await sendShare(share);
    const device = await renderPool(share.payer);
    await expectText("Undo");

    await spendTimeInBackground(device, 601_000);

    await expectNoText("Undo");
  });
});

describe("the recipient's payment details", () => {
  let device;

  beforeEach(async () => {
    await callFunction(share.recipient, "savePaymentMethods", {
      paymentMethods: [{ type: "paypal", details: "mayat" }],
    });
    device = await renderHome(share.payer);
    await pressButton("I sent my share");
  });

  it("can be copied", async () => {
    await pressButton("Copy");

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith("mayat");
  });

  it("open the payment app with the amount", async () => {
    await pressButton("Open PayPal");

    expect(device.links.openUrl).toHaveBeenCalledWith("https://paypal.me/mayat/100USD");
  });

  it("carry a warning after a recent change", async () => {
    await expectText(/^These details changed in the last week/);
  });
});

describe("the recipient", () => {
  it("confirms every sent share from the task on Home", async () => {
    await sendAllShares(pool, 0);
    await renderHome(share.recipient);
    await pressButton("2 shares to confirm");

    await pressButton("Confirm all 2 · $200");

    await expectText("Round settled!");
  });

  it("marks a share as not received", async () => {
    await sendShare(share);
    await renderPool(share.recipient);
    await pressButton("Not received");

    await pressButton("Mark as not received");

    await expectStoredFields(readShare, { status: "disputed" });
  });

  it("is asked before the confirmation that completes the pool", async () => {
    await settleRound(pool, 0);
    await settleRound(pool, 1);
    await sendAllShares(pool, 2);
    await renderPool(pool.members[2]);
    await pressButton(/^Confirm all/);

    await pressButton("Confirm and complete");

    await expectText("Circle complete");
  });
});

it("lists every change in the receipt's history", async () => {
  await sendShare(share);
  await disputeShare(share);
  await applyAction(share.recipient, "undo", share);
  await renderPool(pool.members[2]);

  await pressButton("Sent");

  await expectText("Amara Okafor marked it as sent");
  await expectText("Maya Torres marked it as not received");
  await expectText("Maya Torres undid their last change");
});
