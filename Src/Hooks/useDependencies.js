import { createContext, useContext } from "react";

export const DependenciesContext = createContext(null);

/** Returns the configuration, Firebase clients and device adapters that the entry point passed in. */
export function useDependencies() {
  return useContext(DependenciesContext);
}
