// Access to the Firestore emulator that bypasses the rules. The lite SDK needs only fetch, so this
// module also loads in the React Native test environment, where firebase-admin does not.
import { initializeApp } from "firebase/app";
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  where,
  writeBatch,
} from "firebase/firestore/lite";

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../settings.js";
import { waitUntil } from "./polling.js";

const MAX_BATCH_SIZE = 500;

const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, "emulator-owner"));
connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore, { mockUserToken: "owner" });

/** Returns null when the document does not exist. */
export async function readDocument(path) {
  const snapshot = await getDoc(doc(firestore, path));
  return snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null;
}

/** @param filters Field values that each result must equal. */
export async function listDocuments(collectionPath, filters = {}) {
  const constraints = Object.entries(filters).map(([field, value]) => where(field, "==", value));
  const snapshot = await getDocs(query(collection(firestore, collectionPath), ...constraints));
  return snapshot.docs.map((result) => ({ ...result.data(), id: result.id }));
}

/** Merges each of `documents` into the document of `collectionPath` that has its `id`. */
export async function mergeDocuments(collectionPath, documents) {
  for (let offset = 0; offset < documents.length; offset += MAX_BATCH_SIZE) {
    const batch = writeBatch(firestore);
    for (const { id, ...fields } of documents.slice(offset, offset + MAX_BATCH_SIZE)) {
      batch.set(doc(firestore, collectionPath, id), fields, { merge: true });
    }
    await batch.commit();
  }
}

export async function clearDatabase() {
  const origin = `http://${LOOPBACK_HOST}:${PORTS.firestore}`;
  await fetch(`${origin}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`, {
    method: "DELETE",
  });
}

/** For bulk writes, where the emulator would start a process for each triggered function. */
export async function runWithoutTriggers(writeDocuments) {
  const callHub = (command) =>
    fetch(`http://${LOOPBACK_HOST}:${PORTS.hub}/functions/${command}`, { method: "PUT" });

  await callHub("disableBackgroundTriggers");
  try {
    return await writeDocuments();
  } finally {
    await callHub("enableBackgroundTriggers");
  }
}

export async function resetRateLimits() {
  const rateLimits = await listDocuments("rateLimits");
  await mergeDocuments(
    "rateLimits",
    rateLimits.map(({ id }) => ({ id, count: 0 })),
  );
}

export function waitForOutbox() {
  const unsentQuery = query(collection(firestore, "emails"), where("nextAttemptAt", ">", 0));
  return waitUntil(async () => (await getDocs(unsentQuery)).empty, "an empty email outbox");
}
