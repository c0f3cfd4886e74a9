import type { ServiceDependencies } from "@joinery/core/createServices";

export function createAiStandIns(
  _deviceDependencies: ServiceDependencies,
): Partial<ServiceDependencies> {
  return {};
}
