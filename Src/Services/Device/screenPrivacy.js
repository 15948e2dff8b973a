import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

/** Hides the app in the app switcher, whose snapshot is taken before JavaScript can cover it. */
export const screenPrivacy = Platform.select({
  ios: {
    enable: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    disable: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
  },
  android: {
    enable: () => ScreenCapture.preventScreenCaptureAsync(),
    disable: () => ScreenCapture.allowScreenCaptureAsync(),
  },
});
