import { useEffect, useReducer } from "react";
import { useStore } from "zustand";
import { useServices } from "@/lib/services";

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
