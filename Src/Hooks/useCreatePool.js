import { useRef } from "react";
import { callFunction } from "../Services/Firebase/callables";
import { useDependencies } from "./useDependencies";
import { useRequestId } from "./useRequestId";
import { useDeviceSettings } from "./useSession";
import { useTask } from "./useTask";

/** A task that creates one draft however often it is retried, and resolves with its id. */
export function useCreatePool(handlers) {
  const { firebase } = useDependencies();
  const { timeZone } = useDeviceSettings();
  const [poolId] = useRequestId();
  const attemptCountRef = useRef(0);

  return useTask(async ({ terms, acceptedDisclaimer }) => {
    attemptCountRef.current += 1;
    await callFunction(firebase, "createPool", { poolId, terms, timeZone, acceptedDisclaimer });
    // An attempt whose response was lost may have created the pool with different terms.
    if (attemptCountRef.current > 1) await callFunction(firebase, "editTerms", { poolId, terms });
    return poolId;
  }, handlers);
}
