import type { BaseContext } from "../createBaseServices";

export type PreviewServices = object;

export async function createPreviewServices(_context: BaseContext): Promise<PreviewServices> {
  return {};
}
