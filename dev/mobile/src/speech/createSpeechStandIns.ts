import type { ServiceDependencies } from "@joinery/core/createServices";

export function createSpeechStandIns(
  _deviceDependencies: ServiceDependencies,
): Partial<ServiceDependencies> {
  return {};
}
