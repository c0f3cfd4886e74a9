import { truncateText } from "../common/strings";
import type { ProjectItem } from "../items/projectItem";
import { findSplitOptions, type SplitOption } from "../items/splitText";
import { type OutputContext, resolveItemText } from "../output/assembleOutput";
import { findForeignFields } from "../templates/fields";
import { hasPlaceholders } from "../templates/placeholders";

const MAX_RESULT_LENGTH = 400;

export interface TextAnalysis {
  /** The start of the item's output, when that differs from its text. */
  result: string | undefined;
  splitOptions: SplitOption[];
  /** The first `{{name}}` or `${name}` that can become a field. */
  foreignField: string | undefined;
}

/** Derives all that the editor shows beside its text. This is the work for one keystroke. */
export function analyzeItemText(
  context: OutputContext,
  content: Pick<ProjectItem, "id" | "projectId" | "text" | "color">,
): TextAnalysis {
  const { id, text } = content;
  let resolvedText = text;
  if (hasPlaceholders(text)) {
    const position = context.items.find((item) => item.id === id)?.position ?? Number.MAX_VALUE;
    resolvedText = resolveItemText(context, { ...content, position, selected: true });
  }
  const [foreignField] = findForeignFields(text);
  return {
    result: resolvedText === text ? undefined : truncateText(resolvedText, MAX_RESULT_LENGTH),
    splitOptions: findSplitOptions(text),
    foreignField: foreignField && text.slice(foreignField.start, foreignField.end),
  };
}
