import { assertTerms } from "./terms.js";

const TODAY = "2027-01-09";
const TERMS = {
  amount: 10000,
  currency: "USD",
  frequency: "weekly",
  startDate: TODAY,
  seats: 5,
  paperRoundCount: 0,
};

it.each([
  { startDate: TODAY },
  { frequency: "semimonthly", startDate: "2027-01-31" },
  { startDate: "2027-01-02", paperRoundCount: 2 },
])("accepts %j", (overrides) => {
  expect(() => assertTerms({ ...TERMS, ...overrides }, TODAY)).not.toThrow();
});

it.each([
  [{ amount: 99 }, "amountTooSmall"],
  [{ amount: 100000001 }, "amountTooLarge"],
  [{ startDate: "2027-01-08" }, "startDatePassed"],
  [{ startDate: "2032-01-10" }, "startDateTooFar"],
  [{ frequency: "semimonthly", startDate: "2027-01-20" }, "startDateNotPayday"],
  [{ startDate: "2027-01-03", paperRoundCount: 2 }, "paperRoundsNotDue"],
  [{ startDate: "2026-01-03", paperRoundCount: 5 }, "paperRoundsTooMany"],
])("rejects %j with %s", (overrides, reason) => {
  expect(() => assertTerms({ ...TERMS, ...overrides }, TODAY)).toThrow(
    expect.objectContaining({ reason }),
  );
});
