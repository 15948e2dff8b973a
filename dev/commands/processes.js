import { spawnSync } from "node:child_process";

import { OUTPUT_DIRECTORY } from "../settings.js";

// Keeps the Google and Expo tools from contacting any outside address.
const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: "none",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  BROWSER: "none",
};

// In seconds. The default of 10 is too short to load the functions on a busy machine.
const FUNCTIONS_DISCOVERY_TIMEOUT = "120";

/** Runs a program to completion, and exits with its status when it fails. */
export function runProgram(program, args, environment = {}) {
  const { status } = spawnSync(program, args, {
    stdio: "inherit",
    env: { ...OFFLINE_ENVIRONMENT, FUNCTIONS_DISCOVERY_TIMEOUT, ...process.env, ...environment },
  });
  if (status !== 0) process.exit(status ?? 1);
}

export const WEB_EXPORT_DIRECTORY = `${OUTPUT_DIRECTORY}/web`;

/** Builds the dev entry for the browser, minified and with React in production mode. */
export function exportWebPreview() {
  runProgram("expo", ["export", "-p", "web", "--output-dir", WEB_EXPORT_DIRECTORY, "dev"]);
}
