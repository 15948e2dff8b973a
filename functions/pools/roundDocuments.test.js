import { isRoundOverdue } from "../domain/rounds.js";
import { buildRounds } from "./roundDocuments.js";

const STARTED_AT = Date.parse("2027-07-01T00:00Z");
const POOL = {
  startDate: "2027-07-03",
  frequency: "weekly",
  timeZone: "America/Los_Angeles",
  memberIds: ["a", "b", "c"],
  paperRoundCount: 0,
};

it.each([
  ["2027-07-04T00:31Z", false],
  ["2027-07-04T06:59Z", false],
  ["2027-07-04T07:00Z", true],
])("reports a round due 2027-07-03 in Los Angeles at %s as overdue=%s", (now, expected) => {
  const [round] = buildRounds(POOL, STARTED_AT);

  expect(isRoundOverdue(round, Date.parse(now))).toBe(expected);
});

it("opens the first round at the start", () => {
  expect(buildRounds(POOL, STARTED_AT)[0].opensAt).toBe(STARTED_AT);
});

it("opens a later round on the previous due date in the pool's time zone", () => {
  expect(buildRounds(POOL, STARTED_AT)[1].opensAt).toBe(Date.parse("2027-07-03T07:00Z"));
});
