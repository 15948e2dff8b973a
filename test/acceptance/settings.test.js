import { act, screen } from "@testing-library/react-native";
import { callFunction } from "../../dev/backend/callables";

import { createCompletedPool } from "../../dev/backend/contributions";
import { mergeDocuments, readDocument } from "../../dev/backend/database";
import { createActivePool, readMembership } from "../../dev/backend/pools";
import { createFakeDevice } from "../support/native/fakeDevice";
import { launchApp, renderPool, renderSettings } from "../support/native/renderApp";
import { expectStoredFields, expectText } from "../support/native/screenAssertions";
import {
  choosePickerValue,
  pressButton,
  pressControl,
  typeText,
} from "../support/native/userActions";

describe("on Welcome", () => {
  it("defaults to the device's language", async () => {
    await launchApp(createFakeDevice({ language: "pt" }));

    await expectText("Receber um código");
  });

  it("changes to right-to-left Arabic without a restart", async () => {
    await launchApp(createFakeDevice());
    await pressButton("Language, English");

    await pressControl("radio", "العربية");

    expect(screen.getByText("أرسل لي رمزًا")).toHaveStyle({
      fontFamily: "Cairo_700Bold",
      writingDirection: "rtl",
    });
  });
});

describe("in Settings", () => {
  let pool;

  const readUser = () => readDocument(`users/${pool.captain.id}`);
  const readOwnMembership = () => readMembership(pool.poolId, pool.captain);

  beforeEach(async () => {
    pool = await createActivePool();
    await mergeDocuments("users", [{ id: pool.captain.id, blockedUserIds: [pool.members[1].id] }]);
    await renderSettings(pool.captain);
  });

  it("stores the language for emails", async () => {
    await pressButton("Language");

    await pressControl("radio", "Français");

    await expectStoredFields(readUser, { locale: "fr" });
  });

  it("turns emails off", async () => {
    await pressControl("switch", "Emails");

    await expectStoredFields(readUser, { emailEnabled: false });
  });

  it("passes a new name to the user's pools", async () => {
    await pressButton("Name and country");
    await typeText("Your name", "Maya Reyes");

    await pressButton("Save");

    await expectText("Maya Reyes");
    await expectStoredFields(readOwnMembership, { displayName: "Maya Reyes" });
  });

  it("passes a new payment method to the user's pools", async () => {
    await pressButton("How to pay me");
    await pressButton("Add a payment method");
    await pressControl("radio", "M-Pesa");
    await typeText("Phone number", "0712 345678");

    await pressButton("Save");

    await expectStoredFields(readOwnMembership, {
      paymentMethods: [{ type: "mpesa", details: "0712 345678" }],
    });
  });

  it("changes the country", async () => {
    await pressButton("Name and country");
    await choosePickerValue("Country", "MX");
    await pressButton("Save");

    await expectStoredFields(readUser, { country: "MX" });
  });

  describe("a saved payment method", () => {
    beforeEach(async () => {
      const paymentMethods = [{ type: "pix", details: "old-key" }];
      await act(() => callFunction(pool.captain, "savePaymentMethods", { paymentMethods }));
      await pressButton("How to pay me");
      await pressButton(/old-key/);
    });

    it("can be edited", async () => {
      await typeText("Pix key", "new-key");
      await pressButton("Save");

      await expectStoredFields(readOwnMembership, { paymentMethods: [{ details: "new-key" }] });
    });

    it("can be removed", async () => {
      await pressButton("Remove");

      await expectStoredFields(readOwnMembership, { paymentMethods: [] });
    });
  });

  it("unblocks a member", async () => {
    await pressButton("Blocked people");

    await pressButton("Unblock");

    await expectStoredFields(readUser, { blockedUserIds: [] });
  });

  it("refuses deletion with the list of active pools", async () => {
    await pressButton("Delete account");

    await expectText("Family Tanda");
    expect(screen.queryByText("Delete my account")).toBeNull();
  });
});

it("shows a deleted account as Former member in the log", async () => {
  const { captain, members } = await createCompletedPool();
  await renderSettings(members[1]);
  await pressButton("Delete account");
  await pressButton("Delete my account");
  await expectText("Your account has been deleted.");

  await renderPool(captain, "Log");

  await expectText("Maya Torres approved Former member.");
});
