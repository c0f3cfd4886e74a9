import type { AiTask, TaskProvider } from "@joinery/core/ai/AiAssignments";
import { MAX_TITLE_SOURCE_LENGTH } from "@joinery/core/ai/TitleSuggestionService";
import { formatCount } from "@joinery/core/common/formatCount";
import { CLOUD_ENGINE_IDS, isAiProvider, type ProviderId } from "@joinery/shared/providers/catalog";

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

export const TASK_LABELS: Record<AiTask, string> = {
  translate: "Translation",
  generate: "Text generation",
  image: "Photo to text",
  title: "Title suggestions",
};

const SENT_CONTENT: Record<AiTask, string> = {
  translate: "The text you translate is",
  generate: "Your prompt is",
  image: "Your prompt and the photo, without its location, are",
  title: `The first ${formatCount(MAX_TITLE_SOURCE_LENGTH, "character")} of the project's items are`,
};

/** Says which content of `task` is sent to whom. */
export function describeDataUse(task: AiTask, provider: TaskProvider): string {
  if (provider === "onDevice")
    return "With On-device, your text stays on this device. Any other engine that you select in Translate receives it.";
  if (provider === "system")
    return "The text you translate goes to this device's translator, which may send it to its maker.";
  return `${SENT_CONTENT[task]} sent to ${PROVIDER_ACCOUNTS[provider].company} through the Joinery server, which keeps no copy.`;
}

/** Lists everything that any feature can send to `provider`. */
export function listSentData(provider: ProviderId): string[] {
  const descriptions: string[] = [];
  if (CLOUD_ENGINE_IDS.some((engine) => engine === provider))
    descriptions.push("The text you translate");
  if (isAiProvider(provider))
    descriptions.push(
      "The prompts and photos you use in AI compose",
      "The start of a project's text, when you ask for a title",
    );
  if (provider === "gemini")
    descriptions.push("The text an AI voice reads, and its style instruction");
  return descriptions;
}
