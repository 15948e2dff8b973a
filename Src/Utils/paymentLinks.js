import { formatAmountInput } from "@rondara/functions/domain/money";

// A user name may be typed bare, with its sigil, or as the link to the profile.
const PAYMENT_APPS = {
  paypal: {
    usernamePattern: /^(?:(?:https?:\/\/)?(?:www\.)?paypal\.me\/|@)?([a-z0-9]+)\/?$/i,
    buildUrl: ({ username, amount, currency }) =>
      `https://paypal.me/${username}/${amount}${currency}`,
  },
  venmo: {
    onlyCurrency: "USD",
    usernamePattern:
      /^(?:(?:https?:\/\/)?(?:www\.|account\.)?venmo\.com\/(?:u\/)?|@)?([\w-]+)\/?$/i,
    buildUrl: ({ username, amount }) => `https://venmo.com/${username}?txn=pay&amount=${amount}`,
  },
  cashApp: {
    onlyCurrency: "USD",
    usernamePattern: /^(?:(?:https?:\/\/)?cash\.app\/)?\$?(\w+)\/?$/i,
    buildUrl: ({ username, amount }) => `https://cash.app/$${username}/${amount}`,
  },
};

/**
 * Returns a link that opens the payment app with the share filled in, or null when the method has
 * none. The host is always the app's own, whatever `details` holds.
 */
export function buildPaymentUrl({ type, details }, { amount: amountMinorUnits, currency }) {
  const app = PAYMENT_APPS[type];
  const username = app && details.match(app.usernamePattern)?.[1];
  // Digits alone are a phone number, which as a user name could belong to someone else.
  if (!username || !/[a-z]/i.test(username)) return null;
  if (app.onlyCurrency && app.onlyCurrency !== currency) return null;

  const amount = formatAmountInput(amountMinorUnits, { currency, locale: "en-US" });
  return app.buildUrl({ username, amount, currency });
}
