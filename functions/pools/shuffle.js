import { randomInt } from "node:crypto";

/** Returns a uniformly random permutation of `items` from a cryptographic source. */
export function shuffleItems(items) {
  const remainingItems = [...items];
  const shuffledItems = [];
  while (remainingItems.length > 0) {
    shuffledItems.push(...remainingItems.splice(randomInt(remainingItems.length), 1));
  }
  return shuffledItems;
}
