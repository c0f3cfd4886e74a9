import { availableParallelism } from "node:os";
import { AAC_TIMEOUT_MS, MAX_AAC_INPUT_BYTES } from "@joinery/shared/providers/limits";
import { type PcmAudio, parseWav } from "@joinery/shared/providers/wav";
import pLimit from "p-limit";
import { assertClientConnected } from "../common/assertClientConnected";
import { createPayloadTooLargeError, HttpError } from "../common/HttpError";
import { encodeAac } from "./encodeAac";

const SAMPLE_RATES = [22_050, 24_000, 32_000, 44_100, 48_000];

function assertWithinInputLimit(byteCount: number): void {
  if (byteCount > MAX_AAC_INPUT_BYTES)
    throw createPayloadTooLargeError(`body exceeds ${MAX_AAC_INPUT_BYTES} bytes`);
}

/** Copies each chunk on arrival, because one large concatenation would block the event loop. */
async function readBody(
  { headers, body }: Request,
  signal: AbortSignal,
  reserveBytes: (byteCount: number) => void,
): Promise<Uint8Array> {
  assertWithinInputLimit(Number(headers.get("Content-Length")));
  const buffer = new ArrayBuffer(0, { maxByteLength: MAX_AAC_INPUT_BYTES });
  const bytes = new Uint8Array(buffer);
  const sink = new WritableStream<Uint8Array>({
    write(chunk): void {
      const offset = buffer.byteLength;
      assertWithinInputLimit(offset + chunk.length);
      reserveBytes(chunk.length);
      buffer.resize(offset + chunk.length);
      bytes.set(chunk, offset);
    },
  });
  // Canceling the body would close the socket before the error response is sent.
  await body?.pipeTo(sink, { signal, preventCancel: true });
  return bytes;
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
  /** Counts bytes as they arrive, so that a stalled upload takes no capacity from other exports. */
  private bufferedByteCount = 0;
  /** Leaves at least one core to the event loop where there are two or more. */
  private readonly limitEncodings = pLimit(availableParallelism() > 2 ? 2 : 1);

  constructor(private readonly maxBufferedBytes = 4 * MAX_AAC_INPUT_BYTES) {}

  /** Encodes the WAV file in the body of `request`. */
  async exportAudio(request: Request): Promise<ArrayBuffer> {
    const timeoutSignal = AbortSignal.timeout(AAC_TIMEOUT_MS);
    const signal = AbortSignal.any([request.signal, timeoutSignal]);
    let reservedByteCount = 0;
    try {
      const wavBytes = await readBody(request, signal, (byteCount) => {
        this.reserveBytes(byteCount);
        reservedByteCount += byteCount;
      });
      return await this.limitEncodings(encodeAac, parseEncodableWav(wavBytes), signal);
    } catch (error) {
      assertClientConnected(request.signal);
      if (!timeoutSignal.aborted) throw error;
      throw new HttpError(504, "encoder_timeout", `The export exceeded ${AAC_TIMEOUT_MS} ms`);
    } finally {
      this.bufferedByteCount -= reservedByteCount;
    }
  }

  private reserveBytes(byteCount: number): void {
    if (this.bufferedByteCount + byteCount > this.maxBufferedBytes) {
      const message = `Active exports would exceed ${this.maxBufferedBytes} bytes`;
      throw new HttpError(503, "encoder_busy", message, { "Retry-After": "10" });
    }
    this.bufferedByteCount += byteCount;
  }
}
