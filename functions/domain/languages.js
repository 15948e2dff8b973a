const FIRST_STRONG_ISOLATE = "\u2068";
const POP_DIRECTIONAL_ISOLATE = "\u2069";

export function getDirection(language) {
  return language === "ar" ? "rtl" : "ltr";
}

/** Keeps a name, amount or code in its own order inside a sentence of the other direction. */
export function isolateText(text, language) {
  return getDirection(language) === "rtl" || getTextDirection(text) === "rtl"
    ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}

export function getTextDirection(text) {
  const firstLetter = text.match(/\p{L}/u)?.[0] ?? "";
  return /[\u0590-\u08FF\uFB1D-\uFEFC]/.test(firstLetter) ? "rtl" : "ltr";
}

/** Amounts and dates follow language plus region: es-MX and es-ES use different separators. */
export function getFormatLocale(language, country) {
  return country ? `${language}-${country}` : language;
}
