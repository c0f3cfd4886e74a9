import type { BiometricType } from "@joinery/platform/deviceAuthentication";
import { FingerprintIcon } from "phosphor-react-native/src/icons/Fingerprint";
import { ScanSmileyIcon } from "phosphor-react-native/src/icons/ScanSmiley";
import type { IconComponent } from "@/components/Icon";

export const BIOMETRIC_METHODS: Record<BiometricType, { label: string; icon: IconComponent }> = {
  faceId: { label: "Unlock with Face ID", icon: ScanSmileyIcon },
  touchId: { label: "Unlock with Touch ID", icon: FingerprintIcon },
  other: { label: "Unlock with biometrics", icon: FingerprintIcon },
};
