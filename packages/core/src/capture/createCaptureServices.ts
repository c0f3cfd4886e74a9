import type { BaseContext } from "../createBaseServices";

export type CaptureDependencies = object;
export type CaptureServices = object;

export async function createCaptureServices(
  _context: BaseContext & CaptureDependencies,
): Promise<CaptureServices> {
  return {};
}
