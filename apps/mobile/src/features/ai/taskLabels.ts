import type { AiTask, TaskProvider } from "@joinery/core/ai/AiAssignments";
import { MAX_TITLE_SOURCE_LENGTH } from "@joinery/core/ai/TitleSuggestionService";
import { formatCount } from "@joinery/core/common/formatCount";
import { PROVIDER_ACCOUNTS } from "./providerAccounts";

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
