import type {
  AuthenticationCapabilities,
  BiometricType,
  DeviceAuthentication,
} from "@joinery/platform/deviceAuthentication";
import {
  AuthenticationType,
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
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

export const deviceAuthentication: DeviceAuthentication = {
  async getCapabilities(): Promise<AuthenticationCapabilities> {
    const [level, biometricType] = await Promise.all([getEnrolledLevelAsync(), getBiometricType()]);
    return { hasScreenLock: level !== SecurityLevel.NONE, biometricType };
  },
  async authenticateWithBiometrics(promptMessage): Promise<boolean> {
    const result = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: true,
      cancelLabel: "Use passcode",
      // An empty label removes the second button on iOS.
      fallbackLabel: "",
    });
    return result.success;
  },
  authenticateWithScreenLock: async (promptMessage) =>
    (await authenticateAsync({ promptMessage })).success,
};
