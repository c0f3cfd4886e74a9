export type BiometricType = "faceId" | "touchId" | "other";

export interface AuthenticationCapabilities {
  hasScreenLock: boolean;
  /** Null when no biometric credential is enrolled. */
  biometricType: BiometricType | null;
}

/** The system's authentication prompts. Each resolves to false when it is denied or canceled. */
export interface DeviceAuthentication {
  getCapabilities(): Promise<AuthenticationCapabilities>;
  authenticateWithBiometrics(promptMessage: string): Promise<boolean>;
  /** Accepts biometrics or the device's own passcode. */
  authenticateWithScreenLock(promptMessage: string): Promise<boolean>;
}
