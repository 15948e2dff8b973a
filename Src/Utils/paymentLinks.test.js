import { buildPaymentUrl } from "./paymentLinks";

it.each([
  ["paypal", "mayat", "EUR", "https://paypal.me/mayat/25.5EUR"],
  ["paypal", "https://PayPal.me/mayat/", "USD", "https://paypal.me/mayat/25.5USD"],
  ["venmo", "@Maya-Torres", "USD", "https://venmo.com/Maya-Torres?txn=pay&amount=25.5"],
  ["cashApp", "$mayat", "USD", "https://cash.app/$mayat/25.5"],
  ["paypal", "maya@example.com", "USD", null],
  ["paypal", "https://example.com/mayat", "USD", null],
  ["venmo", "555-0100", "USD", null],
  ["venmo", "mayat", "MXN", null],
  ["zelle", "mayat", "USD", null],
])("maps %s details %j in %s to %s", (type, details, currency, expected) => {
  expect(buildPaymentUrl({ type, details }, { amount: 2550, currency })).toBe(expected);
});
