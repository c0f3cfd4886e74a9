import type { CaptureDependencies } from "@joinery/core/capture/createCaptureServices";

export function createCaptureAdapters(): CaptureDependencies {
  return {};
}
