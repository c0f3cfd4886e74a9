import type { ServiceDependencies } from "@joinery/core/createServices";

export function createLockStandIns(
  _deviceDependencies: ServiceDependencies,
): Partial<ServiceDependencies> {
  return {};
}
