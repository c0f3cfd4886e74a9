import type { ServiceDependencies } from "@joinery/core/createServices";
import type { PlanDependencies } from "@joinery/core/plans/createPlanServices";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { FakeBilling } from "./FakeBilling";

export const fakeBilling = new FakeBilling(AsyncStorage);

export function createPlanStandIns(_deviceDependencies: ServiceDependencies): PlanDependencies {
  return { billing: fakeBilling, purchaseUpdates: fakeBilling.updates };
}
