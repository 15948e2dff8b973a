import { createTestUser } from "../../dev/backend/users";
import { renderHome } from "../support/native/renderApp";
import { expectText } from "../support/native/screenAssertions";
import { pressButton, pressTab } from "../support/native/userActions";

async function renderIdeas({ today = "2027-01-09", country = "US" } = {}) {
  const clockOffsetMs = new Date(`${today}T12:00`) - Date.now();
  await renderHome(await createTestUser("Maya Torres", { country }), { clockOffsetMs });
  await pressTab("Ideas");
}

it("fills the wizard so that the last round is due by the event", async () => {
  await renderIdeas();
  await pressButton("Next month");
  await pressButton("Next month");

  await pressButton("Use this: Easter");
  for (let stepCount = 0; stepCount < 3; stepCount += 1) await pressButton("Continue");

  await expectText("Easter, by March 28, 2027");
  await expectText("$100 every two weeks");
  await expectText("Jan 16 – Mar 27");
});

it("says when an event is too near", async () => {
  await renderIdeas();

  await pressButton("Use this: Martin Luther King Jr. Day");

  await expectText(/^That date is too near/);
});

it("suggests amounts in the currency of the user's country", async () => {
  await renderIdeas({ country: "NG" });

  await expectText("₦600,000 by 9 Jul");
});

it("says when the country has no holiday data", async () => {
  await renderIdeas({ country: "JO" });

  await expectText(/^We have no public holidays for Jordan/);
});

it("says when the month is past the end of the data", async () => {
  await renderIdeas({ today: "2031-12-09" });

  await pressButton("Next month");

  await expectText(/^Our calendar does not reach this month/);
});
