import { indexes } from "../../firestore.indexes.json";
import { listRequiredIndexes } from "./queryShapes.js";
import { readSourceFiles } from "./sourceFiles.js";

const sourceFiles = [...readSourceFiles("Src"), ...readSourceFiles("functions")];

it("declares exactly the composite indexes that the queries need", () => {
  const serializeIndexes = (list) =>
    [...new Set(list.map((index) => JSON.stringify(index)))].sort();

  expect(serializeIndexes(indexes)).toEqual(
    serializeIndexes(sourceFiles.flatMap(({ text }) => listRequiredIndexes(text))),
  );
});

it("has no query with a computed field name, which the scan would miss", () => {
  const unreadableFiles = sourceFiles.filter(({ text }) =>
    /\b(where|orderBy)\(\s*[^\s"]/.test(text),
  );

  expect(unreadableFiles.map(({ path }) => path)).toEqual([]);
});

it.each([
  ['collections.pools.where("a", "==", 1).where("b", "==", 2)', 0],
  ['collections.pools.where("a", ">", 1).orderBy("a")', 0],
  ['collections.pools.where("a", "==", 1).where("b", ">", 2)', 1],
  ['collections.pools.where("a", "==", 1).orderBy("b", isOpen ? "asc" : "desc")', 2],
])("finds for %s the need for %d indexes", (sourceText, expectedCount) => {
  expect(listRequiredIndexes(sourceText)).toHaveLength(expectedCount);
});
