import type { AppSwitcher } from "@joinery/platform/appSwitcher";
import type { Billing, PurchaseUpdates } from "@joinery/platform/billing";
import type { DeviceAuthentication } from "@joinery/platform/deviceAuthentication";
import type { MonotonicClock } from "@joinery/platform/monotonicClock";
import type { AccountService } from "./account/AccountService";
import { createLogger } from "./common/createLogger";
import type { BaseContext } from "./createBaseServices";
import { LockService } from "./lock/LockService";
import { PasscodeManager } from "./lock/PasscodeManager";
import { PasscodeSettingsService } from "./lock/PasscodeSettingsService";
import { startAutoLock } from "./lock/startAutoLock";
import { startSnapshotProtection } from "./lock/startSnapshotProtection";
import { AutoCopyService, autoCopySettingsSchema } from "./output/AutoCopyService";
import { SubscriptionService } from "./plans/SubscriptionService";
import { createPersistedStore } from "./settings/createPersistedStore";

export interface PlanDependencies {
  billing: Billing;
  purchaseUpdates: PurchaseUpdates;
}

export interface PlanServices {
  subscription: SubscriptionService;
  autoCopy: AutoCopyService;
}

export async function createPlanServices(
  context: BaseContext & PlanDependencies,
): Promise<PlanServices> {
  const { appLifecycle, networkStatus, purchaseUpdates, settingsStorage } = context;
  const logger = createLogger(context.logSink, "plans");
  const subscription = new SubscriptionService({ ...context, logger });
  const refreshInForeground = (): void => {
    if (appLifecycle.isForeground()) void subscription.refreshEntitlement();
  };
  for (const source of [appLifecycle, networkStatus, purchaseUpdates])
    source.subscribe(refreshInForeground);
  // Launch does not wait for the store.
  refreshInForeground();

  const settings = await createPersistedStore(settingsStorage, "autoCopy", autoCopySettingsSchema);
  return { subscription, autoCopy: new AutoCopyService(settings, context) };
}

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
  context: BaseContext &
    LockDependencies & { account: Pick<AccountService, "store" | "verifyOwnerCode"> },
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
