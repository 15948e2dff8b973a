import * as LocalAuthentication from "expo-local-authentication";

export const biometrics = {
  /** Returns "available", "noHardware" or "notEnrolled". */
  async getAvailability() {
    if (!(await LocalAuthentication.hasHardwareAsync())) return "noHardware";
    return (await LocalAuthentication.isEnrolledAsync()) ? "available" : "notEnrolled";
  },

  /** Returns "success", "failed", or "noPasscode" when authentication can never succeed. */
  async authenticate(promptMessage) {
    const securityLevel = await LocalAuthentication.getEnrolledLevelAsync();
    if (securityLevel === LocalAuthentication.SecurityLevel.NONE) return "noPasscode";

    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
    });
    return success ? "success" : "failed";
  },
};
