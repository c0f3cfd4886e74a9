import type { BaseDependencies } from "@joinery/core/createBaseServices";
import type { ServiceDependencies } from "@joinery/core/createServices";
import type { TranslateEngine } from "@joinery/platform/translateEngine";
import { ProviderFailure } from "@joinery/shared/providers/ProviderFailure";
import { Platform } from "react-native";
import { createFakeTranslateEngine } from "../providers/createFakeProviders";
import { createSwitchableProviders } from "../providers/createSwitchableProviders";
import { providerControls } from "./aiControlStores";
import { browserSystemEngine } from "./browserSystemEngine";

/** Downloads a pack the first time a language is used, which needs a connection, and then works offline. */
function createFakeOnDeviceEngine(
  { settingsStorage, networkStatus }: Pick<BaseDependencies, "settingsStorage" | "networkStatus">,
  getDownloadDurationMs: () => number,
): TranslateEngine {
  return {
    async translateText(request): Promise<string> {
      const storageKey = `dev.language-pack.${request.targetLanguage}`;
      if (!(await settingsStorage.getItem(storageKey))) {
        if (!networkStatus.isOnline()) throw new ProviderFailure("download_failed");
        request.onProgress?.("downloading");
        await new Promise((resolve) => setTimeout(resolve, getDownloadDurationMs()));
        await settingsStorage.setItem(storageKey, "installed");
        request.onProgress?.("translating");
      }
      return createFakeTranslateEngine("onDevice").translateText(request);
    },
  };
}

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
