import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import { screenPrivacy } from "./screenPrivacy";

jest.mock("expo-screen-capture");

afterEach(() => jest.restoreAllMocks());

it.each([
  ["ios", "enable", ScreenCapture.enableAppSwitcherProtectionAsync, [1]],
  ["ios", "disable", ScreenCapture.disableAppSwitcherProtectionAsync, []],
  ["android", "enable", ScreenCapture.preventScreenCaptureAsync, []],
  ["android", "disable", ScreenCapture.allowScreenCaptureAsync, []],
])("calls the %s function for %s", (platform, method, expectedFunction, expectedArguments) => {
  jest.replaceProperty(Platform, "OS", platform);

  screenPrivacy[method]();

  expect(expectedFunction).toHaveBeenCalledWith(...expectedArguments);
});
