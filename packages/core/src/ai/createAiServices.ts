import type { ProviderClients } from "@joinery/api-client/providers/createProviderClients";
import type { BaseContext } from "../createBaseServices";

export type AiDependencies = ProviderClients;
export type AiServices = object;

export async function createAiServices(
  _context: BaseContext & AiDependencies,
): Promise<AiServices> {
  return {};
}
