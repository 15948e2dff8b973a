import * as fc from "fast-check";

import { getMinorUnitsPerMajorUnit } from "./currencies.js";
import {
  calculatePayout,
  calculatePot,
  formatAmount,
  formatAmountInput,
  parseAmount,
} from "./money.js";

describe("parseAmount", () => {
  it.each([
    ["2,55", "EUR", "fr-FR", 255],
    ["45,67", "EUR", "en-US", 4567],
    ["1,659.84", "USD", "en-US", 165984],
    ["19.99", "USD", "en-US", 1999],
    [" $100 ", "USD", "en-US", 10000],
    ["1.005", "KWD", "en-US", 1005],
    ["5 000", "XOF", "fr-SN", 5000],
    ["٥٥٠٫٢٥", "EGP", "ar-EG", 55025],
    ["1.000.000", "IDR", "en-US", 100000000],
    ["1,000", "USD", "en-US", 100000],
    ["1.000", "BRL", "pt-BR", 100000],
    ["R$ 1.659,84", "BRL", "pt-BR", 165984],
    ["1,00,000", "INR", "en-IN", 10000000],
    ["1'250.50", "CHF", "fr-CH", 125050],
    ["۱۲۵", "USD", "en-US", 12500],
    ["１００", "USD", "en-US", 10000],
    ["١٬٠٠٠", "EGP", "ar-EG", 100000],
    ["100 usd", "USD", "en-US", 10000],
    ["$50", "MXN", "en-US", 5000],
    ["100.", "USD", "en-US", 10000],
    ["100.00", "XOF", "en-US", 100],
  ])("reads %j as %s in %s", (text, currency, locale, expected) => {
    expect(parseAmount(text, { currency, locale })).toBe(expected);
  });

  it.each([
    ["100.5", "XOF", "amountNoDecimals"],
    ["0.99", "USD", "amountTooSmall"],
    ["-5", "USD", "amountMalformed"],
    ["1e3", "USD", "amountMalformed"],
    ["5k", "USD", "amountMalformed"],
    ["€100", "USD", "amountMalformed"],
    ["", "USD", "amountRequired"],
    ["1.000", "USD", "amountTooManyDecimals"],
    ["1,2,3", "USD", "amountSeparatorsAmbiguous"],
    ["10 50", "USD", "amountSeparatorsAmbiguous"],
    ["100", "XAU", "currencyInvalid"],
  ])("rejects %j as %s with %s", (text, currency, reason) => {
    expect(() => parseAmount(text, { currency, locale: "en-US" })).toThrow(
      expect.objectContaining({ reason }),
    );
  });

  it("names the limit for an amount above it", () => {
    expect(() => parseAmount("1.000.001", { currency: "IDR", locale: "en-US" })).toThrow(
      expect.objectContaining({ reason: "amountTooLarge", params: { max: 1000000 } }),
    );
  });

  it("rejects oversized text", () => {
    expect(() => parseAmount("9".repeat(100_000), { currency: "USD", locale: "en-US" })).toThrow(
      expect.objectContaining({ reason: "amountMalformed" }),
    );
  });

  it.each([
    ["formatAmount", formatAmount],
    ["formatAmountInput", formatAmountInput],
  ])("inverts %s", (_, format) => {
    const property = fc.property(
      fc.constantFrom("USD", "EUR", "XOF", "KWD", "EGP", "BRL", "IDR", "INR"),
      fc.constantFrom("en-US", "en-IN", "es-MX", "es-ES", "ar-EG", "ar-MA", "fr-SN", "pt-BR"),
      fc.double({ min: 1, max: 1_000_000, noNaN: true }),
      (currency, locale, majorUnits) => {
        const amount = Math.round(majorUnits * getMinorUnitsPerMajorUnit(currency));

        expect(parseAmount(format(amount, { currency, locale }), { currency, locale })).toBe(
          amount,
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

describe("formatAmount", () => {
  it.each([
    [101, "USD", "en-US", "$1.01"],
    [10000, "USD", "en-US", "$100"],
    [1234550, "MXN", "es-MX", "$12,345.50"],
    [150, "IDR", "en-US", "IDR\u00A01.50"],
  ])("formats %d minor units of %s in %s", (amount, currency, locale, expected) => {
    expect(formatAmount(amount, { currency, locale })).toBe(expected);
  });
});

it("includes the recipient's share in the pot", () => {
  expect(calculatePot(10000, 5)).toBe(50000);
});

it("excludes the recipient's share from the payout", () => {
  expect(calculatePayout(10000, 5)).toBe(40000);
});
