import type { LockDependencies } from "@joinery/core/lock/createLockServices";
import { appSwitcher } from "./appSwitcher";
import { deviceAuthentication } from "./deviceAuthentication";

export function createLockAdapters(): LockDependencies {
  return {
    appSwitcher,
    deviceAuthentication,
    // React Native counts from the device's boot, so the value continues across a relaunch.
    monotonicClock: { getUptimeMs: () => performance.now() },
  };
}
