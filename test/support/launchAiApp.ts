import { createAiServices, createProviderServices } from "@joinery/core/createProviderServices";
import type { AnalyzeImageRequest } from "@joinery/platform/imageAnalyzer";
import type { GenerateRequest } from "@joinery/platform/textGenerator";
import type { TranslateRequest } from "@joinery/platform/translateEngine";
import { mapCloudEngines, PROVIDER_IDS, type ProviderId } from "@joinery/shared/providers/catalog";
import { vi } from "vitest";
import { createTestDevice, launchTestApp } from "./createTestDevice";

export const TEST_PHOTO = {
  bytes: Uint8Array.of(1, 2, 3),
  width: 1,
  height: 1,
  uri: "encoded.jpg",
  extension: "jpg" as const,
};

/** Starts the AI services with mock functions as providers. All seven engines share `translateText`. */
export async function launchAiApp({
  device = createTestDevice(),
  providersWithKeys = PROVIDER_IDS as readonly ProviderId[],
} = {}) {
  const app = await launchTestApp(device);
  const mocks = {
    translateText: vi.fn(async ({ text }: TranslateRequest) => text.toUpperCase()),
    generateText: vi.fn(
      async ({ responseFormat }: GenerateRequest): Promise<string> =>
        responseFormat ? '{"titles": ["One", "Two", "Three"]}' : "One\nTwo\nThree",
    ),
    analyzeImage: vi.fn(async (_request: AnalyzeImageRequest) => "A harbor at dusk"),
    pickPhotos: vi.fn(async () => ["original.heic"]),
    encodeImage: vi.fn(async () => TEST_PHOTO),
  };
  const providerServices = createProviderServices(app);
  const aiServices = await createAiServices({
    ...app,
    ...providerServices,
    cloudTranslateEngines: mapCloudEngines(() => mocks),
    deviceTranslateEngines: { system: mocks, onDevice: mocks },
    textGenerator: mocks,
    imageAnalyzer: mocks,
    photoPicker: mocks,
    imageEncoder: mocks,
  });
  for (const provider of providersWithKeys)
    await providerServices.providerKeys.saveKey(provider, `${provider}-key`);
  return { ...app, ...providerServices, ...aiServices, device, mocks };
}
