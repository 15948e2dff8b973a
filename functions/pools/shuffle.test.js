import { shuffleItems } from "./shuffle.js";

it("produces every permutation of three items", () => {
  const results = Array.from({ length: 600 }, () => shuffleItems(["a", "b", "c"]).join(""));

  expect([...new Set(results)].sort()).toEqual(["abc", "acb", "bac", "bca", "cab", "cba"]);
});
