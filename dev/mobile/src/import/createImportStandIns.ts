import type { ServiceDependencies } from "@joinery/core/createServices";

export function createImportStandIns(
  _deviceDependencies: ServiceDependencies,
): Partial<ServiceDependencies> {
  return {};
}
