import type { BaseContext } from "../createBaseServices";

export type SpeechDependencies = object;
export type SpeechServices = object;

export async function createSpeechServices(
  _context: BaseContext & SpeechDependencies,
): Promise<SpeechServices> {
  return {};
}
