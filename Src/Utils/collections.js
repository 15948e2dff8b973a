export function indexByField(items, field) {
  return Object.fromEntries(items.map((item) => [item[field], item]));
}

/** Returns a copy of `items` in ascending order of `getKey(item)`. */
export function sortByKey(items, getKey) {
  return [...items].sort((a, b) => Number(getKey(a) > getKey(b)) - Number(getKey(a) < getKey(b)));
}

export function listIndexes(length) {
  return Array.from({ length }, (_, index) => index);
}
