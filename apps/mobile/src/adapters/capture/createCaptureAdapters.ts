import type { CaptureDependencies } from "@joinery/core/capture/createCaptureServices";
import { imageEncoder } from "./imageEncoder";
import { photoPicker } from "./photoPicker";

export function createCaptureAdapters(): CaptureDependencies {
  return { imageEncoder, photoPicker };
}
