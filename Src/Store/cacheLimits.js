// Android's AsyncStorage holds about 2 MB a key and 6 MB in all. The budgets below are characters
// of JSON, and keep each key under 1 MB once redux-persist has escaped it.
import { indexByField, sortByKey } from "../Utils/collections";

const POOLS_BUDGET = 350_000;
const LIST_BUDGET = 150_000;
const POOL_DETAILS_BUDGET = 600_000;
const MAX_CONTRIBUTIONS_PER_POOL = 90;

/** Returns the leading `items` whose JSON fits in `budget` characters. */
export function takeWithinBudget(items, budget = LIST_BUDGET) {
  let remainingBudget = budget;
  const overflowIndex = items.findIndex((item) => {
    remainingBudget -= JSON.stringify(item).length;
    return remainingBudget < 0;
  });
  return overflowIndex === -1 ? items : items.slice(0, overflowIndex);
}

/** Keeps the documents of running pools before those of closed ones. */
function limitListedDocuments(documentsByKey, keyField, budget) {
  const documents = sortByKey(Object.values(documentsByKey), ({ listedUntil }) => -listedUntil);
  return indexByField(takeWithinBudget(documents, budget), keyField);
}

export function limitHomePools(pools) {
  return pools && limitListedDocuments(pools, "id", POOLS_BUDGET);
}

export function limitMemberships(memberships) {
  return memberships && limitListedDocuments(memberships, "poolId", LIST_BUDGET);
}

/** Keeps the most recently opened pools, each with its most recently loaded contributions. */
export function limitPoolDetails(byPoolId) {
  const details = sortByKey(Object.values(byPoolId), ({ openedAt }) => -openedAt).map((detail) => ({
    ...detail,
    contributions: Object.fromEntries(
      Object.entries(detail.contributions).slice(-MAX_CONTRIBUTIONS_PER_POOL),
    ),
  }));
  return indexByField(takeWithinBudget(details, POOL_DETAILS_BUDGET), "poolId");
}
