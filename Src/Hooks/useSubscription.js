import { useEffect, useEffectEvent } from "react";
import { useErrorBoundary } from "react-error-boundary";

import { isPermissionDenied } from "../Utils/errors";
import { useDependencies } from "./useDependencies";

/** Returns a handler that shows the recovery screen for a listener that failed unexpectedly. */
export function useListenerErrorHandler(poolId) {
  const { firebase } = useDependencies();
  const { showBoundary } = useErrorBoundary();
  return (error) => {
    // Sign-out ends every listener, and leaving a pool ends that pool's.
    const isExpected = !firebase.auth.currentUser || (poolId && isPermissionDenied(error));
    if (!isExpected) showBoundary(error);
  };
}

/**
 * Runs the service function `subscribe` while mounted, and again when `parameters` change by value.
 * @param handlers `{ onData, onUnreachable? }`
 */
export function useSubscription(subscribe, parameters, handlers) {
  const { firebase } = useDependencies();
  const handleData = useEffectEvent(handlers.onData);
  const handleUnreachable = useEffectEvent(() => handlers.onUnreachable?.());
  const handleError = useEffectEvent(useListenerErrorHandler(parameters.poolId));
  const serializedParameters = JSON.stringify(parameters);

  useEffect(
    () =>
      subscribe(firebase, JSON.parse(serializedParameters), {
        onData: handleData,
        onUnreachable: handleUnreachable,
        onError: handleError,
      }),
    [firebase, subscribe, serializedParameters],
  );
}
