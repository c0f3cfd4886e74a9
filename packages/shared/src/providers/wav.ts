/** Mono, signed 16-bit little-endian samples. */
export interface PcmAudio {
  sampleRate: number;
  pcmBytes: Uint8Array;
}

const HEADER_BYTES = 44;
/** Bounds the scan of a file that consists of empty chunks. */
export const MAX_WAV_HEADER_BYTES = 1024 * 1024;
const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT_TAG = 1;
// RIFF's four-character codes, as big-endian integers.
const RIFF = 0x52494646;
const WAVE = 0x57415645;
const FMT = 0x666d7420;
const DATA = 0x64617461;

export function getDurationSeconds({ sampleRate, pcmBytes }: PcmAudio): number {
  return pcmBytes.length / BYTES_PER_SAMPLE / sampleRate;
}

/** Concatenates `pcmChunks` into one mono 16-bit WAV file. */
export function encodeWav(
  sampleRate: number,
  pcmChunks: readonly Uint8Array[],
): Uint8Array<ArrayBuffer> {
  const dataByteCount = pcmChunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const wavBytes = new Uint8Array(HEADER_BYTES + dataByteCount);
  const view = new DataView(wavBytes.buffer);
  view.setUint32(0, RIFF);
  view.setUint32(4, wavBytes.length - 8, true);
  view.setUint32(8, WAVE);
  view.setUint32(12, FMT);
  view.setUint32(16, 16, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, 1, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  view.setUint32(36, DATA);
  view.setUint32(40, dataByteCount, true);
  let offset = HEADER_BYTES;
  for (const chunk of pcmChunks) {
    wavBytes.set(chunk, offset);
    offset += chunk.length;
  }
  return wavBytes;
}

/** The samples are the file's bytes from `start` up to, but not including, `end`. */
export interface WavLayout {
  sampleRate: number;
  start: number;
  end: number;
}

/**
 * Returns null unless the file is complete, mono and 16-bit PCM. `headerBytes` holds its first
 * `MAX_WAV_HEADER_BYTES`.
 */
export function parseWavHeader(headerBytes: Uint8Array, fileByteCount: number): WavLayout | null {
  if (headerBytes.length < HEADER_BYTES) return null;
  const view = new DataView(headerBytes.buffer, headerBytes.byteOffset, headerBytes.length);
  if (view.getUint32(0) !== RIFF || view.getUint32(8) !== WAVE) return null;

  let sampleRate = 0;
  for (let offset = 12; offset + 8 <= headerBytes.length;) {
    const chunkId = view.getUint32(offset);
    const byteCount = view.getUint32(offset + 4, true);
    const start = offset + 8;
    if (start + byteCount > fileByteCount) return null;
    if (chunkId === FMT) {
      const isSupported =
        Math.min(byteCount, headerBytes.length - start) >= 16 &&
        view.getUint16(start, true) === PCM_FORMAT_TAG &&
        view.getUint16(start + 2, true) === 1 &&
        view.getUint16(start + 14, true) === BYTES_PER_SAMPLE * 8;
      if (!isSupported) return null;
      sampleRate = view.getUint32(start + 4, true);
    } else if (chunkId === DATA) {
      if (sampleRate === 0 || byteCount % BYTES_PER_SAMPLE !== 0) return null;
      return { sampleRate, start, end: start + byteCount };
    }
    offset = start + byteCount + (byteCount % 2);
  }
  return null;
}

/** Returns a view of the samples, or null unless `wavBytes` is a complete mono 16-bit PCM file. */
export function parseWav(wavBytes: Uint8Array): PcmAudio | null {
  const layout = parseWavHeader(wavBytes.subarray(0, MAX_WAV_HEADER_BYTES), wavBytes.length);
  if (!layout) return null;
  return { sampleRate: layout.sampleRate, pcmBytes: wavBytes.subarray(layout.start, layout.end) };
}
