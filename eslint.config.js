const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");
const globals = require("globals");

const TEST_FILES = ["**/*.test.js", "test/**"];
const APP_FILES = ["index.js", "App.js", "Src/**/*.js"];
const UI_DIRECTORIES = ["Src/Screens", "Src/Components", "Src/Navigation"];

// Imports go one way: Screens → Hooks → Store and Services → functions/domain.
const IMPORT_ZONES = [
  { target: ["index.js", "App.js", "Src", "functions"], from: ["dev", "test"] },
  { target: UI_DIRECTORIES, from: ["Src/Store", "Src/Services"] },
  { target: "Src/Components", from: ["Src/Screens", "Src/Navigation"] },
  { target: "Src/Hooks", from: UI_DIRECTORIES },
  { target: "Src/Store", from: [...UI_DIRECTORIES, "Src/Hooks"] },
  { target: "Src/Services", from: [...UI_DIRECTORIES, "Src/Hooks", "Src/Store"] },
  { target: "Src/Utils", from: [...UI_DIRECTORIES, "Src/Hooks", "Src/Store", "Src/Services"] },
  { target: "Src", from: "functions", except: ["./domain"] },
  { target: "functions/domain", from: "functions", except: ["./domain"] },
  { target: "functions", from: "Src" },
];

const MISSING_FROM_HERMES = [
  ...["RelativeTimeFormat", "DisplayNames", "ListFormat", "Locale"].map((property) => ({
    object: "Intl",
    property,
  })),
  { object: "Object", property: "groupBy" },
  { property: "toSorted" },
  { property: "formatToParts" },
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

const PHYSICAL_STYLE = {
  selector: "Property[key.name=/^(margin|padding|border(Top|Bottom)?)(Left|Right)/]",
  message: "Use the Start or End style, which mirrors in Arabic.",
};

function restrictPackages(regex, message) {
  return { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] };
}

module.exports = defineConfig([
  globalIgnores(["**/.output", "**/.expo", "android", "ios"]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest", parserOptions: { ecmaVersion: "latest" } },
    // This resolver understands the "exports" field of a package.
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "func-style": ["error", "declaration", { allowArrowFunctions: true }],
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { args: "after-used" }],
      "prefer-const": "error",
    },
  },
  {
    files: [...APP_FILES, "functions/**/*.js"],
    ignores: TEST_FILES,
    rules: { "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }] },
  },
  {
    files: [...APP_FILES, "functions/domain/*.js"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-properties": ["error", ...MISSING_FROM_HERMES],
      "no-restricted-syntax": ["error", PHYSICAL_STYLE],
    },
  },
  {
    files: APP_FILES,
    ignores: ["Src/Services/**"],
    rules: restrictPackages("^firebase", "Only Src/Services imports Firebase."),
  },
  {
    files: ["functions/domain/*.js"],
    rules: restrictPackages(
      "^(firebase|react|node:)",
      "The domain runs in both the app and the server.",
    ),
  },
  {
    files: ["*.config.js", "dev/**", "functions/**", ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: TEST_FILES,
    extends: [jestPlugin.configs["flat/recommended"]],
    rules: { "jest/expect-expect": ["error", { assertFunctionNames: ["expect*"] }] },
  },
]);
