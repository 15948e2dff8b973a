import { useSelector } from "react-redux";

import { setUserBlocked, updateSettings } from "../Services/Firebase/userService";
import { selectPools } from "../Store/Selectors/poolSelectors";
import { useDependencies } from "./useDependencies";
import { useProfile, useUserId } from "./useSession";
import { useToast } from "./useToast";

/** The profile listener reports a change at once, and reverts it if the server refuses. */
export function useUpdateSettings() {
  const { firebase } = useDependencies();
  const { showError } = useToast();
  const userId = useUserId();
  return (settings) => updateSettings(firebase, userId, settings).catch(showError);
}

export function useSetUserBlocked() {
  const { firebase } = useDependencies();
  const { showError } = useToast();
  const userId = useUserId();
  return (blockedUserId, isBlocked) =>
    setUserBlocked(firebase, userId, { blockedUserId, isBlocked }).catch(showError);
}

/** `displayName` is null for a user who is in none of the listed pools. */
export function useBlockedUsers() {
  const pools = useSelector(selectPools);
  return useProfile().blockedUserIds.map((id) => ({
    id,
    displayName: pools.find((pool) => pool.displayNames[id])?.displayNames[id] ?? null,
  }));
}
