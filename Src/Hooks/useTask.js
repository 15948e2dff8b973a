import { useRef, useState } from "react";

import { callFunction } from "../Services/Firebase/callables";
import { translateError } from "../Utils/errors";
import { useDependencies } from "./useDependencies";
import { useLocale } from "./useLocale";

/** Tracks an asynchronous user action. `run` is ignored while a run is pending, as on a double tap. */
export function useTask(performTask, { onSuccess, onError } = {}) {
  const { t } = useLocale();
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ isPending: false, input: undefined, error: null });

  async function run(input) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isPending: true, input, error: null });
    try {
      const result = await performTask(input);
      setState({ isPending: false, input, error: null });
      onSuccess?.(result, input);
    } catch (error) {
      setState({ isPending: false, input, error });
      onError?.(error);
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, run, errorMessage: state.error && translateError(t, state.error) };
}

/** A task that passes the argument of `run` to a callable. */
export function useCallable(functionName, handlers) {
  const { firebase } = useDependencies();
  return useTask((data) => callFunction(firebase, functionName, data), handlers);
}
