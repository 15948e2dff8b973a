// Constructing an Intl formatter costs far more than using one, and a list formats on every row.
const formatters = new Map();

function getFormatter(type, locale, options) {
  // A date formatter keeps the time zone in which it was created, and a phone's zone can change.
  const key = JSON.stringify([type, locale, options, new Date(0).getTimezoneOffset()]);
  if (!formatters.has(key)) {
    formatters.set(key, new Intl[type](locale, options));
  }
  return formatters.get(key);
}

export function formatNumber(value, locale, options) {
  return getFormatter("NumberFormat", locale, options).format(value);
}

/** Returns the ASCII decimal separator of `locale`. */
export function getDecimalSeparator(locale) {
  return formatNumber(1.5, locale).includes(",") ? "," : ".";
}

/** Formats with the Gregorian calendar, which is not the default of every locale (ar-SA). */
export function formatDateTime(instant, locale, options) {
  return getFormatter("DateTimeFormat", `${locale}-u-ca-gregory`, options).format(instant);
}
