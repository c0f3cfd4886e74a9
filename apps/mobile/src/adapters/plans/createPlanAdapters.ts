import { createLogger } from "@joinery/core/common/createLogger";
import type { PlanDependencies } from "@joinery/core/plans/createPlanServices";
import { StoreBilling } from "@joinery/core/plans/StoreBilling";
import type { NativeStore } from "@joinery/platform/nativeStore";
import { requireOptionalNativeModule } from "expo";

export function createPlanAdapters(): PlanDependencies {
  const nativeStore = requireOptionalNativeModule<NativeStore>("StoreBilling");
  return {
    billing: new StoreBilling(nativeStore, createLogger(console, "billing")),
    purchaseUpdates: {
      subscribe: (listener) => void nativeStore?.addListener("onPurchasesUpdated", listener),
    },
  };
}
