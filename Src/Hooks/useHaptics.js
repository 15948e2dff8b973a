import * as haptics from "../Services/Device/haptics";

export function useHaptics() {
  return haptics;
}
