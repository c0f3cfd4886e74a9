import type {
  AuthenticationCapabilities,
  BiometricType,
  DeviceAuthentication,
} from "@joinery/platform/deviceAuthentication";
import {
  AuthenticationType,
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  type LocalAuthenticationOptions,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import { Platform } from "react-native";

async function getBiometricType(): Promise<BiometricType | null> {
  if (!(await isEnrolledAsync())) return null;
  if (Platform.OS !== "ios") return "other";
  const types = await supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? "faceId" : "touchId";
}

async function showPrompt(options: LocalAuthenticationOptions): Promise<boolean> {
  const result = await authenticateAsync(options);
  // Android refuses every prompt with `app_cancel` while an earlier one has not called back.
  if (!result.success && result.error === "app_cancel" && Platform.OS === "android")
    await cancelAuthenticate();
  return result.success;
}

export const deviceAuthentication: DeviceAuthentication = {
  async getCapabilities(): Promise<AuthenticationCapabilities> {
    const [level, biometricType] = await Promise.all([getEnrolledLevelAsync(), getBiometricType()]);
    return { hasScreenLock: level !== SecurityLevel.NONE, biometricType };
  },
  authenticateWithBiometrics: (promptMessage) =>
    showPrompt({
      promptMessage,
      disableDeviceFallback: true,
      cancelLabel: "Use passcode",
      // An empty label removes the second button on iOS.
      fallbackLabel: "",
    }),
  authenticateWithScreenLock: (promptMessage) => showPrompt({ promptMessage }),
};
