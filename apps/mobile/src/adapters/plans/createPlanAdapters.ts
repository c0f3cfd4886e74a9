import type { PlanDependencies } from "@joinery/core/plans/createPlanServices";

export function createPlanAdapters(): PlanDependencies {
  return {};
}
