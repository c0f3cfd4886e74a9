import type { PasscodeStatus } from "@joinery/core/lock/PasscodeManager";
import type {
  AuthenticationCapabilities,
  BiometricType,
} from "@joinery/platform/deviceAuthentication";
import { useQuery } from "@tanstack/react-query";
import { FingerprintIcon } from "phosphor-react-native/src/icons/Fingerprint";
import { ScanSmileyIcon } from "phosphor-react-native/src/icons/ScanSmiley";
import { useEffect, useReducer } from "react";
import { useStore } from "zustand";
import type { IconComponent } from "@/components/Icon";
import { useServices } from "@/lib/services";

interface PasscodeStatusResult extends PasscodeStatus {
  loadError: Error | null;
  reloadStatus(): unknown;
}

export function usePasscodeStatus(): PasscodeStatusResult {
  const { lock } = useServices();
  const query = useQuery({
    queryKey: ["passcodeStatus"],
    queryFn: () => lock.loadPasscodeStatus(),
  });
  return { ...useStore(lock.passcodeStore), loadError: query.error, reloadStatus: query.refetch };
}

const TICK_INTERVAL_MS = 250;

/** Returns the seconds until the passcode can be entered again, or 0. */
export function useLockoutSecondCount(): number {
  const { lock } = useServices();
  const [, forceRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useStore(lock.passcodeStore, (status) => status.lockoutUptimeMs);
  const secondCount = Math.ceil(lock.getRemainingLockoutMs() / 1_000);
  const isLockedOut = secondCount > 0;
  useEffect(() => {
    if (!isLockedOut) return;
    const timer = setInterval(forceRender, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isLockedOut]);
  return secondCount;
}

export const BIOMETRIC_METHODS: Record<BiometricType, { label: string; icon: IconComponent }> = {
  faceId: { label: "Unlock with Face ID", icon: ScanSmileyIcon },
  touchId: { label: "Unlock with Touch ID", icon: FingerprintIcon },
  other: { label: "Unlock with biometrics", icon: FingerprintIcon },
};

const NO_CAPABILITIES = { hasScreenLock: false, biometricType: null };

/** Returns undefined while loading. Reloads when the user returns from the system settings. */
export function useAuthenticationCapabilities(): AuthenticationCapabilities | undefined {
  const { deviceAuthentication, appLifecycle } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ["authenticationCapabilities"],
    queryFn: () => deviceAuthentication.getCapabilities(),
  });
  useEffect(
    () => appLifecycle.subscribe((isForeground) => isForeground && refetch()),
    [appLifecycle, refetch],
  );
  return isError ? NO_CAPABILITIES : data;
}
