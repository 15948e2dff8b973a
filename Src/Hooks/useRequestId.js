import { randomUUID } from "expo-crypto";
import { useState } from "react";

/** Returns an id that stays the same across retries, and a function that replaces it. */
export function useRequestId() {
  const [requestId, setRequestId] = useState(() => randomUUID());
  return [requestId, () => setRequestId(randomUUID())];
}
