import { fromBase64 } from "@exodus/bytes/base64.js";
import type { ImageEncoder, StorableImage } from "@joinery/platform/imageEncoder";
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator";
import { readMinimumAlpha } from "./readMinimumAlpha";

const JPEG_QUALITY = 0.85;
const ALPHA_SAMPLE_SIZE = { width: 96, height: 96 };
/** Scaling can leave the edge of an opaque image slightly translucent. */
const MIN_OPAQUE_ALPHA = 192;

async function saveImage(image: ImageRef, format: SaveFormat): Promise<StorableImage> {
  const { base64, ...file } = await image.saveAsync({
    format,
    compress: JPEG_QUALITY,
    base64: true,
  });
  if (!base64) throw new Error("saveAsync returned no base64 data");
  return {
    ...file,
    bytes: fromBase64(base64),
    extension: format === SaveFormat.PNG ? "png" : "jpg",
  };
}

/** Reads a thumbnail of the whole image, because the library exposes no pixels. */
async function hasTransparency(context: ImageManipulatorContext): Promise<boolean> {
  const thumbnail = await context.resize(ALPHA_SAMPLE_SIZE).renderAsync();
  const { bytes } = await saveImage(thumbnail, SaveFormat.PNG).finally(() => thumbnail.release());
  return readMinimumAlpha(bytes) < MIN_OPAQUE_ALPHA;
}

/** Encodes the decoded pixels, so no metadata of the source reaches the result. */
export const imageEncoder: ImageEncoder = {
  async encodeImage(sourceUri, maxDimension): Promise<StorableImage> {
    const context = ImageManipulator.manipulate(sourceUri);
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      const scale = maxDimension / Math.max(image.width, image.height);
      if (scale < 1) {
        const fullSizeImage = image;
        context.resize({
          width: Math.max(1, Math.round(image.width * scale)),
          height: Math.max(1, Math.round(image.height * scale)),
        });
        image = await context.renderAsync();
        fullSizeImage.release();
      }
      const format = (await hasTransparency(context)) ? SaveFormat.PNG : SaveFormat.JPEG;
      return await saveImage(image, format);
    } finally {
      image?.release();
      context.release();
    }
  },
};
