import type { ProviderId } from "@joinery/shared/providers/catalog";

interface ProviderAccount {
  company: string;
  /** The features that use the key. */
  usage: string;
  /** The page on which the user creates a key. */
  consoleUrl: string;
}

export const PROVIDER_ACCOUNTS: Record<ProviderId, ProviderAccount> = {
  openai: {
    company: "OpenAI",
    usage: "Translation and AI writing",
    consoleUrl: "https://platform.openai.com/api-keys",
  },
  anthropic: {
    company: "Anthropic",
    usage: "Translation and AI writing",
    consoleUrl: "https://console.anthropic.com/settings/keys",
  },
  gemini: {
    company: "Google",
    usage: "Translation, AI writing and voices",
    consoleUrl: "https://aistudio.google.com/apikey",
  },
  xai: { company: "xAI", usage: "AI writing", consoleUrl: "https://console.x.ai" },
  deepl: {
    company: "DeepL",
    usage: "Translation",
    consoleUrl: "https://www.deepl.com/your-account/keys",
  },
  google: {
    company: "Google",
    usage: "Google Cloud Translation",
    consoleUrl: "https://console.cloud.google.com/apis/credentials",
  },
};
