import { formatCalendarDate } from "./dates.js";
import { getDefaultStartDate, getDueDate } from "./schedule.js";

it.each([
  ["weekly", "2027-03-07", ["2027-03-07", "2027-03-14", "2027-03-21"]],
  ["biweekly", "2027-12-20", ["2027-12-20", "2028-01-03", "2028-01-17"]],
  ["monthly", "2027-01-31", ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]],
  ["monthly", "2028-01-30", ["2028-01-30", "2028-02-29", "2028-03-30"]],
  ["semimonthly", "2028-01-15", ["2028-01-15", "2028-01-31", "2028-02-15", "2028-02-29"]],
  ["semimonthly", "2027-11-30", ["2027-11-30", "2027-12-15", "2027-12-31", "2028-01-15"]],
])("lists %s due dates from %s", (frequency, startDate, expected) => {
  const dueDates = expected.map((_, roundIndex) =>
    getDueDate({ startDate, frequency }, roundIndex),
  );

  expect(dueDates).toEqual(expected);
});

it("rejects an unknown frequency", () => {
  expect(() => getDueDate({ startDate: "2027-01-09", frequency: "daily" }, 0)).toThrow(
    expect.objectContaining({ reason: "invalidInput" }),
  );
});

it("defaults startDate to one period after today", () => {
  expect(getDefaultStartDate("weekly", "2027-01-09")).toBe("2027-01-16");
});

it("formats a due date as the same day in Los Angeles", () => {
  expect(formatCalendarDate("2027-08-01", "en-GB", { day: "numeric", month: "long" })).toBe(
    "1 August",
  );
});
