import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import {
  selectForegroundCount,
  selectIsAppVisible,
  selectIsLocked,
  selectIsLockEnabled,
} from "../Store/Selectors/sessionSelectors";
import { appUnlocked, authenticationChanged } from "../Store/Slices/runtimeSlice";
import { useDependencies } from "./useDependencies";
import { useLocale } from "./useLocale";
import { useUpdateSettings } from "./useSettings";
import { useTask } from "./useTask";

export const useIsLocked = () => useSelector(selectIsLocked);

/** Content is also concealed in the background, so no frame of it shows before the lock returns. */
export function useIsContentConcealed() {
  return useSelector((state) => selectIsLockEnabled(state) && !selectIsAppVisible(state));
}

/** A task that prompts for authentication, and passes its outcome to `onOutcome`. */
export function useAuthentication(onOutcome) {
  const { biometrics } = useDependencies();
  const { t } = useLocale();
  const dispatch = useDispatch();

  async function authenticateUser() {
    dispatch(authenticationChanged(true));
    try {
      const outcome = await biometrics.authenticate(t("lock.prompt"));
      if (outcome === "success") dispatch(appUnlocked());
      return outcome;
    } finally {
      dispatch(authenticationChanged(false));
    }
  }

  return useTask(authenticateUser, { onSuccess: onOutcome });
}

export function useLockSetting() {
  const { biometrics } = useDependencies();
  const updateSettings = useUpdateSettings();
  const isEnabled = useSelector(selectIsLockEnabled);
  const foregroundCount = useSelector(selectForegroundCount);
  const [availability, setAvailability] = useState("available");

  // The user may have enrolled in the system settings while the app was in the background.
  useEffect(() => {
    biometrics.getAvailability().then(setAvailability);
  }, [biometrics, foregroundCount]);

  const authentication = useAuthentication((outcome, lockEnabled) => {
    // Without a passcode the user got here by an emailed code, and may turn the lock off.
    if (outcome === "success" || (outcome === "noPasscode" && !lockEnabled)) {
      updateSettings({ lockEnabled });
    }
  });

  return { isEnabled, availability, setEnabled: authentication.run };
}
