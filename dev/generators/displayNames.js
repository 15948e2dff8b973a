// Writes the country and currency names of the Unicode CLDR, as Node's Intl provides them.
import { CURRENCIES } from "@rondara/functions/domain/currencies";
import countryToCurrency from "country-to-currency";

import { mapLanguages, writeDataFile } from "./dataFiles.js";

// A withdrawn code, such as AN, canonicalizes to its successor.
const COUNTRIES = Object.keys(countryToCurrency).filter(
  (code) => new Intl.Locale(`und-${code}`).region === code,
);

function listNames(codes, type, language) {
  const displayNames = new Intl.DisplayNames(language, { type });
  const capitalizeName = (name) => name[0].toLocaleUpperCase(language) + name.slice(1);
  return codes
    .map((code) => [code, capitalizeName(displayNames.of(code))])
    .sort(([, a], [, b]) => a.localeCompare(b, language));
}

writeDataFile(
  "countries",
  mapLanguages((language) => listNames(COUNTRIES, "region", language)),
);
writeDataFile(
  "currencies",
  mapLanguages((language) => listNames(CURRENCIES, "currency", language)),
);
