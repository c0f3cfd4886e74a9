export const AI_PROVIDER_IDS = ["openai", "anthropic", "gemini", "xai"] as const;
/** Every service that takes a key of the user's. */
export const PROVIDER_IDS = [...AI_PROVIDER_IDS, "deepl", "google"] as const;

export const CLOUD_ENGINE_IDS = ["google", "deepl", "openai", "anthropic", "gemini"] as const;
export const TRANSLATE_ENGINE_IDS = ["system", "onDevice", ...CLOUD_ENGINE_IDS] as const;

export type AiProviderId = (typeof AI_PROVIDER_IDS)[number];
export type ProviderId = (typeof PROVIDER_IDS)[number];
export type CloudEngineId = (typeof CLOUD_ENGINE_IDS)[number];
export type TranslateEngineId = (typeof TRANSLATE_ENGINE_IDS)[number];
export type DeviceEngineId = Exclude<TranslateEngineId, CloudEngineId>;

export const PROVIDER_NAMES: Record<ProviderId | DeviceEngineId, string> = {
  system: "System",
  onDevice: "On-device",
  google: "Google",
  deepl: "DeepL",
  openai: "OpenAI",
  anthropic: "Claude",
  gemini: "Gemini",
  xai: "Grok",
};

/** Each model accepts text and images. */
export const DEFAULT_MODELS: Record<AiProviderId, string> = {
  openai: "gpt-6-luna",
  anthropic: "claude-haiku-5-5",
  gemini: "gemini-3.8-flash",
  xai: "grok-4.7",
};

export function isAiProvider(id: string): id is AiProviderId {
  return AI_PROVIDER_IDS.some((providerId) => providerId === id);
}

export function isDeviceEngine(id: string): id is DeviceEngineId {
  return id === "system" || id === "onDevice";
}

export function mapCloudEngines<Value>(
  createValue: (engine: CloudEngineId) => Value,
): Record<CloudEngineId, Value> {
  const entries = CLOUD_ENGINE_IDS.map((engine) => [engine, createValue(engine)]);
  return Object.fromEntries(entries);
}
