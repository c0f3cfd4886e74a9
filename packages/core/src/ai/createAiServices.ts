import type { BaseContext } from "../createBaseServices";

export type AiDependencies = object;
export type AiServices = object;

export async function createAiServices(
  _context: BaseContext & AiDependencies,
): Promise<AiServices> {
  return {};
}
