import { createProviderClients } from "@joinery/api-client/providers/createProviderClients";
import type { AiDependencies } from "@joinery/core/ai/createAiServices";

export function createAiAdapters(apiUrl: string): AiDependencies {
  return createProviderClients(apiUrl);
}
