import type { AppSwitcher } from "@joinery/platform/appSwitcher";
import type { DeviceAuthentication } from "@joinery/platform/deviceAuthentication";
import type { MonotonicClock } from "@joinery/platform/monotonicClock";
import type { AccountService } from "../account/AccountService";
import { createLogger } from "../common/createLogger";
import type { BaseContext } from "../createBaseServices";
import { LockService } from "./LockService";
import { PasscodeManager } from "./PasscodeManager";
import { PasscodeSettingsService } from "./PasscodeSettingsService";
import { startAutoLock } from "./startAutoLock";
import { startSnapshotProtection } from "./startSnapshotProtection";

export interface LockDependencies {
  deviceAuthentication: DeviceAuthentication;
  monotonicClock: MonotonicClock;
  appSwitcher: AppSwitcher;
}

export interface LockServices {
  lock: LockService;
  passcodeSettings: PasscodeSettingsService;
  deviceAuthentication: Pick<DeviceAuthentication, "getCapabilities">;
}

export function createLockServices(
  context: BaseContext & LockDependencies & { account: Pick<AccountService, "verifyOwnerCode"> },
): LockServices {
  const dependencies = {
    ...context,
    logger: createLogger(context.logSink, "lock"),
    passcodes: new PasscodeManager(context),
  };
  const lock = new LockService(dependencies);
  startAutoLock({ ...dependencies, lock });
  startSnapshotProtection(dependencies);
  return {
    lock,
    passcodeSettings: new PasscodeSettingsService({ ...dependencies, lock }),
    deviceAuthentication: context.deviceAuthentication,
  };
}
