import type { Project } from "@joinery/shared/records";
import { COLOR_NAMES, compareItems, type ProjectItem } from "../items/projectItem";
import { unescapeDelimiter } from "../projects/delimiters";
import { type DateSettings, formatDateExpression, formatLocalizedDate } from "../templates/dates";
import { type FieldValues, getFieldValue, TemplateInputs } from "../templates/fields";
import { findPlaceholders, type Placeholder } from "../templates/placeholders";

/** Identifies one `%R` or `%U`: its item, and its index among that item's random placeholders. */
export interface Occurrence {
  itemId: string;
  index: number;
}

export interface OutputContext extends DateSettings {
  project: Pick<Project, "title" | "delimiter">;
  /** The project's live items, in any order. */
  items: readonly ProjectItem[];
  now: Date;
  /** Returns a value in [0, 1). */
  generateRandomNumber(occurrence: Occurrence): number;
  generateUuid(occurrence: Occurrence): string;
  fieldValues?: FieldValues;
  clipboardText?: string;
}

export interface ResolvedItems {
  items: ProjectItem[];
  texts: string[];
}

/** What the placeholders of an item know about the output that it is part of. */
interface OutputScope {
  selectedCount: number;
  itemCount: number;
  inputs: TemplateInputs;
}

/** Computes the values of placeholders. Values are inserted literally and never scanned again. */
export class PlaceholderResolver {
  private readonly sharedValuesByToken = new Map<string, string>();

  constructor(
    private readonly context: OutputContext,
    private readonly scope: OutputScope,
  ) {}

  /** With `keepInput`, fields and `%{clipboard}` stay as typed, and it receives each at its new index. */
  resolveText(
    item: ProjectItem,
    itemNumber: number,
    placeholders: readonly Placeholder[],
    keepInput?: (placeholder: Placeholder) => void,
  ): string {
    const { context } = this;
    let text = "";
    let offset = 0;
    let randomCount = 0;
    for (const placeholder of placeholders) {
      const { kind } = placeholder.definition;
      text += item.text.slice(offset, placeholder.index);
      offset = placeholder.index + placeholder.token.length;
      if (kind === "%d") text += itemNumber;
      else if (kind === "%L") text += COLOR_NAMES[item.color] ?? "";
      else if (kind === "%R" || kind === "%U") {
        const occurrence = { itemId: item.id, index: randomCount++ };
        text +=
          kind === "%R"
            ? 1000 + Math.floor(context.generateRandomNumber(occurrence) * 9000)
            : context.generateUuid(occurrence);
      } else if (keepInput && (kind === "field" || kind === "clipboard")) {
        keepInput({ ...placeholder, index: text.length });
        text += placeholder.token;
      } else text += this.getSharedValue(placeholder);
    }
    return text + item.text.slice(offset);
  }

  /** For a placeholder that has one value in every item. Without a value, it stays as typed. */
  getSharedValue(placeholder: Placeholder): string {
    let value = this.sharedValuesByToken.get(placeholder.token);
    if (value === undefined) {
      value = this.computeSharedValue(placeholder) ?? placeholder.token;
      this.sharedValuesByToken.set(placeholder.token, value);
    }
    return value;
  }

  private computeSharedValue({ definition }: Placeholder): string | undefined {
    const { context, scope } = this;
    const { now, fieldValues } = context;
    switch (definition.kind) {
      case "%T":
        return formatLocalizedDate(now, "dateTime", context);
      case "%D":
        return formatLocalizedDate(now, "date", context);
      case "%t":
        return formatLocalizedDate(now, "time", context);
      case "%W":
        return formatLocalizedDate(now, "weekday", context);
      case "%Y":
        return formatDateExpression({ format: "yyyy" }, now, context);
      case "%M":
        return formatDateExpression({ format: "MM" }, now, context);
      case "date":
        return formatDateExpression(definition, now, context);
      case "%P":
        return context.project.title;
      case "%C":
        return String(scope.selectedCount);
      case "%N":
        return String(scope.itemCount);
      case "%%":
        return "%";
      case "clipboard":
        return context.clipboardText;
      case "field":
        return (
          getFieldValue(definition, fieldValues) ??
          getFieldValue(scope.inputs.fieldsByKey.get(definition.key) ?? definition, fieldValues)
        );
      default:
        return undefined;
    }
  }
}

export function getSelectedItems(items: readonly ProjectItem[]): ProjectItem[] {
  return items.filter((item) => item.selected).sort(compareItems);
}

/** Returns the selected items in output order, and their texts with placeholders resolved. */
export function resolveSelectedItems(context: OutputContext): ResolvedItems {
  const items = getSelectedItems(context.items);
  const inputs = new TemplateInputs();
  const scope = { selectedCount: items.length, itemCount: context.items.length, inputs };
  function resolveTexts(): string[] {
    const resolver = new PlaceholderResolver(context, scope);
    return items.map((item, index) => {
      if (!item.text.includes("%")) return item.text;
      const placeholders = findPlaceholders(item.text);
      inputs.addPlaceholders(placeholders);
      return resolver.resolveText(item, index + 1, placeholders);
    });
  }
  const texts = resolveTexts();
  return { items, texts: inputs.hasLateDefault ? resolveTexts() : texts };
}

/** Resolves `item` as if it were selected. It replaces its stored version, or counts as a new item. */
export function resolveItemText(context: OutputContext, item: ProjectItem): string {
  const scope = { selectedCount: 1, itemCount: 1, inputs: new TemplateInputs() };
  let itemNumber = 1;
  for (const other of context.items) {
    if (other.id === item.id) continue;
    scope.itemCount += 1;
    if (!other.selected) continue;
    scope.selectedCount += 1;
    if (compareItems(other, item) < 0) itemNumber += 1;
  }
  const placeholders = findPlaceholders(item.text);
  scope.inputs.addPlaceholders(placeholders);
  return new PlaceholderResolver(context, scope).resolveText(item, itemNumber, placeholders);
}

export function joinTexts(texts: readonly string[], delimiter: string): string | null {
  return texts.length === 0 ? null : texts.join(unescapeDelimiter(delimiter));
}

/** Joins the selected items by the project's delimiter. Returns null when nothing is selected. */
export function assembleOutput(context: OutputContext): string | null {
  return joinTexts(resolveSelectedItems(context).texts, context.project.delimiter);
}
