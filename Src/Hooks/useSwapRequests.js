import { isSwapUndecided } from "@rondara/functions/domain/swaps";
import { useState } from "react";
import { useSelector } from "react-redux";

import { subscribeToRecentSwaps } from "../Services/Firebase/poolService";
import { selectSwapRequests } from "../Store/Selectors/poolSelectors";
import { useNow, useUserId } from "./useSession";
import { useSubscription } from "./useSubscription";

/** The pool's undecided requests that involve the user. */
export function useUndecidedSwapRequests(poolId) {
  const now = useNow();
  return useSelector(selectSwapRequests).filter(
    (swapRequest) => swapRequest.poolId === poolId && isSwapUndecided(swapRequest, now),
  );
}

/** The user's latest requests in the pool that were decided or have expired. */
export function useClosedSwapRequests(poolId) {
  const now = useNow();
  const userId = useUserId();
  const [swapRequests, setSwapRequests] = useState([]);
  useSubscription(subscribeToRecentSwaps, { poolId, userId }, { onData: setSwapRequests });
  return swapRequests.filter((swapRequest) => !isSwapUndecided(swapRequest, now));
}
