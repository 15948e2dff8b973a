import { REASON } from "@rondara/functions/domain/errors";
import { useDispatch } from "react-redux";

import { signInWithCode } from "../Services/Firebase/authService";
import { callFunction } from "../Services/Firebase/callables";
import { appUnlocked, underageRefusalChanged } from "../Store/Slices/runtimeSlice";
import { getRefusal } from "../Utils/errors";
import { useDependencies } from "./useDependencies";
import { useLocale } from "./useLocale";
import { useDeviceSettings, useSignOut } from "./useSession";
import { useTask } from "./useTask";

export function useRequestCode(handlers) {
  const { firebase } = useDependencies();
  const { language } = useLocale();
  return useTask((email) => callFunction(firebase, "requestCode", { email, language }), handlers);
}

export function useVerifyCode(email, handlers) {
  const { firebase } = useDependencies();
  const dispatch = useDispatch();
  return useTask(async (code) => {
    await signInWithCode(firebase, { email, code });
    // An emailed code proves identity, and is the way back in on a phone without a passcode.
    dispatch(appUnlocked());
  }, handlers);
}

export function useCompleteProfile() {
  const { firebase } = useDependencies();
  const dispatch = useDispatch();
  const signOut = useSignOut();
  const { language } = useLocale();
  const { timeZone } = useDeviceSettings();

  return useTask(
    (profile) =>
      callFunction(firebase, "completeProfile", { ...profile, locale: language, timeZone }),
    {
      onError(error) {
        if (getRefusal(error)?.reason !== REASON.UNDERAGE) return;
        dispatch(underageRefusalChanged(true));
        signOut();
      },
    },
  );
}

export function useDismissUnderageRefusal() {
  const dispatch = useDispatch();
  return () => dispatch(underageRefusalChanged(false));
}
