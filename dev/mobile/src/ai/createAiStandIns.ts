import type { ServiceDependencies } from "@joinery/core/createServices";
import type { TranslateEngine } from "@joinery/platform/translateEngine";
import { Platform } from "react-native";
import { createSwitchableProviders } from "../providers/createSwitchableProviders";
import { providerControls } from "./aiControlStores";
import { browserSystemEngine } from "./browserSystemEngine";
import { createFakeOnDeviceEngine } from "./createFakeOnDeviceEngine";

const DOWNLOAD_LATENCY_FACTOR = 6;

/** In a browser, `realEngine` reports that the device lacks it. */
function createSwitchableEngine(
  fakeEngine: TranslateEngine,
  realEngine: TranslateEngine,
): TranslateEngine {
  return {
    translateText: (request) =>
      (providerControls.getState().hasDeviceEngines ? fakeEngine : realEngine).translateText(
        request,
      ),
  };
}

export function createAiStandIns(
  deviceDependencies: ServiceDependencies,
): Partial<ServiceDependencies> {
  const providers = createSwitchableProviders(deviceDependencies, providerControls);
  if (Platform.OS !== "web") return providers;
  const { system, onDevice } = deviceDependencies.deviceTranslateEngines;
  const fakeOnDeviceEngine = createFakeOnDeviceEngine(
    deviceDependencies,
    () => providerControls.getState().latencyMs * DOWNLOAD_LATENCY_FACTOR,
  );
  return {
    ...providers,
    deviceTranslateEngines: {
      system: createSwitchableEngine(browserSystemEngine, system),
      onDevice: createSwitchableEngine(fakeOnDeviceEngine, onDevice),
    },
  };
}
