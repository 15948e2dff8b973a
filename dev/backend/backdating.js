import { addCalendarDays } from "@rondara/functions/domain/dates";
import { DAY_MS } from "@rondara/functions/domain/durations";

import { listDocuments, mergeDocuments } from "./database.js";
import { readPool } from "./pools.js";

const POOL_COLLECTIONS = ["memberships", "rounds", "contributions", "swapRequests", "logEntries"];

const INSTANT_KEY = /^(at|listedUntil)$|At$/;

function backdateValue(key, value, dayCount) {
  if (value === null) return value;
  // A random user id that is the key of a map can also end in "At".
  if (typeof value === "number" && INSTANT_KEY.test(key)) return value - dayCount * DAY_MS;
  if (key.endsWith("Date")) return addCalendarDays(value, -dayCount);
  if (Array.isArray(value)) return Array.from(value, (item) => backdateValue("", item, dayCount));
  if (typeof value !== "object") return value;
  return Object.fromEntries(
    Object.entries(value).map(([field, item]) => [field, backdateValue(field, item, dayCount)]),
  );
}

/** Moves every date and instant of a pool `dayCount` days back, as if that time had passed. */
export async function backdatePool(poolId, dayCount) {
  for (const collectionPath of POOL_COLLECTIONS) {
    const documents = await listDocuments(collectionPath, { poolId });
    await mergeDocuments(collectionPath, backdateValue("", documents, dayCount));
  }
  await mergeDocuments("pools", backdateValue("", [await readPool(poolId)], dayCount));
}
