import { fromBase64 } from "@exodus/bytes/base64.js";
import type { EncodedImage, ImageEncoder } from "@joinery/platform/imageEncoder";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.85;

/** Decodes to pixels and encodes those, so no metadata of the source reaches the result. */
export const imageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, maxDimension): Promise<EncodedImage> {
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
      const { base64, width, height, uri } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
        base64: true,
      });
      if (!base64) throw new Error("saveAsync returned no base64 data");
      return { bytes: fromBase64(base64), width, height, uri };
    } finally {
      image?.release();
      context.release();
    }
  },
};
