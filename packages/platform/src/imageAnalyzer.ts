import type { GenerateRequest } from "./textGenerator";

export interface AnalyzeImageRequest extends GenerateRequest {
  image: { bytes: Uint8Array; mediaType: "image/jpeg" | "image/png" };
}

export interface ImageAnalyzer {
  /** Resolves to a complete, non-blank answer. A truncated or refused one rejects. */
  analyzeImage(request: AnalyzeImageRequest): Promise<string>;
}
