// Hermes has no Intl.DisplayNames, so dev/generators/displayNames.js bundles the CLDR names. Each
// file lists `[code, name]` pairs per language, in that language's alphabetical order.

export function listCountryOptions(language) {
  return require("../Assets/Data/countries.json")[language].map(([value, label]) => ({
    value,
    label,
  }));
}

export function getCountryName(country, language) {
  return listCountryOptions(language).find(({ value }) => value === country)?.label ?? country;
}

export function listCurrencyOptions(language) {
  return require("../Assets/Data/currencies.json")[language].map(([value, name]) => ({
    value,
    label: `${name} (${value})`,
  }));
}
