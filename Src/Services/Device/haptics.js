import * as Haptics from "expo-haptics";

export function playSuccessHaptic() {
  return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playErrorHaptic() {
  return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}

export function playSelectionHaptic() {
  return Haptics.selectionAsync();
}
