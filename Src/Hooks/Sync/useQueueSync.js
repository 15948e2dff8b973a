import { useEffect, useEffectEvent } from "react";
import { useSelector, useStore } from "react-redux";

import { callFunction } from "../../Services/Firebase/callables";
import { startQueueProcessor } from "../../Store/queueProcessor";
import { selectIsAppVisible } from "../../Store/Selectors/sessionSelectors";
import { failureShown } from "../../Store/Slices/runtimeSlice";
import { translateError } from "../../Utils/errors";
import { useDependencies } from "../useDependencies";
import { useLocale } from "../useLocale";
import { ERROR_TOAST_DURATION_MS, useToast } from "../useToast";

/** Sends the action queue, and shows each failure as a toast once the user can see it. */
export function useQueueSync(persistor) {
  const { firebase } = useDependencies();
  const { t } = useLocale();
  const { showFailure } = useToast();
  const store = useStore();
  const failure = useSelector((state) => selectIsAppVisible(state) && state.runtime.failures[0]);

  useEffect(
    () =>
      startQueueProcessor({
        store,
        flushStorage: persistor.flush,
        sendEntry: (entry) => callFunction(firebase, "applyContributionAction", entry),
      }),
    [firebase, persistor, store],
  );

  const announceFailure = useEffectEvent(() =>
    showFailure(t("offline.notSaved", { cause: translateError(t, failure) })),
  );

  useEffect(() => {
    if (!failure) return undefined;
    announceFailure();
    const timer = setTimeout(() => store.dispatch(failureShown()), ERROR_TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [failure, store]);
}
