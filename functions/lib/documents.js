import { db } from "./firebase.js";

const PAGE_SIZE = 200;

/** Returns the snapshot's data with its `id`, or null when the document does not exist. */
export function readDocument(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

/** Reads `refs` in one round trip, through a transaction or `db`. A missing document is null. */
export async function getDocuments(reader, refs) {
  const snapshots = await reader.getAll(...refs);
  return snapshots.map(readDocument);
}

export async function queryDocuments(transaction, query) {
  const snapshot = await transaction.get(query);
  return snapshot.docs.map(readDocument);
}

/** Yields the document snapshots of `query` one page at a time. */
export async function* paginateQuery(query, pageSize = PAGE_SIZE) {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) return;
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}

/** Calls `addWrite(batch, snapshot)` for each result of `query`, and commits a batch per page. */
export async function writeQueryResults(query, addWrite) {
  for await (const page of paginateQuery(query)) {
    const batch = db.batch();
    page.forEach((snapshot) => addWrite(batch, snapshot));
    await batch.commit();
  }
}

export function deleteQueryResults(query) {
  return writeQueryResults(query, (batch, { ref }) => batch.delete(ref));
}
