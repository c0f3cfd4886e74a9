import { createReadStream } from "node:fs";
import { availableParallelism } from "node:os";
import { buffer } from "node:stream/consumers";
import { AAC_TIMEOUT_MS } from "@joinery/shared/providers/limits";
import { MAX_WAV_HEADER_BYTES, parseWavHeader } from "@joinery/shared/providers/wav";
import pLimit from "p-limit";
import { assertClientConnected, createInvalidRequestError, HttpError } from "../common/HttpError";
import type { Upload } from "../http/requestBody";
import type { MediaFileStore, TemporaryFile } from "../storage/MediaFileStore";
import { encodeAac, type WavFile } from "./encodeAac";

const SAMPLE_RATES = [22_050, 24_000, 32_000, 44_100, 48_000];

async function inspectWavFile({ path, byteCount }: TemporaryFile): Promise<WavFile> {
  const headerBytes = await buffer(createReadStream(path, { end: MAX_WAV_HEADER_BYTES - 1 }));
  const layout = parseWavHeader(headerBytes, byteCount);
  if (layout && layout.end > layout.start && SAMPLE_RATES.includes(layout.sampleRate)) {
    return { path, ...layout };
  }
  throw createInvalidRequestError(
    `body: expected a non-empty mono 16-bit PCM WAV file at ${SAMPLE_RATES.join(", ")} Hz`,
  );
}

export class AacExportService {
  /** Reserves one core for the event loop on a machine with two or more. */
  private readonly limitEncodings = pLimit(availableParallelism() > 2 ? 2 : 1);

  constructor(private readonly mediaFiles: MediaFileStore) {}

  /** Encodes an uploaded WAV file. A temporary file holds it, so a stalled upload uses no memory. */
  async exportAudio({ openBody, lease }: Upload, requestSignal: AbortSignal): Promise<ArrayBuffer> {
    lease.reserveResource("exportCount", 1);
    const chunks = openBody((byteCount) => lease.reserveResource("temporaryFileBytes", byteCount));
    await using file = await this.mediaFiles.writeTemporaryFile(chunks, { flush: false });
    const mp4Buffer = await this.encodeFile(await inspectWavFile(file), requestSignal);
    lease.reserveResource("memoryBytes", mp4Buffer.byteLength);
    return mp4Buffer;
  }

  private async encodeFile(file: WavFile, requestSignal: AbortSignal): Promise<ArrayBuffer> {
    const timeoutSignal = AbortSignal.timeout(AAC_TIMEOUT_MS);
    const signal = AbortSignal.any([requestSignal, timeoutSignal]);
    try {
      return await this.limitEncodings(encodeAac, file, signal);
    } catch (error) {
      assertClientConnected(requestSignal);
      if (!timeoutSignal.aborted) throw error;
      throw new HttpError(504, "encoder_timeout", `The export exceeded ${AAC_TIMEOUT_MS} ms`);
    }
  }
}
