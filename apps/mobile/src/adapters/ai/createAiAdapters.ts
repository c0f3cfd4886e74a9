import type { AiDependencies } from "@joinery/core/ai/createAiServices";

export function createAiAdapters(_apiUrl: string): AiDependencies {
  return {};
}
