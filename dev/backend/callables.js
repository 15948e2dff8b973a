import { getFunctionUrl } from "../settings.js";

/** Calls a callable as `user`, or signed out when `user` is null. A refusal throws with `reason`. */
export async function callFunction(user, functionName, data = {}) {
  const response = await fetch(getFunctionUrl(functionName), {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      ...(user && { Authorization: `Bearer ${user.idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
  const { result, error } = await response.json();
  if (error) {
    throw Object.assign(new Error(`${functionName}: ${error.message}`), error.details);
  }
  return result;
}
