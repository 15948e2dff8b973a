// Hermes has no Intl.PluralRules, without which i18next silently picks wrong Arabic plurals.
import "intl-pluralrules";

import { createI18n } from "@rondara/functions/domain/i18n";

import ar from "./ar.json";
import en from "./en.json";
import es from "./es.json";
import fr from "./fr.json";
import pt from "./pt.json";

export const LANGUAGE_NAMES = {
  en: "English",
  es: "Español",
  ar: "العربية",
  fr: "Français",
  pt: "Português",
};

export const i18n = createI18n({ en, es, ar, fr, pt }, "en");
