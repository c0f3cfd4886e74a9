import { z } from "zod";
import { FIELD_NAME_PATTERN, type Field } from "./definitions";
import { findPlaceholders, type Placeholder, type TextEdit } from "./placeholders";

/** Keyed by `Field.key`. */
export type FieldValues = ReadonlyMap<string, string>;

/** What an output needs from the user. */
export class TemplateInputs {
  /** In order of first appearance. A name has the first choices, or else the first default, given for it. */
  readonly fieldsByKey = new Map<string, Field>();
  clipboardCount = 0;
  /** True when a name received its default or choices after its first appearance. */
  hasLateDefault = false;

  addPlaceholders(placeholders: readonly Placeholder[]): void {
    for (const { definition } of placeholders) {
      if (definition.kind === "clipboard") this.clipboardCount += 1;
      if (definition.kind !== "field") continue;
      const field = this.fieldsByKey.get(definition.key);
      if (!field) this.fieldsByKey.set(definition.key, definition);
      else if (field.choices.length < Math.min(definition.choices.length, 2)) {
        this.fieldsByKey.set(field.key, { ...field, choices: definition.choices });
        this.hasLateDefault = true;
      }
    }
  }

  isEmpty(): boolean {
    return this.fieldsByKey.size === 0 && this.clipboardCount === 0;
  }
}

/** Returns the entered value, or else the default. An empty value counts only as one of the choices. */
export function getFieldValue({ key, choices }: Field, values?: FieldValues): string | undefined {
  const value = values?.get(key);
  return value || (value === "" && choices.includes("")) ? value : choices[0];
}

/** Returns the fields that would stay as typed. */
export function findEmptyFields(fields: readonly Field[], values?: FieldValues): Field[] {
  return fields.filter((field) => getFieldValue(field, values) === undefined);
}

/** Returns undefined for an invalid name. A reserved one, such as `date`, takes the other letter case. */
function createFieldToken(name: string, argument?: string): string | undefined {
  if (!FIELD_NAME_PATTERN.test(name)) return undefined;
  return [name, name.charAt(0).toUpperCase() + name.slice(1), name.toLowerCase()]
    .map((spelling) => `%{${spelling}${argument === undefined ? "" : `:${argument}`}}`)
    .find((token) => findPlaceholders(token, 1)[0]?.definition.kind === "field");
}

/** The form behind the Field chip. `choices` has one choice on each line, or a single default. */
export const fieldFormSchema = z
  .object({
    name: z
      .string()
      .trim()
      .min(1, "Enter a name, such as Customer.")
      .refine(
        (name) => createFieldToken(name),
        "Use a word of up to 60 letters, digits, spaces, _ or -.",
      ),
    choices: z.string().regex(/^[^{}|]*$/, "A default or choice can't contain {, } or |."),
  })
  .transform(({ name, choices }) => {
    const argument = choices
      .trim()
      .split(/\s*[\r\n]\s*/)
      .join("|");
    return { token: createFieldToken(name, argument || undefined) ?? "" };
  });

const FOREIGN_FIELD_PATTERN = /\{\{([^{}\r\n]+)\}\}|\$\{([^{}\r\n]+)\}/g;

/** Yields the edits that turn each `{{name}}` and `${Name:default}` into a field. */
export function* findForeignFields(text: string): Generator<TextEdit> {
  if (!text.includes("{")) return;
  for (const match of text.matchAll(FOREIGN_FIELD_PATTERN)) {
    const [name = "", ...argumentParts] = (match[1] ?? match[2] ?? "").split(":");
    const argument = argumentParts.length > 0 ? argumentParts.join(":").trim() : undefined;
    const token = createFieldToken(name.trim(), argument);
    if (token) yield { start: match.index, end: match.index + match[0].length, text: token };
  }
}
