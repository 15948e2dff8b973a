import * as Clipboard from "expo-clipboard";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import { translateError } from "../Utils/errors";
import { useLocale } from "./useLocale";

export const ERROR_TOAST_DURATION_MS = 6000;
const TOAST_DURATION_MS = 3000;

function showToast(type, message) {
  Toast.show({
    type,
    text1: message,
    visibilityTime: type === "error" ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS,
    onShow: () => AccessibilityInfo.announceForAccessibility(message),
  });
}

export function useToast() {
  const { t } = useLocale();
  return {
    showSuccess: (message) => showToast("success", message),
    showInfo: (message) => showToast("info", message),
    showFailure: (message) => showToast("error", message),
    showError: (error) => showToast("error", translateError(t, error)),
  };
}

export function useCopyText() {
  const { t } = useLocale();
  return async (text) => {
    await Clipboard.setStringAsync(text);
    showToast("success", t("common.copied"));
  };
}
