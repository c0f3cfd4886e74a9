import type { Field } from "./definitions";
import type { Placeholder } from "./placeholders";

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
