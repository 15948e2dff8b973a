import * as LocalAuthentication from "expo-local-authentication";

import { biometrics } from "./biometrics";

jest.mock("expo-local-authentication");

const { NONE, SECRET } = LocalAuthentication.SecurityLevel;

it.each([
  [false, false, "noHardware"],
  [true, false, "notEnrolled"],
  [true, true, "available"],
])("reads hardware=%s, enrolled=%s as %s", async (hasHardware, isEnrolled, expected) => {
  LocalAuthentication.hasHardwareAsync.mockResolvedValue(hasHardware);
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);

  expect(await biometrics.getAvailability()).toBe(expected);
});

it("allows the passcode fallback", async () => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(SECRET);
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

  await biometrics.authenticate("Prompt");

  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: "Prompt",
    disableDeviceFallback: false,
  });
});

it.each([
  [SECRET, "failed"],
  [NONE, "noPasscode"],
])("reports an unsuccessful prompt at security level %d as %s", async (level, expected) => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false });

  expect(await biometrics.authenticate("Prompt")).toBe(expected);
});
