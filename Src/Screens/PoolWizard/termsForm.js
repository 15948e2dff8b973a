// The wizard's values are a pool's terms with the amount as typed text.
import { formatAmountInput, parseAmount } from "@rondara/functions/domain/money";
import { poolTermsSchema } from "@rondara/functions/domain/schemas";
import { assertPaperRounds, assertStartDate } from "@rondara/functions/domain/terms";

import { collectFieldErrors } from "../../Hooks/useForm";
import { getRefusal } from "../../Utils/errors";

const schemaWithoutAmount = poolTermsSchema.omit(["amount"]);

export function convertTermsToValues({ amount, goal, ...terms }, locale) {
  const amountText = amount ? formatAmountInput(amount, { currency: terms.currency, locale }) : "";
  return { ...terms, goal: goal ?? "", amountText };
}

export function convertValuesToTerms({ amountText, ...values }, locale) {
  const amount = parseAmount(amountText, { currency: values.currency, locale });
  return poolTermsSchema.cast({ ...values, amount });
}

function checkField(field, assertValid) {
  try {
    assertValid();
    return {};
  } catch (error) {
    return { [field]: getRefusal(error) };
  }
}

export function validateValues(values, { locale, today }) {
  return {
    ...checkField("amountText", () =>
      parseAmount(values.amountText, { currency: values.currency, locale }),
    ),
    ...checkField("startDate", () => assertStartDate(values, today)),
    ...checkField("paperRoundCount", () => assertPaperRounds(values, values.seats, today)),
    ...collectFieldErrors(schemaWithoutAmount, values),
  };
}
