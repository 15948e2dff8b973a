// Input rules, declared once for the forms and the callables. Each message is a REASON value.
import { boolean, number, object, string, ValidationError } from "yup";

import { FREQUENCY, PAYMENT_METHOD_TYPES } from "./constants.js";
import { CURRENCIES } from "./currencies.js";
import { isCalendarDate } from "./dates.js";
import { DomainError, REASON } from "./errors.js";
import {
  MAX_EMAIL_LENGTH,
  MAX_GOAL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PAYMENT_DETAILS_LENGTH,
  MAX_SEATS,
  MIN_SEATS,
} from "./limits.js";
import { normalizeLine, normalizeToken } from "./text.js";

export const MIN_BIRTH_DATE = "1900-01-01";

/** Applies `normalize` to strings and rejects other types, which yup would otherwise coerce. */
function createTextSchema(normalize) {
  return string().transform((_, original) =>
    typeof original === "string" ? normalize(original) : original,
  );
}

function createOptionalLineSchema(maxLength) {
  return createTextSchema((text) => normalizeLine(text) || null)
    .max(maxLength, REASON.TEXT_TOO_LONG)
    .nullable()
    .default(null);
}

function createDateSchema(reason) {
  return string().strict().required(reason).test("calendarDate", reason, isCalendarDate);
}

export const emailSchema = createTextSchema((text) => normalizeToken(text).toLowerCase())
  .required(REASON.EMAIL_INVALID)
  .max(MAX_EMAIL_LENGTH, REASON.EMAIL_INVALID)
  .email(REASON.EMAIL_INVALID)
  .matches(/\.[^.@]{2,}$/, REASON.EMAIL_INVALID);

export const nameSchema = createTextSchema(normalizeLine)
  .required(REASON.NAME_REQUIRED)
  .max(MAX_NAME_LENGTH, REASON.TEXT_TOO_LONG);

export const noteSchema = createOptionalLineSchema(MAX_NOTE_LENGTH);

export const startDateSchema = createDateSchema(REASON.START_DATE_INVALID);

export const profileSchema = object({
  displayName: nameSchema,
  country: string()
    .strict()
    .required(REASON.COUNTRY_REQUIRED)
    .matches(/^[A-Z]{2}$/, REASON.COUNTRY_REQUIRED),
});

export const newProfileSchema = profileSchema.shape({
  birthDate: createDateSchema(REASON.BIRTH_DATE_INVALID).test(
    "minBirthDate",
    REASON.BIRTH_DATE_INVALID,
    (birthDate) => birthDate >= MIN_BIRTH_DATE,
  ),
});

export const poolTermsSchema = object({
  name: nameSchema,
  goal: createOptionalLineSchema(MAX_GOAL_LENGTH),
  currency: string().strict().required().oneOf(CURRENCIES, REASON.CURRENCY_INVALID),
  amount: number().strict().required().integer(),
  frequency: string().strict().required().oneOf(Object.values(FREQUENCY)),
  startDate: startDateSchema,
  seats: number()
    .strict()
    .required()
    .integer()
    .min(MIN_SEATS, REASON.SEATS_OUT_OF_RANGE)
    .max(MAX_SEATS, REASON.SEATS_OUT_OF_RANGE),
  swapsRequireApproval: boolean().strict().required(),
  paperRoundCount: number().strict().required().integer().min(0),
});

export const paymentMethodSchema = object({
  type: string().strict().required().oneOf(PAYMENT_METHOD_TYPES),
  // Payment apps accept only ASCII digits in a phone or account number.
  details: createTextSchema(normalizeToken)
    .defined()
    .max(MAX_PAYMENT_DETAILS_LENGTH, REASON.TEXT_TOO_LONG)
    .when("type", {
      is: "cash",
      otherwise: (schema) => schema.required(REASON.PAYMENT_DETAILS_REQUIRED),
    }),
});

/** Converts a yup error. The message omits the value, which may be private or oversized. */
export function convertValidationError({ message, path, type, params }) {
  const reason = Object.values(REASON).includes(message) ? message : REASON.INVALID_INPUT;
  const limits = params?.max === undefined ? {} : { max: params.max };
  return new DomainError(reason, `${path || "input"} failed the "${type}" check`, limits);
}

/** Returns `input` normalized and without unknown keys, or throws a DomainError. */
export function validateInput(schema, input) {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    throw ValidationError.isError(error) ? convertValidationError(error) : error;
  }
}
