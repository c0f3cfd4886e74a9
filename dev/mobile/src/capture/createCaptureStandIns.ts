import type { ServiceDependencies } from "@joinery/core/createServices";

export function createCaptureStandIns(
  _deviceDependencies: ServiceDependencies,
): Partial<ServiceDependencies> {
  return {};
}
