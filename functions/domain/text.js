// Arabic-Indic, Persian, Devanagari and Bengali digits, and the code point of each zero.
const NON_ASCII_DIGIT = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF]/g;
const ZERO_CODE_POINTS = [0x9e6, 0x966, 0x6f0, 0x660];

// Directional controls and zero-width spaces. Joiners (U+200C, U+200D) belong to words and stay.
const INVISIBLE_CHARACTER = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const WHITESPACE_OR_CONTROL = /[\s\u0000-\u001F\u007F-\u009F]+/g;

function convertDigitToAscii(digit) {
  const codePoint = digit.codePointAt(0);
  return String(codePoint - ZERO_CODE_POINTS.find((zero) => zero <= codePoint));
}

/** Returns `text` as one trimmed line without control characters. Letters are unchanged. */
export function normalizeLine(text) {
  return text
    .replace(INVISIBLE_CHARACTER, "")
    .replace(WHITESPACE_OR_CONTROL, " ")
    .normalize("NFC")
    .trim();
}

/** Prepares a code, amount or address for parsing: ASCII digits and no full-width forms. */
export function normalizeToken(text) {
  return normalizeLine(text.normalize("NFKC")).replace(NON_ASCII_DIGIT, convertDigitToAscii);
}
