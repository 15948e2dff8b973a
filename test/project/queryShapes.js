// The emulator does not check indexes, so queries are read from the source. The scan relies on a
// convention: one statement holds a query's collection, filters and order, with literal field names.
const COLLECTION = /collections\.(\w+)|collection\(firestore,[^)]*"(\w+)"\)/;
const FILTER = /\bwhere\(\s*"([\w.]+)",\s*"([^"]+)"/g;
const ORDER = /\borderBy\(\s*"([\w.]+)"([^)]*)\)/;
const EQUALITY_OPERATORS = ["==", "in", "array-contains"];

/** Returns each sort field that the query can have. A conditional direction gives two. */
function listSortFields(statement, filters) {
  const [, orderField, directionText = ""] = statement.match(ORDER) ?? [];
  const fieldPath =
    orderField ?? filters.find(({ operator }) => !EQUALITY_OPERATORS.includes(operator))?.fieldPath;
  const directions = directionText.match(/asc|desc/g) ?? ["asc"];
  return fieldPath
    ? directions.map((direction) => ({ fieldPath, order: `${direction.toUpperCase()}ENDING` }))
    : [];
}

/** A query needs a composite index when it has an equality filter and also a range or an order. */
export function listRequiredIndexes(sourceText) {
  return sourceText.split(";").flatMap((statement) => {
    const filters = [...statement.matchAll(FILTER)].map(([, fieldPath, operator]) => ({
      fieldPath,
      operator,
    }));
    const equalityFields = filters
      .filter(({ operator }) => EQUALITY_OPERATORS.includes(operator))
      .map(({ fieldPath, operator }) =>
        operator === "array-contains"
          ? { fieldPath, arrayConfig: "CONTAINS" }
          : { fieldPath, order: "ASCENDING" },
      );
    if (equalityFields.length === 0) return [];

    const [, serverCollection, clientCollection] = statement.match(COLLECTION) ?? [];
    return listSortFields(statement, filters).map((sortField) => ({
      collectionGroup: serverCollection ?? clientCollection,
      queryScope: "COLLECTION",
      fields: [...equalityFields, sortField],
    }));
  });
}
