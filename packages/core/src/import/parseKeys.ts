import { FAILSAFE_SCHEMA, loadAll, mergeTag, nullCoreTag } from "js-yaml";
import type { ImportDocument } from "./importDocument";
import type { TextScanner } from "./TextScanner";

type DataFormat = "json" | "yaml" | "yml";

const LIST_COLUMN_NAME = "Values";
const MAX_YAML_ALIAS_COUNT = 1_000;
const VALUES_PER_STEP = 1_000;

/** Reads numbers as strings, since `JSON.parse` would turn `1.10` into `1.1` and round long ids. */
async function parseJson(text: string, scanner: TextScanner): Promise<unknown> {
  const parts: string[] = [];
  let offset = 0;
  let isInsideString = false;
  let tokenCount = 0;
  for (const { 0: token, 1: number, index } of text.matchAll(/\\.|"|(-?\d[\d.e+-]*)/gi)) {
    if (token === '"') isInsideString = !isInsideString;
    else if (number && !isInsideString) {
      parts.push(text.slice(offset, index), number);
      offset = index + number.length;
    }
    tokenCount += 1;
    if (tokenCount % VALUES_PER_STEP === 0) await scanner.yieldIfDue();
  }
  parts.push(text.slice(offset));
  return JSON.parse(parts.join('"'));
}

function parseYaml(text: string): unknown {
  const documents = loadAll(text, {
    // Scalars such as `007`, `1.50` and `no` stay as they are written.
    schema: FAILSAFE_SCHEMA.withTags(nullCoreTag, mergeTag),
    maxAliases: MAX_YAML_ALIAS_COUNT,
  });
  return documents.filter(isCollection);
}

function isCollection(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

/** Removes the line breaks at the end of a YAML block scalar. */
function formatScalar(value: unknown): string {
  const text = String(value ?? "").replace(/\r\n?/g, "\n");
  return text.endsWith("\n") ? text.trimEnd() : text;
}

interface Frame {
  collection: Record<string, unknown>;
  /** Undefined for a list. */
  keys: string[] | undefined;
  length: number;
  index: number;
  /** The nearest key above the collection. */
  parentKey: string;
}

/** Groups the scalars by their nearest key, in document order. It needs no recursion. */
async function groupScalars(data: unknown, scanner: TextScanner): Promise<Map<string, string[]>> {
  const textsByKey = new Map<string, string[]>();
  const frames: Frame[] = [];
  // Visiting an aliased collection once keeps the work linear in the file size.
  const visitedCollections = new Set<unknown>();

  function addText(key: string, text: string): void {
    const texts = textsByKey.get(key);
    if (texts) texts.push(text);
    else textsByKey.set(key, [text]);
  }

  function visitValue(value: unknown, key: string, isListElement: boolean): void {
    if (isCollection(value)) {
      if (visitedCollections.has(value)) return;
      visitedCollections.add(value);
      const keys = Array.isArray(value) ? undefined : Object.keys(value);
      const length = keys?.length ?? Number(value.length);
      frames.push({ collection: value, keys, length, index: 0, parentKey: key });
      return;
    }
    const text = formatScalar(value);
    if (text.trim() === "") return;
    addText(key, text);
    if (isListElement && key !== LIST_COLUMN_NAME) addText(LIST_COLUMN_NAME, text);
  }

  visitValue(data, LIST_COLUMN_NAME, false);
  let stepCount = 0;
  for (let frame = frames.at(-1); frame; frame = frames.at(-1)) {
    const { collection, keys, index, parentKey } = frame;
    frame.index += 1;
    if (index === frame.length) frames.pop();
    else visitValue(collection[keys?.[index] ?? index], keys?.[index] ?? parentKey, !keys);
    stepCount += 1;
    if (stepCount % VALUES_PER_STEP === 0) await scanner.yieldIfDue();
  }
  return textsByKey;
}

/**
 * Returns a column for each key at any depth, and one for the elements of all lists. The choices
 * are the keys with several values. A file that does not parse has no columns.
 */
export async function parseKeys(
  text: string,
  scanner: TextScanner,
  format: DataFormat,
): Promise<Omit<ImportDocument, "texts">> {
  let data: unknown;
  try {
    data = format === "json" ? await parseJson(text, scanner) : parseYaml(text);
  } catch {
    return { isMalformed: true };
  }
  const columns = Array.from(await groupScalars(data, scanner), ([name, texts]) => ({
    name,
    texts,
  }));
  const choices = columns.filter(
    ({ name, texts }) => texts.length > 1 || name === LIST_COLUMN_NAME,
  );
  return { columns, columnChoices: choices.map(({ name }) => name) };
}
