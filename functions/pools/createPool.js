import { assertCaptain } from "../domain/pools.js";
import { poolTermsSchema, validateInput } from "../domain/schemas.js";
import { assertTerms } from "../domain/terms.js";
import { defineCallable, requireUserId } from "../lib/callable.js";
import { getPoolRef, getUserRef } from "../lib/collections.js";
import { getDocuments } from "../lib/documents.js";
import { db } from "../lib/firebase.js";
import { disclaimerSchema, poolRequestSchema, timeZoneSchema } from "../lib/inputSchemas.js";
import { getToday } from "../lib/timeZones.js";
import { assertUserExists } from "../lib/users.js";
import { createDraft } from "./poolDocuments.js";

const inputSchema = poolRequestSchema.shape({
  terms: poolTermsSchema.required(),
  timeZone: timeZoneSchema,
  acceptedDisclaimer: disclaimerSchema,
});

export const createPool = defineCallable(async (request) => {
  const userId = requireUserId(request);
  const { poolId, terms, timeZone } = validateInput(inputSchema, request.data);

  await db.runTransaction(async (transaction) => {
    const [captain, existingPool] = await getDocuments(transaction, [
      getUserRef(userId),
      getPoolRef(poolId),
    ]);
    assertUserExists(captain);
    // The client supplies poolId, so a retry finds the pool that the first call created.
    if (existingPool) {
      assertCaptain(existingPool, userId);
      return;
    }
    assertTerms(terms, getToday(Date.now(), timeZone));

    await createDraft(transaction, { poolId, captain, terms, timeZone });
  });
});
