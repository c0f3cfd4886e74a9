import type { UploadBody } from "./requestBody";

export interface AacEncoder {
  /** Converts a mono 16-bit WAV file to AAC-LC in an MP4 container (`.m4a`, `audio/mp4`). */
  encodeAac(request: { wavFile: UploadBody; signal: AbortSignal }): Promise<Uint8Array>;
}
