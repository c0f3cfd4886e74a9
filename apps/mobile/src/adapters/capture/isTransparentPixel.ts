import { unzlibSync } from "fflate";

const SIGNATURE_LENGTH = 8;
const CHUNK_HEADER_LENGTH = 8;
const CHUNK_CRC_LENGTH = 4;
const IDAT_CHUNK_TYPE = 0x49444154;
const COLOR_TYPE_OFFSET = 25;
const ALPHA_CHANNEL_FLAG = 4;

/** `png` holds one pixel. No PNG filter changes a lone pixel, so its alpha ends the image data. */
export function isTransparentPixel(png: Uint8Array): boolean {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  if ((view.getUint8(COLOR_TYPE_OFFSET) & ALPHA_CHANNEL_FLAG) === 0) return false;
  const compressedBytes: number[] = [];
  for (let offset = SIGNATURE_LENGTH; offset < png.length;) {
    const dataStart = offset + CHUNK_HEADER_LENGTH;
    const dataEnd = dataStart + view.getUint32(offset);
    if (view.getUint32(offset + 4) === IDAT_CHUNK_TYPE)
      compressedBytes.push(...png.subarray(dataStart, dataEnd));
    offset = dataEnd + CHUNK_CRC_LENGTH;
  }
  return unzlibSync(Uint8Array.from(compressedBytes)).at(-1) !== 255;
}
