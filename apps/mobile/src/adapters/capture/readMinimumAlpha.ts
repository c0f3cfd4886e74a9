import { unzlibSync } from "fflate";

const SIGNATURE_LENGTH = 8;
const CHUNK_HEADER_LENGTH = 8;
const CHUNK_CRC_LENGTH = 4;
const IDAT_CHUNK_TYPE = 0x49444154;
const HEADER_OFFSETS = { width: 16, bitDepth: 24, colorType: 25 };
/** By color type: gray and alpha, or RGB and alpha. The other types have no alpha channel. */
const CHANNEL_COUNTS: Record<number, number> = { 4: 2, 6: 4 };
const MAX_ALPHA = 255;

function readScanlines(png: Uint8Array, view: DataView): Uint8Array {
  const compressedBytes = new Uint8Array(png.length);
  let byteCount = 0;
  for (let offset = SIGNATURE_LENGTH; offset < png.length;) {
    const dataStart = offset + CHUNK_HEADER_LENGTH;
    const dataEnd = dataStart + view.getUint32(offset);
    if (view.getUint32(offset + 4) === IDAT_CHUNK_TYPE) {
      compressedBytes.set(png.subarray(dataStart, dataEnd), byteCount);
      byteCount += dataEnd - dataStart;
    }
    offset = dataEnd + CHUNK_CRC_LENGTH;
  }
  return unzlibSync(compressedBytes.subarray(0, byteCount));
}

/** Returns what the PNG filter None, Sub, Up, Average or Paeth has subtracted from a byte. */
function predictByte(filterType: number, left: number, up: number, upLeft: number): number {
  if (filterType < 4) return [0, left, up, (left + up) >> 1][filterType] ?? 0;
  const estimate = left + up - upLeft;
  return [left, up, upLeft].reduce((nearest, value) =>
    Math.abs(estimate - value) < Math.abs(estimate - nearest) ? value : nearest,
  );
}

/** Returns the lowest alpha, from 0 to 255, of a PNG that has neither a palette nor interlacing. */
export function readMinimumAlpha(png: Uint8Array): number {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const channelCount = CHANNEL_COUNTS[view.getUint8(HEADER_OFFSETS.colorType)];
  if (!channelCount) return MAX_ALPHA;
  const width = view.getUint32(HEADER_OFFSETS.width);
  // iOS writes 16 bits per channel for a wide-gamut image. Only the high byte is read.
  const channelLength = view.getUint8(HEADER_OFFSETS.bitDepth) / 8;
  const pixelLength = channelCount * channelLength;
  const scanlines = readScanlines(png, view);
  const alphas = new Uint8Array(width);
  let minimumAlpha = MAX_ALPHA;
  for (let start = 0; start < scanlines.length; start += 1 + width * pixelLength) {
    let left = 0;
    let upLeft = 0;
    alphas.forEach((up, column) => {
      const difference = scanlines[start + 1 + (column + 1) * pixelLength - channelLength] ?? 0;
      left = (difference + predictByte(scanlines[start] ?? 0, left, up, upLeft)) & MAX_ALPHA;
      upLeft = up;
      alphas[column] = left;
      minimumAlpha = Math.min(minimumAlpha, left);
    });
  }
  return minimumAlpha;
}
