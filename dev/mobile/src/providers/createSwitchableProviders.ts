import type { ProviderClients } from "@joinery/api-client/providers/createProviderClients";
import type { TranslateEngine } from "@joinery/platform/translateEngine";
import { mapCloudEngines } from "@joinery/shared/providers/catalog";
import { ProviderFailure } from "@joinery/shared/providers/ProviderFailure";
import type { StoreApi } from "zustand/vanilla";
import { createFakeProviders } from "./createFakeProviders";
import type { ProviderControls } from "./providerControls";

/** Returns clients that read `controls` on each call and then fail, or use a fake or `realClients`. */
export function createSwitchableProviders(
  realClients: ProviderClients,
  controls: Pick<StoreApi<ProviderControls>, "getState">,
): ProviderClients {
  const fakeClients = { ...realClients, ...createFakeProviders() };

  async function selectClients(provider: string): Promise<ProviderClients> {
    const { mode, forcedFailure, failureTarget, latencyMs } = controls.getState();
    const failure = failureTarget === "all" || failureTarget === provider ? forcedFailure : null;
    if (mode === "real" && !failure) return realClients;
    if (failure === "no_response") return new Promise(() => {});
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (failure) throw new ProviderFailure(failure);
    return fakeClients;
  }

  return {
    cloudTranslateEngines: mapCloudEngines<TranslateEngine>((engine) => ({
      translateText: async (request) =>
        (await selectClients(engine)).cloudTranslateEngines[engine].translateText(request),
    })),
    textGenerator: {
      generateText: async (request) =>
        (await selectClients(request.provider)).textGenerator.generateText(request),
    },
    imageAnalyzer: {
      analyzeImage: async (request) =>
        (await selectClients(request.provider)).imageAnalyzer.analyzeImage(request),
    },
    voiceSynth: {
      synthesizeSpeech: async (request) =>
        (await selectClients("gemini")).voiceSynth.synthesizeSpeech(request),
    },
    aacEncoder: realClients.aacEncoder,
  };
}
