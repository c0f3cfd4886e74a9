import type { CaptureDependencies } from "@joinery/core/capture/createCaptureServices";
import { clipboardReader } from "./clipboardReader";
import { imageEncoder } from "./imageEncoder";
import { photoPicker } from "./photoPicker";
import { shareReceiver } from "./shareReceiver";

export function createCaptureAdapters(): CaptureDependencies {
  return { clipboardReader, imageEncoder, photoPicker, shareReceiver };
}
