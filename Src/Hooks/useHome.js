import { CLOSED_LISTING_DURATION_MS } from "@rondara/functions/domain/pools";
import { useDispatch, useSelector } from "react-redux";

import {
  selectClosedPools,
  selectNextPayment,
  selectNextPot,
  selectRunningPools,
  selectTasks,
} from "../Store/Selectors/homeSelectors";
import {
  selectActivePools,
  selectApplications,
  selectHasLoadedHome,
} from "../Store/Selectors/poolSelectors";
import { olderPoolsRequested } from "../Store/Slices/homeSlice";
import { useNow, useProfile } from "./useSession";

export const useHasLoadedHome = () => useSelector(selectHasLoadedHome);
export const useActivePools = () => useSelector(selectActivePools);
export const useNextPayment = () => useSelector(selectNextPayment);
export const useNextPot = () => useSelector(selectNextPot);

export function useAreNotificationsOff() {
  return useSelector(({ runtime }) => ![null, "granted"].includes(runtime.notificationPermission));
}

/** True while a join request or a swap request of the pool awaits the user's answer. */
export function useHasMemberTasks(poolId) {
  return useSelector((state) =>
    selectTasks(state).some(
      ({ pool, type }) => pool.id === poolId && (type === "swap" || type === "joinRequests"),
    ),
  );
}

export function useHome() {
  const dispatch = useDispatch();
  const accountAgeMs = useNow() - useProfile().createdAt;
  const showsOlderPools = useSelector((state) => state.home.showsOlderPools);
  return {
    tasks: useSelector(selectTasks),
    applications: useSelector(selectApplications),
    runningPools: useSelector(selectRunningPools),
    closedPools: useSelector(selectClosedPools),
    mayHaveOlderPools: !showsOlderPools && accountAgeMs > CLOSED_LISTING_DURATION_MS,
    loadOlderPools: () => dispatch(olderPoolsRequested()),
  };
}
