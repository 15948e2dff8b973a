import { createInstance } from "i18next";

import { isolateText } from "./languages.js";

// i18next substitutes placeholders one after another, so a name such as "{{pool}}" would capture a
// later value. A private-use character stands for "{" until every placeholder is substituted.
const BRACE_SENTINEL = "\uE000";

const braceRestorer = {
  type: "postProcessor",
  name: "restoreBraces",
  process: (text) => text.replaceAll(BRACE_SENTINEL, "{"),
};

/** Creates an i18next instance whose results are plain text. `translations` is keyed by language. */
export function createI18n(translations, locale) {
  const i18n = createInstance().use(braceRestorer);
  const escapeValue = (value) =>
    isolateText(value.replaceAll("{", BRACE_SENTINEL), i18n.resolvedLanguage);
  i18n.init({
    lng: locale,
    resources: Object.fromEntries(
      Object.entries(translations).map(([language, translation]) => [language, { translation }]),
    ),
    interpolation: { escape: escapeValue },
    postProcess: braceRestorer.name,
    showSupportNotice: false,
  });
  return i18n;
}
