import { createI18n } from "../domain/i18n.js";
import ar from "../locales/ar.json" with { type: "json" };
import en from "../locales/en.json" with { type: "json" };
import es from "../locales/es.json" with { type: "json" };
import fr from "../locales/fr.json" with { type: "json" };
import pt from "../locales/pt.json" with { type: "json" };

/** Returns a `t` function whose result is plain text. Escape it before using it in HTML. */
export function createTranslator(language) {
  return createI18n({ en, es, ar, fr, pt }, language).t;
}
