import type { ProjectItem } from "@joinery/core/items/projectItem";
import { findUnfilledTokens } from "@joinery/core/output/outputSource";
import type { Project } from "@joinery/shared/records";
import { useState } from "react";
import { useServices } from "@/lib/services";

export interface TranslationSource {
  text: string;
  /** The item as it was when `text` was read. Undefined when the source is the output. */
  item?: ProjectItem;
  /** The fields and `%{clipboard}` that an output still contains. */
  unfilledTokens?: ReadonlySet<string>;
}

interface SourceState {
  /** Null when the item does not exist, or when no item is selected for the output. */
  source: TranslationSource | null;
  /** The source item as it is now. */
  currentItem: ProjectItem | undefined;
  reloadSource(): void;
}

/** Reads the source once, so that a pulled edit or the passing time does not discard results. */
export function useTranslationSource(
  project: Project,
  items: readonly ProjectItem[],
  itemId: string | undefined,
): SourceState {
  const { output } = useServices();
  const currentItem = itemId ? items.find(({ id }) => id === itemId) : undefined;

  function readSource(): TranslationSource | null {
    if (itemId) return currentItem ? { text: currentItem.text, item: currentItem } : null;
    const text = output.getTranslatableOutput(project, items);
    const unfilledTokens = findUnfilledTokens(output.createPreviewContext(project, items));
    return text === null ? null : { text, unfilledTokens };
  }

  const [source, setSource] = useState(readSource);
  return { source, currentItem, reloadSource: () => setSource(readSource()) };
}
