import { useDispatch, useSelector } from "react-redux";

import { selectQueueEntries } from "../Store/Selectors/contributionSelectors";
import {
  selectDeviceSettings,
  selectIsOnline,
  selectNow,
  selectProfile,
  selectToday,
  selectUserId,
} from "../Store/Selectors/sessionSelectors";
import { signOut } from "../Store/thunks";

export const useUserId = () => useSelector(selectUserId);
export const useProfile = () => useSelector(selectProfile);
export const useIsOnline = () => useSelector(selectIsOnline);
export const useNow = () => useSelector(selectNow);
export const useToday = () => useSelector(selectToday);
export const useDeviceSettings = () => useSelector(selectDeviceSettings);
export const useQueuedActionCount = () => useSelector((state) => selectQueueEntries(state).length);

/** Returns "underage", "signedOut", "loading", "needsProfile" or "ready". */
export function useSessionStage() {
  return useSelector(({ session, runtime }) => {
    if (runtime.wasRefusedAsUnderage) return "underage";
    if (!session.userId) return "signedOut";
    if (session.profile) return "ready";
    return session.isProfileMissing ? "needsProfile" : "loading";
  });
}

export function useSignOut() {
  const dispatch = useDispatch();
  return () => dispatch(signOut());
}
