import type { AppDriver } from "./AppDriver";

export interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A JPEG APP1 segment: orientation 6 (rotate 90° clockwise) and GPS position 48°51′N 2°21′E. */
const EXIF_SEGMENT = Buffer.from(
  [
    "ffe1 0094 457869660000 4d4d002a 00000008",
    "0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000",
    "0004 0001 0002 00000002 4e000000 0002 0005 00000003 0000005c",
    "0003 0002 00000002 45000000 0004 0005 00000003 00000074 00000000",
    "00000030 00000001 00000033 00000001 00000000 00000001",
    "00000002 00000001 00000015 00000001 00000000 00000001",
  ]
    .join("")
    .replaceAll(" ", ""),
  "hex",
);

/** Draws a JPEG with sensor-like noise, or a PNG that is transparent below an opaque top edge. */
export async function drawPhoto(
  { page }: AppDriver,
  { width = 64, height = 48, hue = 200, isTransparent = false } = {},
): Promise<PhotoFile> {
  const mimeType = isTransparent ? "image/png" : "image/jpeg";
  const dataUrl = await page.evaluate(
    ({ width, height, hue, mimeType }) => {
      const canvas = Object.assign(document.createElement("canvas"), { width, height });
      const context = canvas.getContext("2d") as CanvasRenderingContext2D;
      context.fillStyle = `hsl(${hue} 60% 70%)`;
      context.fillRect(0, 0, width, mimeType === "image/jpeg" ? height : height / 8);
      context.fillStyle = `hsl(${hue + 40} 60% 30%)`;
      context.arc(width / 2, height / 2, height / 4, 0, 2 * Math.PI);
      context.fill();
      const pixels = context.getImageData(0, 0, width, height);
      for (let offset = 1, noise = hue; offset < pixels.data.length; offset += 4) {
        noise = Math.imul(noise, 1664525) + 1013904223;
        pixels.data[offset] = (pixels.data[offset] ?? 0) + (noise >> 27);
      }
      context.putImageData(pixels, 0, 0);
      return canvas.toDataURL(mimeType);
    },
    { width, height, hue, mimeType },
  );
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(",") + 1), "base64");
  return { name: mimeType.replace("/", "."), mimeType, buffer };
}

export function addExifSegment({ buffer, ...photo }: PhotoFile): PhotoFile {
  return {
    ...photo,
    buffer: Buffer.concat([buffer.subarray(0, 2), EXIF_SEGMENT, buffer.subarray(2)]),
  };
}

export function createDataUri({ mimeType, buffer }: PhotoFile) {
  return `data:${mimeType};base64,${buffer.toString("base64")}`;
}

/** Taps `buttonName` and answers the photo picker with `photos`, given as content or paths. */
export async function pickPhotos(
  app: AppDriver,
  buttonName: string,
  photos: PhotoFile[] | string[],
) {
  const chooserPromise = app.page.waitForEvent("filechooser");
  await app.tap(buttonName);
  await (await chooserPromise).setFiles(photos);
}

/** Adds small images through the services. */
export async function seedImages(app: AppDriver, projectId: string, imageCount: number) {
  const uris = Array<string>(imageCount).fill(createDataUri(await drawPhoto(app)));
  await app.page.evaluate((seed) => joinery.services.images.addPhotos(seed.projectId, seed.uris), {
    projectId,
    uris,
  });
}

export function getImageTiles(app: AppDriver) {
  return app.getButton(/^View image/);
}

/** Returns the file that the first thumbnail on the screen displays. */
export async function readDisplayedImage(app: AppDriver): Promise<Buffer> {
  const bytes = await getImageTiles(app)
    .locator("img")
    .first()
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      return [...new Uint8Array(await (await fetch(image.src)).arrayBuffer())];
    });
  return Buffer.from(bytes);
}
