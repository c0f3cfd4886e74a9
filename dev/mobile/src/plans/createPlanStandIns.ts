import type { ServiceDependencies } from "@joinery/core/createServices";

export function createPlanStandIns(
  _deviceDependencies: ServiceDependencies,
): Partial<ServiceDependencies> {
  return {};
}
