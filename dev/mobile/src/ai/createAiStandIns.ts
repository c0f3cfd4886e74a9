import type { ServiceDependencies } from "@joinery/core/createServices";
import { createSwitchableProviders } from "../providers/createSwitchableProviders";
import { providerControls } from "./aiControlStores";

export function createAiStandIns(
  deviceDependencies: ServiceDependencies,
): Partial<ServiceDependencies> {
  return createSwitchableProviders(deviceDependencies, providerControls);
}
