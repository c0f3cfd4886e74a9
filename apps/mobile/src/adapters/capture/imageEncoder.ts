import { fromBase64 } from "@exodus/bytes/base64.js";
import type { EncodedImage, ImageEncoder } from "@joinery/platform/imageEncoder";
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator";
import { isTransparentPixel } from "./isTransparentPixel";

const JPEG_QUALITY = 0.85;

/** Runs `operation` on the decoded pixels, so no metadata of the source reaches its result. */
async function runWithScaledImage<Result>(
  sourceUri: string,
  maxDimension: number,
  operation: (image: ImageRef, context: ImageManipulatorContext) => Promise<Result>,
): Promise<Result> {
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
    return await operation(image, context);
  } finally {
    image?.release();
    context.release();
  }
}

async function saveImage(image: ImageRef, format: SaveFormat): Promise<EncodedImage> {
  const { base64, ...file } = await image.saveAsync({
    format,
    compress: JPEG_QUALITY,
    base64: true,
  });
  if (!base64) throw new Error("saveAsync returned no base64 data");
  return { ...file, bytes: fromBase64(base64) };
}

/** Samples the top left pixel. */
async function hasTransparentBackground(context: ImageManipulatorContext): Promise<boolean> {
  const pixel = await context.crop({ originX: 0, originY: 0, width: 1, height: 1 }).renderAsync();
  const { bytes } = await saveImage(pixel, SaveFormat.PNG).finally(() => pixel.release());
  return isTransparentPixel(bytes);
}

export const imageEncoder: ImageEncoder = {
  encodeJpeg: (sourceUri, maxDimension) =>
    runWithScaledImage(sourceUri, maxDimension, (image) => saveImage(image, SaveFormat.JPEG)),
  encodeImage: (sourceUri, maxDimension) =>
    runWithScaledImage(sourceUri, maxDimension, async (image, context) =>
      (await hasTransparentBackground(context))
        ? { ...(await saveImage(image, SaveFormat.PNG)), extension: "png" }
        : { ...(await saveImage(image, SaveFormat.JPEG)), extension: "jpg" },
    ),
};
