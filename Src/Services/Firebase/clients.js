import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { disableNetwork, enableNetwork, getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

export function createFirebaseClients({ options, persistence }) {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

/** Re-enabling the network also resets Firestore's reconnect backoff, which reaches 60 seconds. */
export function setNetworkEnabled({ firestore }, isEnabled) {
  return isEnabled ? enableNetwork(firestore) : disableNetwork(firestore);
}
