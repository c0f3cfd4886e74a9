import { z } from "zod";
import type { Field } from "./definitions";
import { findPlaceholders, type Placeholder, type TextEdit } from "./placeholders";

/** Keyed by `Field.key`. */
export type FieldValues = ReadonlyMap<string, string>;

/** What an output needs from the user. */
export class TemplateInputs {
  /** In order of first appearance. A name has the first choices, or else the first default, given for it. */
  readonly fieldsByKey = new Map<string, Field>();
  clipboardCount = 0;

  addPlaceholders(placeholders: readonly Placeholder[]): void {
    for (const { definition } of placeholders) {
      if (definition.kind === "clipboard") this.clipboardCount += 1;
      if (definition.kind !== "field") continue;
      const field = this.fieldsByKey.get(definition.key);
      if (!field) this.fieldsByKey.set(definition.key, definition);
      else if (field.choices.length < Math.min(definition.choices.length, 2))
        this.fieldsByKey.set(field.key, { ...field, choices: definition.choices });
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

/** Returns undefined when the tokenizer would read the token as anything but a field. */
function formatFieldToken(body: string): string | undefined {
  const token = `%{${body}}`;
  const [placeholder] = findPlaceholders(token, 1);
  return placeholder?.token === token && placeholder.definition.kind === "field"
    ? token
    : undefined;
}

/** A reserved name, such as `date` or `D`, becomes a field in the other letter case. */
function createFieldToken(name: string, argument?: string): string | undefined {
  const suffix = argument === undefined ? "" : `:${argument}`;
  return (
    formatFieldToken(name + suffix) ??
    formatFieldToken(name.charAt(0).toUpperCase() + name.slice(1) + suffix) ??
    formatFieldToken(name.toLowerCase() + suffix)
  );
}

/** The form behind the Field chip. `choices` has one choice on each line, or a single default. */
export const fieldFormSchema = z
  .object({
    name: z
      .string()
      .trim()
      .min(1, "Enter a name, such as Customer.")
      .refine(
        (name) => !name.includes(":") && createFieldToken(name),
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

/** Returns the edits that turn each `{{name}}` and `${Name:default}` into a field. */
export function findForeignFields(text: string): TextEdit[] {
  if (!text.includes("{")) return [];
  return Array.from(text.matchAll(FOREIGN_FIELD_PATTERN)).flatMap((match) => {
    const [name = "", ...argumentParts] = (match[1] ?? match[2] ?? "").split(":");
    const argument = argumentParts.length > 0 ? argumentParts.join(":").trim() : undefined;
    const token = createFieldToken(name.trim(), argument);
    return token ? { start: match.index, end: match.index + match[0].length, text: token } : [];
  });
}
