import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

/** Hides the app in the app switcher, whose snapshot is taken before JavaScript can cover it. */
export const screenPrivacy = {
  enable: () =>
    Platform.OS === "ios"
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.preventScreenCaptureAsync(),
  disable: () =>
    Platform.OS === "ios"
      ? ScreenCapture.disableAppSwitcherProtectionAsync()
      : ScreenCapture.allowScreenCaptureAsync(),
};
