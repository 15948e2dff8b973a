import { useEffect, useEffectEvent } from "react";
import { useDispatch, useSelector } from "react-redux";

import { subscribeToProfile } from "../../Services/Firebase/userService";
import { serverBecameUnreachable } from "../../Store/Slices/runtimeSlice";
import { profileReceived } from "../../Store/Slices/sessionSlice";
import { useLocale } from "../useLocale";
import { useDeviceSettings, useIsOnline, useProfile, useSignOut, useUserId } from "../useSession";
import { useUpdateSettings } from "../useSettings";
import { useSubscription } from "../useSubscription";

/** Listens to the users document, and writes this device's language and time zone to it. */
export function useProfileSync() {
  const dispatch = useDispatch();
  const signOut = useSignOut();
  const updateSettings = useUpdateSettings();
  const userId = useUserId();
  const profile = useProfile();
  const { language } = useLocale();
  const { timeZone } = useDeviceSettings();
  const isLanguageUnsynced = useSelector((state) => state.device.isLanguageUnsynced);
  const canWrite = useIsOnline() && profile !== null;

  useSubscription(
    subscribeToProfile,
    { userId },
    {
      // A document that disappears belongs to a deleted account.
      onData: (received) =>
        profile && !received ? signOut() : dispatch(profileReceived(received)),
      onUnreachable: () => dispatch(serverBecameUnreachable()),
    },
  );

  const writeDeviceSettings = useEffectEvent(() => {
    if (isLanguageUnsynced) updateSettings({ locale: language });
    if (profile.timeZone !== timeZone) updateSettings({ timeZone });
  });

  // Does not depend on the profile, or two devices in different zones would overwrite each other.
  useEffect(() => {
    if (canWrite) writeDeviceSettings();
  }, [canWrite, isLanguageUnsynced, language, timeZone]);
}
