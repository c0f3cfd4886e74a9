import type { PlanDependencies } from "@joinery/core/createAccessServices";
import type { ServiceDependencies } from "@joinery/core/createServices";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { FakeBilling } from "./FakeBilling";

export const fakeBilling = new FakeBilling(AsyncStorage);

export function createPlanStandIns({ networkStatus }: ServiceDependencies): PlanDependencies {
  networkStatus.subscribe((isOnline) => fakeBilling.controls.setState({ isOnline }));
  return { billing: fakeBilling, purchaseUpdates: fakeBilling.updates };
}
