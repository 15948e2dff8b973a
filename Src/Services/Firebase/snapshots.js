// An observer is `{ onData, onError }`.
import { onSnapshot } from "firebase/firestore";

export function readDocument(snapshot) {
  return snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null;
}

export function readDocuments(querySnapshot) {
  return querySnapshot.docs.map(readDocument);
}

/**
 * Reports only snapshots that the server has confirmed. Offline snapshots are empty with
 * fromCache=true, and storing one would clear the persisted pools.
 */
export function subscribeToSnapshots(reference, convertSnapshot, observer) {
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) {
        observer.onUnreachable?.();
      } else {
        observer.onData(convertSnapshot(snapshot));
      }
    },
    observer.onError,
  );
}

export function subscribeToQuery(query, observer) {
  return subscribeToSnapshots(query, readDocuments, observer);
}

export function subscribeToDocument(documentRef, observer) {
  return subscribeToSnapshots(documentRef, readDocument, observer);
}
