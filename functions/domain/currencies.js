import currencyCodes from "currency-codes";

import { DomainError, REASON } from "./errors.js";

// ISO 4217 also lists metals, accounting units and test codes, in which nobody pays a share.
const NON_CIRCULATING_CODES = new Set(
  "BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX".split(
    " ",
  ),
);

// Intl's fraction digits differ between engines (IDR, COP, IQD), so both sides use this table.
const FRACTION_DIGITS = new Map(
  currencyCodes.data
    .filter(({ code }) => !NON_CIRCULATING_CODES.has(code))
    .map(({ code, digits }) => [code, digits]),
);

export const CURRENCIES = [...FRACTION_DIGITS.keys()];

export function getFractionDigits(currency) {
  if (!FRACTION_DIGITS.has(currency)) {
    throw new DomainError(
      REASON.CURRENCY_INVALID,
      `currency must be an ISO 4217 code, received ${currency}`,
    );
  }
  return FRACTION_DIGITS.get(currency);
}

export function getMinorUnitsPerMajorUnit(currency) {
  return 10 ** getFractionDigits(currency);
}
