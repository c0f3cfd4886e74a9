import type { ProviderId } from "@joinery/shared/providers/catalog";

/** DeepL serves free-plan keys from a separate host. */
export type ProviderBaseUrls = Record<ProviderId | "deeplFree", string>;

export interface ProviderSettings {
  /** Has no default, so that only an entry point can select the live services. */
  providerBaseUrls: ProviderBaseUrls;
  /** Defaults to `PROVIDER_TIMEOUT_MS`. */
  providerTimeoutMs?: number;
}

export const LIVE_PROVIDER_BASE_URLS: ProviderBaseUrls = {
  openai: "https://api.openai.com/v1",
  anthropic: "https://api.anthropic.com/v1",
  gemini: "https://generativelanguage.googleapis.com/v1beta",
  xai: "https://api.x.ai/v1",
  deepl: "https://api.deepl.com/v2",
  deeplFree: "https://api-free.deepl.com/v2",
  google: "https://translation.googleapis.com",
};
