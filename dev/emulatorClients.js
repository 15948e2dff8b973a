import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";

import { createFirebaseClients } from "../Src/Services/Firebase/clients";
import { PORTS, PROJECT_ID } from "./settings";

export function createEmulatorClients({ host, persistence }) {
  const options = { projectId: PROJECT_ID, apiKey: "emulator" };
  const clients = createFirebaseClients({ options, persistence });
  connectAuthEmulator(clients.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, PORTS.functions);
  return clients;
}
