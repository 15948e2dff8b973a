import { readFileSync } from "node:fs";

import { EMAIL_TYPE, LANGUAGES, LOG_TYPE } from "../../functions/domain/constants.js";
import { REASON } from "../../functions/domain/errors.js";
import { readSourceFiles } from "./sourceFiles.js";

const APP_DIRECTORY = "Src/Locales";
const SERVER_DIRECTORY = "functions/locales";
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function readTexts(directory, language) {
  return Object.fromEntries(
    flattenEntries(JSON.parse(readFileSync(`${directory}/${language}.json`))),
  );
}

function listBaseKeys(directory) {
  return [
    ...new Set(
      Object.keys(readTexts(directory, "en")).map((key) => key.replace(PLURAL_SUFFIX, "")),
    ),
  ];
}

/** Arabic spells out one and two, so those forms may omit the count. */
function listPlaceholders(key, text) {
  const placeholders = text.match(/{{.+?}}/g) ?? [];
  return placeholders
    .filter((placeholder) => !(/_(one|two)$/.test(key) && placeholder.includes("count")))
    .sort();
}

describe.each([APP_DIRECTORY, SERVER_DIRECTORY])("%s", (directory) => {
  const english = readTexts(directory, "en");
  const getEnglishText = (key) => english[key.replace(PLURAL_SUFFIX, "_other")];

  it.each(LANGUAGES)("has every key with every plural form in %s", (language) => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = listBaseKeys(directory).flatMap((key) =>
      english[key] ? key : pluralCategories.map((category) => `${key}_${category}`),
    );

    expect(Object.keys(readTexts(directory, language)).sort()).toEqual(expectedKeys.sort());
  });

  it.each(LANGUAGES)("has the English placeholders in %s", (language) => {
    const mismatches = Object.entries(readTexts(directory, language)).filter(
      ([key, text]) =>
        String(listPlaceholders(key, text)) !== String(listPlaceholders(key, getEnglishText(key))),
    );

    expect(mismatches).toEqual([]);
  });

  it.each(LANGUAGES.slice(1))("has no English sentence left in %s", (language) => {
    const untranslated = Object.entries(readTexts(directory, language)).filter(
      ([key, text]) => text === getEnglishText(key) && /\w+ \w+ \w+/.test(text),
    );

    expect(untranslated).toEqual([]);
  });
});

it.each([
  ["REASON", APP_DIRECTORY, Object.values(REASON).map((reason) => `errors.${reason}`)],
  ["LOG_TYPE", APP_DIRECTORY, Object.values(LOG_TYPE).map((type) => `log.types.${type}`)],
  ["EMAIL_TYPE", SERVER_DIRECTORY, Object.values(EMAIL_TYPE).map((type) => `emails.${type}.body`)],
])("translates every %s", (_, directory, expectedKeys) => {
  expect(listBaseKeys(directory)).toEqual(expect.arrayContaining(expectedKeys));
});

describe("the app's source", () => {
  const source = readSourceFiles("Src")
    .map(({ text }) => text)
    .join("\n");
  const keys = listBaseKeys(APP_DIRECTORY);

  it("uses no key that is missing", () => {
    const sections = new Set(keys.map((key) => key.split(".")[0]));
    const usedKeys = [...source.matchAll(/"((\w+)\.[\w.]+)"/g)]
      .filter(([, , section]) => sections.has(section))
      .map(([, key]) => key);

    expect(usedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  it("uses every key, literally or through a template", () => {
    const templatePrefixes = [...source.matchAll(/`([\w.]+\.)\${/g)].map(([, prefix]) => prefix);
    const isUsed = (key) =>
      source.includes(`"${key}"`) || templatePrefixes.some((prefix) => key.startsWith(prefix));

    expect(keys.filter((key) => !isUsed(key))).toEqual([]);
  });
});
