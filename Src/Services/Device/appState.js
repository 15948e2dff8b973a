import { AppState } from "react-native";

export const appState = {
  /** `onChange` receives "active", "inactive" or "background". */
  subscribe(onChange) {
    const subscription = AppState.addEventListener("change", onChange);
    return () => subscription.remove();
  },
};
