import { formatNumber } from "../common/formatCount";
import { truncateText } from "../common/strings";
import { UserError } from "../common/UserError";
import type { ProjectItem } from "../items/projectItem";
import { unescapeDelimiter } from "../projects/delimiters";
import type { Field } from "../templates/definitions";
import { findEmptyFields, TemplateInputs } from "../templates/fields";
import {
  applyEdits,
  findPlaceholders,
  type Placeholder,
  planEscapes,
} from "../templates/placeholders";
import {
  assembleOutput,
  getSelectedItems,
  type OutputContext,
  PlaceholderResolver,
  resolveItemText,
} from "./assembleOutput";
import { summarizeOutput } from "./summarizeOutput";

export const EMPTY_SELECTION_MESSAGE = "Select at least one item";
const MAX_FIELD_COUNT = 50;

/** The selected items of a project, or else `item`, or else a `template` from its copy history. */
export interface OutputSource {
  projectId: string;
  item?: ProjectItem;
  template?: string;
}

/** What a source needs from the user before it is sent. */
export interface FillInRequest {
  source: OutputSource;
  fields: Field[];
  clipboardCount: number;
  /** Returns the start of the text with the current field values. */
  getExcerpt(maxLength: number): string;
}

/** Returns undefined when the source is the project's output. */
export function getSourceItem({
  projectId,
  item,
  template,
}: OutputSource): ProjectItem | undefined {
  if (template === undefined) return item;
  return { id: "", projectId, text: template, color: 0, selected: true, position: 0 };
}

/** Throws when nothing is selected. */
export function resolveSource(context: OutputContext, source: OutputSource): string {
  const item = getSourceItem(source);
  const text = item ? resolveItemText(context, item) : assembleOutput(context);
  if (text === null) throw new UserError(EMPTY_SELECTION_MESSAGE);
  return text;
}

export function findSourceInputs(
  items: readonly ProjectItem[],
  source: OutputSource,
): TemplateInputs {
  const item = getSourceItem(source);
  const inputs = new TemplateInputs();
  for (const { text } of item ? [item] : getSelectedItems(items))
    if (text.includes("%{")) inputs.addPlaceholders(findPlaceholders(text));
  return inputs;
}

/** Returns the fields and `%{clipboard}` that have no value, and so stay as typed in the output. */
export function findUnfilledTokens({
  items,
  fieldValues,
  clipboardText,
}: OutputContext): Set<string> {
  const placeholders = getSelectedItems(items).flatMap(({ text }) => findPlaceholders(text));
  const inputs = new TemplateInputs();
  inputs.addPlaceholders(placeholders);
  const emptyFields = findEmptyFields([...inputs.fieldsByKey.values()], fieldValues);
  const emptyKeys = new Set(emptyFields.map(({ key }) => key));
  const isUnfilled = ({ definition }: Placeholder): boolean =>
    definition.kind === "field"
      ? emptyKeys.has(definition.key)
      : definition.kind === "clipboard" && clipboardText === undefined;
  return new Set(placeholders.filter(isUnfilled).map(({ token }) => token));
}

export function createFillInRequest(
  source: OutputSource,
  getContext: () => OutputContext,
): FillInRequest {
  const { fieldsByKey, clipboardCount } = findSourceInputs(getContext().items, source);
  if (fieldsByKey.size > MAX_FIELD_COUNT) {
    throw new UserError(
      `Up to ${MAX_FIELD_COUNT} fields can be filled in at once. This text has ${formatNumber(fieldsByKey.size)}.`,
    );
  }
  return {
    source,
    fields: [...fieldsByKey.values()],
    clipboardCount,
    getExcerpt: (maxLength) =>
      getSourceItem(source)
        ? truncateText(resolveSource(getContext(), source), maxLength)
        : (summarizeOutput(getContext(), maxLength).excerpt ?? ""),
  };
}

/** Returns the output as a template whose only placeholders are its fields and `%{clipboard}`. */
export function createHistoryTemplate(context: OutputContext): string {
  const items = getSelectedItems(context.items);
  const delimiter = unescapeDelimiter(context.project.delimiter);
  const resolver = new PlaceholderResolver(context, {
    selectedCount: items.length,
    itemCount: context.items.length,
    inputs: new TemplateInputs(),
  });
  const inputPlaceholders: Placeholder[] = [];
  let itemOffset = 0;
  const texts = items.map((item, index) => {
    const text = resolver.resolveText(item, index + 1, findPlaceholders(item.text), (input) =>
      inputPlaceholders.push({ ...input, index: itemOffset + input.index }),
    );
    itemOffset += text.length + delimiter.length;
    return text;
  });
  const output = texts.join(delimiter);
  return applyEdits(output, planEscapes(output, inputPlaceholders));
}
