// A "demo-" project id makes the Firebase CLI refuse to contact any real service.
export const PROJECT_ID = "demo-rondara";
export const LOOPBACK_HOST = "127.0.0.1";

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  smtp: 2525,
  expo: 8081,
  webExport: 8082,
};

// Paths are relative to the project root, where npm runs every script.
export const OUTPUT_DIRECTORY = ".output";

export function getFunctionUrl(functionName, host = LOOPBACK_HOST) {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1/${functionName}`;
}
