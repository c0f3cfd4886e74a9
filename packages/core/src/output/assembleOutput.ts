import type { Project } from "@joinery/shared/records";
import { COLOR_NAMES, compareItems, type ProjectItem } from "../items/projectItem";
import { unescapeDelimiter } from "../projects/delimiters";
import { findPlaceholders, type PlaceholderToken } from "../templates/placeholders";

export interface OutputContext {
  project: Pick<Project, "title" | "delimiter">;
  /** The project's live items, in any order. */
  items: readonly ProjectItem[];
  now: Date;
  locale: string;
  /** Returns a value in [0, 1). */
  generateRandomNumber(): number;
  generateUuid(): string;
}

export interface ResolvedItems {
  items: ProjectItem[];
  texts: string[];
}

type ValueGetter = (item: ProjectItem, itemNumber: number) => string | number;

/** Formats on first use only, because creating a formatter costs more than assembling a project. */
function createDateGetter(
  { now, locale }: OutputContext,
  options: Intl.DateTimeFormatOptions,
): ValueGetter {
  let value: string | undefined;
  return () => {
    value ??= new Intl.DateTimeFormat(locale, options).format(now).replaceAll("\u202f", " ");
    return value;
  };
}

function createResolver(
  context: OutputContext,
  selectedCount: number,
): (item: ProjectItem, itemNumber: number) => string {
  const valueGetters: Record<PlaceholderToken, ValueGetter> = {
    "%d": (_item, itemNumber) => itemNumber,
    "%T": createDateGetter(context, {
      dateStyle: "medium",
      timeStyle: "short",
    }),
    "%D": createDateGetter(context, { dateStyle: "medium" }),
    "%t": createDateGetter(context, { timeStyle: "short" }),
    "%W": createDateGetter(context, { weekday: "long" }),
    "%Y": () => String(context.now.getFullYear()).padStart(4, "0"),
    "%M": () => String(context.now.getMonth() + 1).padStart(2, "0"),
    "%P": () => context.project.title,
    "%C": () => selectedCount,
    "%N": () => context.items.length,
    "%L": (item) => COLOR_NAMES[item.color] ?? "",
    "%R": () => 1000 + Math.floor(context.generateRandomNumber() * 9000),
    "%U": () => context.generateUuid(),
    "%%": () => "%",
  };
  return (item, itemNumber) => {
    let resolvedText = "";
    let offset = 0;
    for (const { index, token } of findPlaceholders(item.text)) {
      resolvedText += item.text.slice(offset, index) + valueGetters[token](item, itemNumber);
      offset = index + token.length;
    }
    return resolvedText + item.text.slice(offset);
  };
}

/** Returns the selected items in output order, and their texts with placeholders resolved. */
export function resolveSelectedItems(context: OutputContext): ResolvedItems {
  const items = context.items.filter((item) => item.selected).sort(compareItems);
  const resolveText = createResolver(context, items.length);
  return { items, texts: items.map((item, index) => resolveText(item, index + 1)) };
}

/** Resolves `item` as if it were selected. It replaces its stored version, or counts as a new item. */
export function resolveItemText(context: OutputContext, item: ProjectItem): string {
  const otherItems = context.items.filter(({ id }) => id !== item.id);
  const otherSelectedItems = otherItems.filter(({ selected }) => selected);
  const itemNumber = otherSelectedItems.filter((other) => compareItems(other, item) < 0).length + 1;
  return createResolver(
    { ...context, items: [...otherItems, item] },
    otherSelectedItems.length + 1,
  )(item, itemNumber);
}

export function joinTexts(texts: readonly string[], delimiter: string): string | null {
  return texts.length === 0 ? null : texts.join(unescapeDelimiter(delimiter));
}

/** Joins the selected items by the project's delimiter. Returns null when nothing is selected. */
export function assembleOutput(context: OutputContext): string | null {
  return joinTexts(resolveSelectedItems(context).texts, context.project.delimiter);
}
