import { useEffect, useEffectEvent } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { useDispatch } from "react-redux";

import { refreshOwnMembership } from "../Store/thunks";
import { isPermissionDenied } from "../Utils/errors";
import { useDependencies } from "./useDependencies";

/** Returns a handler that shows the recovery screen for a listener that failed unexpectedly. */
export function useListenerErrorHandler(poolId) {
  const { firebase } = useDependencies();
  const { showBoundary } = useErrorBoundary();
  const dispatch = useDispatch();
  return (error) => {
    // Sign-out ends every listener.
    if (!firebase.auth.currentUser) return;
    if (poolId && isPermissionDenied(error)) {
      dispatch(refreshOwnMembership(poolId)).catch(showBoundary);
    } else {
      showBoundary(error);
    }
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
