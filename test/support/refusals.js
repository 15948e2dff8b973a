/** Resolves with the `reason` of a refused call, or with "accepted". */
export function getOutcome(call) {
  return call.then(
    () => "accepted",
    (error) => error.reason ?? error.message,
  );
}
