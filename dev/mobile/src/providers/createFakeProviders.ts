import type { ProviderClients } from "@joinery/api-client/providers/createProviderClients";
import type { TranslateEngine } from "@joinery/platform/translateEngine";
import {
  mapCloudEngines,
  PROVIDER_NAMES,
  type TranslateEngineId,
} from "@joinery/shared/providers/catalog";
import { synthesizeTones } from "./synthesizeTones";

/** The AAC encoder is our own backend and calls no provider, so it has no fake. */
type FakeProviders = Omit<ProviderClients, "aacEncoder">;

const SUBJECT_LENGTH = 32;

function extractSubject(prompt: string): string {
  return Array.from(prompt.trim().replace(/\s+/g, " ")).slice(0, SUBJECT_LENGTH).join("").trim();
}

/** Prefixes the text with the engine and language: "DeepL ja: Hello". */
export function createFakeTranslateEngine(engine: TranslateEngineId): TranslateEngine {
  return {
    translateText: async ({ text, targetLanguage }) =>
      `${PROVIDER_NAMES[engine]} ${targetLanguage}: ${text}`,
  };
}

/** Creates fakes that answer at once, with results that depend only on the request. */
export function createFakeProviders(): FakeProviders {
  return {
    cloudTranslateEngines: mapCloudEngines(createFakeTranslateEngine),
    textGenerator: {
      async generateText({ prompt, responseFormat }): Promise<string> {
        const lines = ["Notes on", "Ideas for", "A study of"].map(
          (prefix) => `${prefix} ${extractSubject(prompt)}`,
        );
        return responseFormat ? JSON.stringify({ titles: lines }) : lines.join("\n");
      },
    },
    imageAnalyzer: {
      analyzeImage: async ({ prompt, image }) =>
        `A photo of ${image.bytes.length} bytes\nIn answer to: ${extractSubject(prompt)}`,
    },
    voiceSynth: {
      synthesizeSpeech: async ({ script, style }) =>
        synthesizeTones(
          script.kind === "monologue"
            ? [script]
            : script.turns.map(({ speaker, text }) => ({ voice: script.voices[speaker], text })),
          style,
        ),
    },
  };
}
