import { availableParallelism } from "node:os";
import { AAC_TIMEOUT_MS, MAX_AAC_INPUT_BYTES } from "@joinery/shared/providers/limits";
import { type PcmAudio, parseWav } from "@joinery/shared/providers/wav";
import pLimit from "p-limit";
import { assertClientConnected } from "../common/assertClientConnected";
import { HttpError } from "../common/HttpError";
import { createBodyTooLargeError } from "../common/limitBody";
import { encodeAac } from "./encodeAac";

/** Counts exports that are uploading, waiting or encoding, since each holds its input in memory. */
export const MAX_ACTIVE_EXPORT_COUNT = 6;
const SAMPLE_RATES = [22_050, 24_000, 32_000, 44_100, 48_000];

/** Copies each chunk on arrival, because one large concatenation would block the event loop. */
async function readBody({ headers, body }: Request, signal: AbortSignal): Promise<Uint8Array> {
  const capacity = Number(headers.get("Content-Length") ?? MAX_AAC_INPUT_BYTES);
  if (capacity > MAX_AAC_INPUT_BYTES) throw createBodyTooLargeError(MAX_AAC_INPUT_BYTES);
  const bytes = new Uint8Array(capacity);
  let byteCount = 0;
  const sink = new WritableStream<Uint8Array>({
    write(chunk): void {
      if (byteCount + chunk.length > capacity) throw createBodyTooLargeError(MAX_AAC_INPUT_BYTES);
      bytes.set(chunk, byteCount);
      byteCount += chunk.length;
    },
  });
  // Canceling the body would close the socket before the error response is sent.
  await body?.pipeTo(sink, { signal, preventCancel: true });
  return bytes.subarray(0, byteCount);
}

function parseEncodableWav(wavBytes: Uint8Array): PcmAudio {
  const audio = parseWav(wavBytes);
  if (audio?.pcmBytes.length && SAMPLE_RATES.includes(audio.sampleRate)) return audio;
  throw new HttpError(
    400,
    "invalid_request",
    `body: expected a non-empty mono 16-bit PCM WAV file at ${SAMPLE_RATES.join(", ")} Hz`,
  );
}

export class AacExportService {
  private activeExportCount = 0;
  /** Leaves at least one core to the event loop where there are two or more. */
  private readonly limitEncodings = pLimit(availableParallelism() > 2 ? 2 : 1);

  /** Encodes the WAV file in the body of `request`. */
  async exportAudio(request: Request): Promise<ArrayBuffer> {
    if (this.activeExportCount >= MAX_ACTIVE_EXPORT_COUNT) {
      throw new HttpError(503, "encoder_busy", `${MAX_ACTIVE_EXPORT_COUNT} exports are active`, {
        "Retry-After": "10",
      });
    }
    this.activeExportCount += 1;
    const timeoutSignal = AbortSignal.timeout(AAC_TIMEOUT_MS);
    const signal = AbortSignal.any([request.signal, timeoutSignal]);
    try {
      const audio = parseEncodableWav(await readBody(request, signal));
      return await this.limitEncodings(encodeAac, audio, signal);
    } catch (error) {
      assertClientConnected(request.signal);
      if (!timeoutSignal.aborted) throw error;
      throw new HttpError(504, "encoder_timeout", `The export exceeded ${AAC_TIMEOUT_MS} ms`);
    } finally {
      this.activeExportCount -= 1;
    }
  }
}
