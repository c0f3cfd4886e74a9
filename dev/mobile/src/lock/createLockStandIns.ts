import type { ServiceDependencies } from "@joinery/core/createServices";
import type { LockDependencies } from "@joinery/core/lock/createLockServices";
import { Platform } from "react-native";
import { browserDeviceAuthentication } from "./browserDeviceAuthentication";

export function createLockStandIns(
  _deviceDependencies: ServiceDependencies,
): Partial<LockDependencies> {
  if (Platform.OS !== "web") return {};
  return {
    deviceAuthentication: browserDeviceAuthentication,
    // A browser restarts `performance.now()` at each page load, and a device only at boot.
    monotonicClock: { getUptimeMs: () => performance.timeOrigin + performance.now() },
    appSwitcher: { setSnapshotObscured: async () => undefined },
  };
}
