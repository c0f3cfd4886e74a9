import type { Billing, PurchaseUpdates } from "@joinery/platform/billing";
import { createLogger } from "../common/createLogger";
import type { BaseContext } from "../createBaseServices";
import { createPersistedStore } from "../settings/createPersistedStore";
import { AutoCopyService, autoCopySettingsSchema } from "./AutoCopyService";
import { SubscriptionService } from "./SubscriptionService";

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
