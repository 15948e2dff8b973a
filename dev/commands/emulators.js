import { readFileSync, writeFileSync } from "node:fs";

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../settings.js";
import { requireChromium, requireEmulatorPrograms, requireFreePorts } from "./prerequisites.js";
import { exportWebPreview, runProgram, WEB_EXPORT_DIRECTORY } from "./processes.js";

const EMULATOR_NAMES = ["auth", "firestore", "functions"];
const CONFIG_PATH = "firebase.local.json";
// The emulator runs functions on the host's Node, and warns unless the config names that version.
// Cloud Functions has a runtime for even major versions only.
const HOST_RUNTIME = `nodejs${Math.min(24, 2 * Math.floor(parseInt(process.versions.node) / 2))}`;

const MAIL_SERVER_COMMAND = "node dev/mail/server.js";
const WEB_SERVER_COMMAND = `sirv dev/${WEB_EXPORT_DIRECTORY} --single --quiet --host ${LOOPBACK_HOST} --port ${PORTS.webExport}`;

/** The emulator prompts for a missing parameter, and asks Secret Manager for a missing secret. */
function writeFunctionSettings() {
  writeFileSync(
    `functions/.env.${PROJECT_ID}`,
    'MAIL_FROM="Rondara <no-reply@example.com>"\nAPPLE_TEAM_ID=TEAMID\nANDROID_CERTIFICATE_SHA256=00:00\n',
  );
  writeFileSync(
    "functions/.secret.local",
    `SMTP_URL=smtp://${LOOPBACK_HOST}:${PORTS.smtp}\nSIGN_IN_CODE_KEY=emulator-only\n`,
  );
}

function writeEmulatorConfig({ host = LOOPBACK_HOST, extraCodebases = [] }) {
  const config = JSON.parse(readFileSync("firebase.json", "utf8"));
  config.functions = [config.functions, ...extraCodebases].map((codebase) => ({
    ...codebase,
    runtime: HOST_RUNTIME,
  }));
  config.emulators = {
    hub: { host: LOOPBACK_HOST, port: PORTS.hub },
    ui: { enabled: false },
    singleProjectMode: false,
  };
  for (const name of EMULATOR_NAMES) {
    config.emulators[name] = { host, port: PORTS[name] };
  }
  writeFileSync(CONFIG_PATH, JSON.stringify(config));
}

async function requireBackendPrerequisites() {
  requireEmulatorPrograms();
  await requireFreePorts([...EMULATOR_NAMES, "hub", "smtp"]);
}

function executeWithEmulators(commands, options) {
  writeFunctionSettings();
  writeEmulatorConfig(options);
  const quotedCommands = [...commands, MAIL_SERVER_COMMAND].map((command) =>
    JSON.stringify(command),
  );
  const script = `concurrently --raw --kill-others --success command-0 ${quotedCommands.join(" ")}`;

  // Ctrl-C reaches the whole process group. This process stays until the emulators have stopped.
  process.on("SIGINT", () => {});
  runProgram(
    "firebase",
    [
      "emulators:exec",
      `--project=${PROJECT_ID}`,
      `--config=${CONFIG_PATH}`,
      `--only=${EMULATOR_NAMES}`,
      "--log-verbosity=SILENT",
      script,
    ],
    options.environment,
  );
}

/** Runs `command` beside the emulators and the mail server, and stops them all when it exits. */
export async function runWithBackend(command, options = {}) {
  await requireBackendPrerequisites();
  executeWithEmulators([command], options);
}

/** Like runWithBackend, and also builds and serves the browser preview. */
export async function runWithWebExport(command, options = {}) {
  await requireBackendPrerequisites();
  requireChromium();
  await requireFreePorts(["webExport"]);
  exportWebPreview();
  executeWithEmulators([command, WEB_SERVER_COMMAND], options);
}
