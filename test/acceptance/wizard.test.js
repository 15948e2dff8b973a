import { screen, waitFor } from "@testing-library/react-native";

import { listDocuments } from "../../dev/backend/database";
import { getDateFromToday } from "../../dev/backend/pools";
import { createTestUser } from "../../dev/backend/users";
import { interceptFetch, restoreFetch } from "../support/native/network";
import { renderHome, setConnected } from "../support/native/renderApp";
import { expectStoredFields, expectText } from "../support/native/screenAssertions";
import {
  acceptDisclaimer,
  chooseDate,
  choosePickerValue,
  pressButton,
  pressControl,
  typeText,
} from "../support/native/userActions";

let user;
let device;

const listOwnPools = () => listDocuments("pools", { captainId: user.id });

async function completeNameStep() {
  await typeText("Pool name", "New laptop");
  await pressButton("Continue");
}

async function completeAmountStep() {
  await typeText("Amount per person", "100");
  await pressButton("Continue");
}

async function openReview() {
  await completeNameStep();
  await completeAmountStep();
  await pressButton("Continue");
}

async function submitReview() {
  await acceptDisclaimer();
  await pressButton("Create pool");
}

beforeEach(async () => {
  user = await createTestUser("Maya Torres");
  device = await renderHome(user);
  await pressButton("Start a pool");
});

it("refuses a name of spaces only", async () => {
  await typeText("Pool name", "   ");

  await pressButton("Continue");

  await expectText("Enter a name.");
});

it("shows a decimal comma back as the amount that it read", async () => {
  await completeNameStep();

  await typeText("Amount per person", "45,67");

  await expectText("Each person pays $45.67 weekly.");
});

it("names the limit for an amount above it", async () => {
  await completeNameStep();
  await typeText("Amount per person", "1.000.001");

  await pressButton("Continue");

  await expectText("The amount can be at most 1,000,000.");
});

it("requires the disclaimer", async () => {
  await openReview();

  expect(screen.getByRole("button", { name: "Create pool" })).toBeDisabled();
});

it("keeps the entered terms while Create is disabled offline", async () => {
  await openReview();
  await acceptDisclaimer();

  await setConnected(device, false);

  await expectText("This needs a connection.");
  await expectText("New laptop");
});

describe("after the response to Create is lost", () => {
  beforeEach(async () => {
    await openReview();
    interceptFetch(/createPool/, (sendRequest) =>
      sendRequest().then(() => Promise.reject(new Error("lost"))),
    );
    await submitReview();
    await expectText(/^We could not complete that/);
    restoreFetch();
  });

  it("creates one pool on a retry", async () => {
    await pressButton("Create pool");

    await expectText("Turn order");
    expect(await listOwnPools()).toHaveLength(1);
  });

  it("saves terms that changed before the retry", async () => {
    await pressButton("Back");
    await pressButton("Increase: Seats");
    await pressButton("Continue");
    await pressButton("Create pool");

    await expectStoredFields(listOwnPools, [{ seats: 6 }]);
  });
});

it("asks before discarding typed text", async () => {
  await typeText("Pool name", "New laptop");

  await pressButton("Back");

  await expectText("Discard your changes?");
});

it("moves the start of a semimonthly pool to a payday", async () => {
  const year = new Date().getFullYear() + 1;
  await completeNameStep();
  await choosePickerValue("How often", "semimonthly");
  await completeAmountStep();

  await chooseDate("First due date", `${year}-04-20`);
  await pressButton("Continue");
  await submitReview();

  await expectStoredFields(listOwnPools, [
    { frequency: "semimonthly", startDate: `${year}-04-30` },
  ]);
});

it("imports a running circle with its real start date", async () => {
  const startDate = getDateFromToday(-10);
  await completeNameStep();
  await completeAmountStep();
  await pressButton("More options");
  await pressControl("switch", "This circle is already running");
  await pressButton("Increase: Rounds already finished");
  await chooseDate("First due date", startDate);

  await pressButton("Continue");
  await submitReview();

  await expectStoredFields(listOwnPools, [{ paperRoundCount: 2, startDate }]);
});

it("fills step 1 from an idea", async () => {
  await pressButton("Pick from ideas or the calendar");

  await pressButton("Use this: A trip");

  await waitFor(() => expect(screen.getByLabelText("Goal")).toHaveDisplayValue(/^A trip, by /));
});
