import { httpsCallable } from "firebase/functions";

import { applyTimeout } from "../../Utils/errors";

export function callFunction({ functions }, functionName, data = {}) {
  // The SDK's own timeout starts only after it has fetched an ID token.
  return applyTimeout(httpsCallable(functions, functionName)(data)).then(
    (response) => response.data,
  );
}
