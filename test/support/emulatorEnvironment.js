// Points firebase-admin at the emulators, for tests that call server code in their own process.
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../../dev/settings.js";

Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: "none",
});
