import { getFractionDigits, getMinorUnitsPerMajorUnit } from "./currencies.js";
import { DomainError, REASON } from "./errors.js";
import { formatNumber, getDecimalSeparator } from "./intl.js";
import { MAX_AMOUNT_MAJOR_UNITS, MIN_AMOUNT_MAJOR_UNITS } from "./limits.js";
import { normalizeToken } from "./text.js";

const MAX_AMOUNT_TEXT_LENGTH = 40;
const ARABIC_DECIMAL_SEPARATOR = "٫";
const DIGITS_AND_SEPARATORS = /^[.,٫]?\d[\d.,٫ ]*$/;
// Groups of three, or the Indian 1,00,000, with the same separator throughout.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(\d{2,3}\1)*\d{3}$/;

/** Formats minor units. A whole amount has no decimals: "$100", "$1.01". */
export function formatAmount(amountMinorUnits, { currency, locale }) {
  const majorUnits = amountMinorUnits / getMinorUnitsPerMajorUnit(currency);
  const fractionDigits = Number.isInteger(majorUnits) ? 0 : getFractionDigits(currency);
  const text = formatNumber(majorUnits, locale, {
    style: "currency",
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  // Without a left-to-right mark after it, a trailing "US$" displays as "$US" in Arabic.
  return text.replace(/[A-Z][$£¥]$/, "$&\u200E");
}

/** Formats minor units as field text that parseAmount reads back to the same value. */
export function formatAmountInput(amountMinorUnits, { currency, locale }) {
  return formatNumber(amountMinorUnits / getMinorUnitsPerMajorUnit(currency), locale, {
    useGrouping: false,
    maximumFractionDigits: getFractionDigits(currency),
  });
}

/** The pot counts the recipient's own share, which is never transferred. */
export function calculatePot(amountMinorUnits, memberCount) {
  return amountMinorUnits * memberCount;
}

/** The part of the pot that the other members transfer to the recipient. */
export function calculatePayout(amountMinorUnits, memberCount) {
  return amountMinorUnits * (memberCount - 1);
}

export function assertAmountInRange(amountMinorUnits, currency) {
  const majorUnits = amountMinorUnits / getMinorUnitsPerMajorUnit(currency);
  if (majorUnits < MIN_AMOUNT_MAJOR_UNITS) {
    throw new DomainError(
      REASON.AMOUNT_TOO_SMALL,
      `amount must be at least ${MIN_AMOUNT_MAJOR_UNITS} ${currency}, received ${majorUnits}`,
      { min: MIN_AMOUNT_MAJOR_UNITS },
    );
  }
  if (majorUnits > MAX_AMOUNT_MAJOR_UNITS) {
    throw new DomainError(
      REASON.AMOUNT_TOO_LARGE,
      `amount must be at most ${MAX_AMOUNT_MAJOR_UNITS} ${currency}, received ${majorUnits}`,
      { max: MAX_AMOUNT_MAJOR_UNITS },
    );
  }
}

function getCurrencySymbol(currency, locale) {
  return normalizeToken(formatAmount(0, { currency, locale })).replace("0", "").trim();
}

/** Removes a leading or trailing label of `currency`. Another currency's label is left in. */
function removeCurrencyLabel(text, { currency, locale }) {
  const englishSymbol = getCurrencySymbol(currency, "en-US");
  const bareSymbol = englishSymbol.replace(/^[A-Z]+\s?/, "");
  const upperCaseText = text.toUpperCase();
  const label = [currency, getCurrencySymbol(currency, locale), englishSymbol, bareSymbol]
    .map((candidate) => candidate.toUpperCase())
    .find((candidate) => upperCaseText.startsWith(candidate) || upperCaseText.endsWith(candidate));
  return label ? upperCaseText.replace(label, "").trim() : text;
}

function normalizeSeparators(text) {
  return text
    .replace(/،/g, ",")
    .replace(/[٬'’]/g, " ")
    .replace(/ ?([.,٫]) ?/g, "$1");
}

function isDecimalSeparator({ head, separator, tail }, locale) {
  if (separator === ARABIC_DECIMAL_SEPARATOR) return true;
  if (head.includes(separator)) return false;
  if (!GROUPED_INTEGER.test(head + separator + tail)) return true;

  // One separator before exactly three digits ("1.005") has two readings, and the locale decides.
  return separator === getDecimalSeparator(locale);
}

function splitDecimal(numberText, locale) {
  const [, head, separator, tail] = numberText.match(/^(.*)([.,٫])(\d*)$/) ?? [];
  const hasFraction = separator && isDecimalSeparator({ head, separator, tail }, locale);
  const integerText = hasFraction ? head : numberText;
  if (!/^\d*$/.test(integerText) && !GROUPED_INTEGER.test(integerText)) {
    throw new DomainError(
      REASON.AMOUNT_SEPARATORS_AMBIGUOUS,
      `amount has irregular digit groups, received "${numberText}"`,
    );
  }
  return { integer: integerText.replace(/\D/g, ""), fraction: hasFraction ? tail : "" };
}

function assertFractionFits(fraction, currency) {
  const fractionDigits = getFractionDigits(currency);
  // Trailing zeros are harmless, except in "1.000", which may have been meant as one thousand.
  const significantDigits = fraction.length === 3 ? fraction : fraction.replace(/0+$/, "");
  if (significantDigits.length > fractionDigits) {
    throw new DomainError(
      fractionDigits === 0 ? REASON.AMOUNT_NO_DECIMALS : REASON.AMOUNT_TOO_MANY_DECIMALS,
      `${currency} has ${fractionDigits} fraction digits, received ${fraction.length}`,
      { currency, max: fractionDigits },
    );
  }
}

/** Parses typed text to integer minor units within the allowed range, or throws a DomainError. */
export function parseAmount(text, { currency, locale }) {
  const token = normalizeToken(text);
  if (token === "") {
    throw new DomainError(REASON.AMOUNT_REQUIRED, "amount must not be empty");
  }

  const numberText = normalizeSeparators(removeCurrencyLabel(token, { currency, locale }));
  if (numberText.length > MAX_AMOUNT_TEXT_LENGTH || !DIGITS_AND_SEPARATORS.test(numberText)) {
    throw new DomainError(
      REASON.AMOUNT_MALFORMED,
      `amount must be at most ${MAX_AMOUNT_TEXT_LENGTH} digits and separators`,
      { currency },
    );
  }

  const { integer, fraction } = splitDecimal(numberText, locale);
  assertFractionFits(fraction, currency);

  const fractionDigits = getFractionDigits(currency);
  const minorDigits = fraction.padEnd(fractionDigits, "0").slice(0, fractionDigits);
  const amountMinorUnits = Number(integer + minorDigits);
  assertAmountInRange(amountMinorUnits, currency);
  return amountMinorUnits;
}
