import { CURRENCIES } from "@rondara/functions/domain/currencies";
import { addCalendarDays } from "@rondara/functions/domain/dates";
import { getDueDate } from "@rondara/functions/domain/schedule";
import { assertTerms } from "@rondara/functions/domain/terms";
import * as fc from "fast-check";

import { planTermsForGoal } from "./planning";

const today = "2027-01-24";

function checkPlans(assertPlan) {
  const property = fc.property(
    fc.integer({ min: 14, max: 1800 }),
    fc.constantFrom(...CURRENCIES),
    (dayCount, currency) => {
      const date = addCalendarDays(today, dayCount);
      assertPlan(planTermsForGoal({ date, dollarAmount: 3000 }, { today, currency }), date);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
}

it("plans the last round on or before the goal's date", () => {
  checkPlans((terms, date) => expect(getDueDate(terms, terms.seats - 1) <= date).toBe(true));
});

it("plans terms that the server accepts in any currency", () => {
  checkPlans((terms) =>
    expect(() => assertTerms({ ...terms, paperRoundCount: 0 }, today)).not.toThrow(),
  );
});

it("has no plan for a date 13 days away", () => {
  expect(
    planTermsForGoal({ date: "2027-02-06", dollarAmount: 600 }, { today, currency: "USD" }),
  ).toBeNull();
});
