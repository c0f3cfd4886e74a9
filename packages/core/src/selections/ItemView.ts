import { TimeSlicer } from "@joinery/shared/TimeSlicer";
import { foldText } from "../common/foldText";
import { parseSearchTerms } from "../common/searchTerms";
import type { ProjectItem } from "../items/projectItem";

interface ItemFilter {
  /** The folded terms in Find. */
  terms: readonly string[];
  colors: readonly number[];
  isSelectedOnly: boolean;
}

const EMPTY_FILTER: ItemFilter = { terms: [], colors: [], isSelectedOnly: false };

/** Find matches every item at each keystroke, and folding is most of that cost. */
const foldedTexts = new WeakMap<ProjectItem, string>();

function getFoldedText(item: ProjectItem): string {
  let foldedText = foldedTexts.get(item);
  if (foldedText === undefined) {
    foldedText = foldText(item.text);
    foldedTexts.set(item, foldedText);
  }
  return foldedText;
}

/** Call when Find opens, so that the first keystroke costs no more than the next. */
export async function foldItemTexts(items: readonly ProjectItem[]): Promise<void> {
  const slicer = new TimeSlicer();
  for (const item of items) {
    getFoldedText(item);
    if (slicer.isDue()) await slicer.yieldIfDue();
  }
}

/** Decides which rows of a project show. Each change of the filter creates a new view. */
export class ItemView {
  /** The filter in effect. Find looks through every row, so its terms suspend the other filters. */
  readonly filter: ItemFilter;
  private readonly retainedIds = new Set<string>();
  private revealedId?: string;

  constructor(private readonly chosenFilter = EMPTY_FILTER) {
    const { terms } = chosenFilter;
    this.filter = terms.length > 0 ? { ...EMPTY_FILTER, terms } : chosenFilter;
  }

  applyQuery(query: string): ItemView {
    const terms = parseSearchTerms(query);
    if (terms.join("\n") === this.filter.terms.join("\n")) return this;
    return new ItemView({ ...this.chosenFilter, terms });
  }

  applyColors(colors: readonly number[]): ItemView {
    return new ItemView({ ...this.filter, terms: [], colors });
  }

  toggleSelectedOnly(): ItemView {
    return new ItemView({ ...this.filter, terms: [], isSelectedOnly: !this.filter.isSelectedOnly });
  }

  /** The color filter ends with the plan. */
  applyPlan(isPremium: boolean): ItemView {
    if (isPremium || this.chosenFilter.colors.length === 0) return this;
    return new ItemView({ ...this.chosenFilter, colors: [] });
  }

  /**
   * A row that Selected only has shown stays in this view after it is unticked. The latest
   * `revealedId` passes every filter, so that a row that the user just created is visible.
   */
  filterItems(items: readonly ProjectItem[], revealedId = this.revealedId): readonly ProjectItem[] {
    const { terms, colors, isSelectedOnly } = this.filter;
    if (terms.length === 0 && colors.length === 0 && !isSelectedOnly) return items;
    this.revealedId = revealedId;
    return items.filter((item) => {
      const isVisible =
        item.id === revealedId ||
        ((!isSelectedOnly || item.selected || this.retainedIds.has(item.id)) &&
          (colors.length === 0 || colors.includes(item.color)) &&
          terms.every((term) => getFoldedText(item).includes(term)));
      if (isVisible && isSelectedOnly) this.retainedIds.add(item.id);
      return isVisible;
    });
  }
}

export function countSelectedItems(items: readonly ProjectItem[]): number {
  return items.reduce((count, item) => count + Number(item.selected), 0);
}
