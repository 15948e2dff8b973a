// Exports the production entry for Android and iOS as Hermes bytecode, and checks the result.
import { readFileSync, statSync } from "node:fs";

import { OUTPUT_DIRECTORY } from "../settings.js";
import { exitWithError } from "./prerequisites.js";
import { runProgram } from "./processes.js";

const EXPORT_DIRECTORY = `${OUTPUT_DIRECTORY}/native`;
const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test)\/|\.test\.js$|@rondara\/dev/;
// Four weights of Poppins, three of Cairo, and the icon font.
const EXPECTED_FONT_COUNT = 8;

const readJson = (path) => JSON.parse(readFileSync(`${EXPORT_DIRECTORY}/${path}`, "utf8"));

function checkBundle(platform, { bundle, assets }) {
  const byteCount = statSync(`${EXPORT_DIRECTORY}/${bundle}`).size;
  const fontCount = assets.filter(({ ext }) => ext === "ttf").length;
  const { sources } = readJson(`${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));

  if (!sources.includes("/App.js")) exitWithError(`${platform} source map has no "/App.js"`);
  if (developmentSources.length > 0)
    exitWithError(`${platform} bundle contains ${developmentSources}`);
  if (byteCount > MAX_BUNDLE_BYTES)
    exitWithError(`${platform} bundle has ${byteCount} bytes, limit ${MAX_BUNDLE_BYTES}`);
  if (fontCount !== EXPECTED_FONT_COUNT)
    exitWithError(`${platform} has ${fontCount} fonts, expected ${EXPECTED_FONT_COUNT}`);
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${fontCount} fonts, nothing from dev/`,
  );
}

runProgram("expo", [
  "export",
  "-p",
  "android",
  "-p",
  "ios",
  "--source-maps",
  "--output-dir",
  EXPORT_DIRECTORY,
]);
for (const [platform, files] of Object.entries(readJson("metadata.json").fileMetadata)) {
  checkBundle(platform, files);
}
