import { detectPort } from "detect-port";
import which from "which";

import { findChromiumPath } from "../browser/chromiumPath.js";
import { PORTS } from "../settings.js";

const EMULATOR_PROGRAMS = {
  java: "Java 21",
  firebase: "the Firebase CLI (npm install --global firebase-tools@14)",
};

export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

export function requireEmulatorPrograms() {
  for (const [program, description] of Object.entries(EMULATOR_PROGRAMS)) {
    if (!which.sync(program, { nothrow: true })) {
      exitWithError(`"${program}" is not on PATH. Install ${description}.`);
    }
  }
}

export function requireChromium() {
  if (!findChromiumPath()) {
    exitWithError('"chromium" is not on PATH. Install Chromium, or set CHROMIUM_PATH.');
  }
}

export async function requireFreePorts(serviceNames) {
  for (const serviceName of serviceNames) {
    const port = PORTS[serviceName];
    if ((await detectPort(port)) !== port) {
      exitWithError(
        `Port ${port} (${serviceName}) is in use. Stop the process that listens on it.`,
      );
    }
  }
}
