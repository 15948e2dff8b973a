import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import { LOOPBACK_HOST, PORTS } from "../settings.js";
import { runWithBackend } from "./emulators.js";
import { exitWithError, requireFreePorts } from "./prerequisites.js";

function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanInterface) exitWithError("--lan needs a network interface with an IPv4 address.");
  return lanInterface.address;
}

const { lan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
const publicHost = lan
  ? (process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? getLanAddress())
  : "localhost";
const expoCommand = `expo start --host ${lan ? "lan" : "localhost"} --port ${PORTS.expo} dev`;

await requireFreePorts(["expo"]);
await runWithBackend(`node dev/commands/seed.js && ${expoCommand}`, {
  host: lan ? "0.0.0.0" : LOOPBACK_HOST,
  environment: {
    PRINT_EMAILS: "1",
    REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
    // Without it, `expo start` downloads React Native's desktop debugger.
    EXPO_UNSTABLE_HEADLESS: "1",
  },
});
