import type { ImageEncoder } from "@joinery/platform/imageEncoder";
import type { PhotoPicker } from "@joinery/platform/photoPicker";
import type { BaseContext } from "../createBaseServices";

export interface CaptureDependencies {
  imageEncoder: ImageEncoder;
  photoPicker: PhotoPicker;
}
export type CaptureServices = object;

export async function createCaptureServices(
  _context: BaseContext & CaptureDependencies,
): Promise<CaptureServices> {
  return {};
}
