// A snapshot repeats every document. Keeping the stored object for each unchanged one lets
// memoized selectors and components skip their work.
import { current, isDraft } from "@reduxjs/toolkit";
import isEqual from "fast-deep-equal";

export function reuseIfEqual(storedDraft, received) {
  const stored = isDraft(storedDraft) ? current(storedDraft) : storedDraft;
  return isEqual(stored, received) ? stored : received;
}

/** Indexes `documents` by `keyField`, reusing the equal entries of `storedByKey`. */
export function indexWithReuse(storedByKey, documents, keyField) {
  const entries = documents.map((document) => {
    const key = document[keyField];
    return [key, reuseIfEqual(storedByKey?.[key], document)];
  });
  return reuseIfEqual(storedByKey, Object.fromEntries(entries));
}
