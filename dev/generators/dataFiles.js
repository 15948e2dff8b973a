import { writeFileSync } from "node:fs";

import { LANGUAGES } from "@rondara/functions/domain/constants";

export function writeDataFile(name, data) {
  writeFileSync(`Src/Assets/Data/${name}.json`, `${JSON.stringify(data)}\n`);
}

export function mapLanguages(getValue) {
  return Object.fromEntries(LANGUAGES.map((language) => [language, getValue(language)]));
}
