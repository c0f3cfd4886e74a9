import { createProviderClients } from "@joinery/api-client/providers/createProviderClients";
import { uploadFromTemporaryFile } from "@joinery/core/common/uploadFromTemporaryFile";
import { createProviderServices } from "@joinery/core/createProviderServices";
import type { AnalyzeImageRequest } from "@joinery/platform/imageAnalyzer";
import type { GenerateRequest } from "@joinery/platform/textGenerator";
import type { TranslateRequest } from "@joinery/platform/translateEngine";
import type { SpeechScript } from "@joinery/platform/voiceSynth";
import {
  type AiProviderId,
  type CloudEngineId,
  DEFAULT_MODELS,
  PROVIDER_IDS,
} from "@joinery/shared/providers/catalog";
import { createTestDevice, launchTestApp } from "../support/createTestDevice";

export const KEY_PREFIX = "provider-secret-";

export type ProviderApp = Awaited<ReturnType<typeof launchProviderApp>>;

/** Launches an app whose key for each provider is `KEY_PREFIX` and the provider's id. */
export async function launchProviderApp(apiUrl: string, clients = createProviderClients(apiUrl)) {
  const app = await launchTestApp({ ...createTestDevice(), apiUrl });
  const { providerKeys, providerCalls } = createProviderServices(app);
  for (const provider of PROVIDER_IDS) await providerKeys.saveKey(provider, KEY_PREFIX + provider);

  return {
    ...app,
    providerKeys,
    translateText(engine: CloudEngineId, { signal, ...request }: Partial<TranslateRequest> = {}) {
      const fields = { text: "Hello", targetLanguage: "ja", ...request };
      return providerCalls.runProviderCall(
        engine,
        (call) => clients.cloudTranslateEngines[engine].translateText({ ...fields, ...call }),
        signal,
      );
    },
    generateText(provider: AiProviderId, request: Partial<GenerateRequest> = {}) {
      const fields = { provider, model: DEFAULT_MODELS[provider], prompt: "Hello", ...request };
      return providerCalls.runProviderCall(
        provider,
        (call) => clients.textGenerator.generateText({ ...fields, ...call }),
        request.signal,
      );
    },
    analyzeImage(provider: AiProviderId, image: AnalyzeImageRequest["image"]) {
      const fields = { provider, model: DEFAULT_MODELS[provider], prompt: "Describe it", image };
      return providerCalls.runProviderCall(provider, (call) =>
        clients.imageAnalyzer.analyzeImage({ ...fields, ...call }),
      );
    },
    synthesizeSpeech: (script: SpeechScript, style?: string) =>
      providerCalls.runProviderCall("gemini", (call) =>
        clients.voiceSynth.synthesizeSpeech({ ...call, script, style }),
      ),
    encodeAac: (wavBytes: Uint8Array, signal?: AbortSignal) =>
      uploadFromTemporaryFile(app, wavBytes, (wavFile) =>
        providerCalls.runEncoderCall(
          (call) => clients.aacEncoder.encodeAac({ ...call, wavFile }),
          signal,
        ),
      ),
  };
}
