import { collections } from "./collections.js";

/** `actorUserId` is null for a system action. `detail` holds user ids, never names. */
export function appendLogEntry(transaction, { id, poolId, actorUserId, type, detail = {} }) {
  const ref = id ? collections.logEntries.doc(id) : collections.logEntries.doc();
  transaction.create(ref, { poolId, actorUserId, type, detail, at: Date.now() });
}
