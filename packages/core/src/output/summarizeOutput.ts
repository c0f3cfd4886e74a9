import { countCharacters, truncateText } from "../common/strings";
import { COLOR_NAMES, type ProjectItem } from "../items/projectItem";
import { unescapeDelimiter } from "../projects/delimiters";
import { TemplateInputs } from "../templates/fields";
import { findPlaceholders, type Placeholder } from "../templates/placeholders";
import { type OutputContext, PlaceholderResolver } from "./assembleOutput";

export interface OutputSummary {
  /** The start of the output, or null when nothing is selected. */
  excerpt: string | null;
  selectedCount: number;
  /** The code points of the whole output. */
  characterCount: number;
  /** True when the output has a field or `%{clipboard}`. */
  hasInputs: boolean;
}

/** What an item adds to the length of any output. */
interface ItemMetrics {
  fixedCharacterCount: number;
  itemNumberCount: number;
  sharedPlaceholders: Placeholder[];
}

const RANDOM_VALUE_LENGTHS = { "%R": 4, "%U": 36 };

/** `ItemCache` keeps the identity of unchanged items, so a tick measures one item. */
const metricsCache = new WeakMap<ProjectItem, ItemMetrics>();

export function measureItem(item: ProjectItem): ItemMetrics {
  const cachedMetrics = metricsCache.get(item);
  if (cachedMetrics) return cachedMetrics;
  const metrics: ItemMetrics = {
    fixedCharacterCount: countCharacters(item.text),
    itemNumberCount: 0,
    sharedPlaceholders: [],
  };
  for (const placeholder of findPlaceholders(item.text)) {
    const { kind } = placeholder.definition;
    metrics.fixedCharacterCount -= countCharacters(placeholder.token);
    if (kind === "%d") metrics.itemNumberCount += 1;
    else if (kind === "%L") metrics.fixedCharacterCount += COLOR_NAMES[item.color]?.length ?? 0;
    else if (kind === "%R" || kind === "%U")
      metrics.fixedCharacterCount += RANDOM_VALUE_LENGTHS[kind];
    else metrics.sharedPlaceholders.push(placeholder);
  }
  metricsCache.set(item, metrics);
  return metrics;
}

function createExcerpt(
  { project, items }: OutputContext,
  resolver: PlaceholderResolver,
  maxLength: number,
): string | null {
  const delimiter = unescapeDelimiter(project.delimiter);
  let text = "";
  let itemNumber = 0;
  for (const item of items) {
    if (text.length > maxLength) break;
    if (!item.selected) continue;
    if (itemNumber > 0) text += delimiter;
    itemNumber += 1;
    text += resolver.resolveText(item, itemNumber, findPlaceholders(item.text));
  }
  return itemNumber === 0 ? null : truncateText(text, maxLength);
}

/**
 * Describes the result of `assembleOutput` without building it. This is the output work for one
 * tick. `context.items` must be in display order.
 */
export function summarizeOutput(context: OutputContext, maxExcerptLength: number): OutputSummary {
  const usagesByToken = new Map<string, { placeholder: Placeholder; count: number }>();
  let selectedCount = 0;
  let digitCount = 1;
  let characterCount = 0;
  for (const item of context.items) {
    if (!item.selected) continue;
    selectedCount += 1;
    if (selectedCount % 10 === 0) digitCount = String(selectedCount).length;
    const metrics = measureItem(item);
    characterCount += metrics.fixedCharacterCount + metrics.itemNumberCount * digitCount;
    for (const placeholder of metrics.sharedPlaceholders) {
      const usage = usagesByToken.get(placeholder.token);
      if (usage) usage.count += 1;
      else usagesByToken.set(placeholder.token, { placeholder, count: 1 });
    }
  }

  const inputs = new TemplateInputs();
  inputs.addPlaceholders(Array.from(usagesByToken.values(), ({ placeholder }) => placeholder));
  const itemCount = context.items.length;
  const resolver = new PlaceholderResolver(context, { selectedCount, itemCount, inputs });
  for (const { placeholder, count } of usagesByToken.values())
    characterCount += count * countCharacters(resolver.getSharedValue(placeholder));
  const delimiter = unescapeDelimiter(context.project.delimiter);
  return {
    excerpt: createExcerpt(context, resolver, maxExcerptLength),
    selectedCount,
    characterCount: characterCount + Math.max(0, selectedCount - 1) * countCharacters(delimiter),
    hasInputs: !inputs.isEmpty(),
  };
}
