import { toBase64 } from "@exodus/bytes/base64.js";
import type { AacEncoder } from "@joinery/platform/aacEncoder";
import type { ImageAnalyzer } from "@joinery/platform/imageAnalyzer";
import type { TextGenerator } from "@joinery/platform/textGenerator";
import type { TranslateEngine } from "@joinery/platform/translateEngine";
import type { VoiceSynth } from "@joinery/platform/voiceSynth";
import { type CloudEngineId, mapCloudEngines } from "@joinery/shared/providers/catalog";
import { MAX_AAC_INPUT_BYTES, MAX_ANALYZED_IMAGE_BYTES } from "@joinery/shared/providers/limits";
import { PROVIDER_KEY_HEADER, textResponseSchema } from "@joinery/shared/providers/payloads";
import type { AxiosRequestConfig } from "axios";
import { ApiError } from "../ApiError";
import { createHttpClient, parseResponseBody } from "../createHttpClient";
import { createUploadConfig } from "../sendRequest";

export interface ProviderClients {
  cloudTranslateEngines: Record<CloudEngineId, TranslateEngine>;
  textGenerator: TextGenerator;
  imageAnalyzer: ImageAnalyzer;
  voiceSynth: VoiceSynth;
  aacEncoder: AacEncoder;
}

interface ProviderRequest {
  apiKey?: string;
  signal: AbortSignal;
}

/** The key travels in a header and the remaining fields form the body. */
function buildRequestConfig<Request extends ProviderRequest>(
  url: string,
  { apiKey, signal, ...data }: Request,
): AxiosRequestConfig {
  return { method: "POST", url, data, signal, headers: { [PROVIDER_KEY_HEADER]: apiKey } };
}

/** Saves the upload of a body that the server would refuse. */
function assertUploadSize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) throw new ApiError({ code: "payload_too_large", status: 413 });
}

/** Creates the clients of our API's provider routes. They send no session token. */
export function createProviderClients(apiUrl: string): ProviderClients {
  const httpClient = createHttpClient(apiUrl);

  async function requestText(config: AxiosRequestConfig): Promise<string> {
    return parseResponseBody(textResponseSchema, (await httpClient.request(config)).data).text;
  }

  async function requestAudio(config: AxiosRequestConfig): Promise<Uint8Array> {
    const response = await httpClient.request({ ...config, responseType: "arraybuffer" });
    if (!String(response.headers["content-type"]).startsWith("audio/"))
      throw new ApiError({ code: "invalid_response", status: response.status });
    return new Uint8Array(response.data);
  }

  return {
    cloudTranslateEngines: mapCloudEngines<TranslateEngine>((provider) => ({
      translateText: (request) =>
        requestText(buildRequestConfig("/providers/translate", { ...request, provider })),
    })),
    textGenerator: {
      generateText: (request) => requestText(buildRequestConfig("/providers/generate", request)),
    },
    imageAnalyzer: {
      async analyzeImage({ image: { bytes, mediaType }, ...request }): Promise<string> {
        assertUploadSize(bytes.length, MAX_ANALYZED_IMAGE_BYTES);
        const image = { mediaType, base64: toBase64(bytes) };
        return requestText(buildRequestConfig("/providers/analyze-image", { ...request, image }));
      },
    },
    voiceSynth: {
      synthesizeSpeech: (request) => requestAudio(buildRequestConfig("/providers/speech", request)),
    },
    aacEncoder: {
      async encodeAac({ wavFile, signal }): Promise<Uint8Array> {
        assertUploadSize(wavFile.byteCount, MAX_AAC_INPUT_BYTES);
        const config = createUploadConfig(wavFile, "audio/wav");
        return requestAudio({ ...config, method: "POST", url: "/audio/aac", signal });
      },
    },
  };
}
