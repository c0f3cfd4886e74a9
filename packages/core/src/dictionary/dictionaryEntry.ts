import { MAX_DICTIONARY_FIELD_LENGTH } from "@joinery/shared/limits";
import type { RecordOf } from "@joinery/shared/records";
import { removeUnstorableCharacters } from "@joinery/shared/storableText";
import { z } from "zod";
import { foldTypography } from "../common/foldText";

export type DictionaryEntry = RecordOf<"dictEntry">;
export type DictionaryFields = Pick<DictionaryEntry, "term" | "reading" | "caseSensitive">;

/** Lowercases `text` without changing its length, so that offsets stay valid. */
export function foldCase(text: string): string {
  return text.replaceAll("İ", "i").toLowerCase().replaceAll("ς", "σ");
}

function isDuplicateTerm(first: DictionaryFields, second: DictionaryFields): boolean {
  const firstTerm = foldTypography(first.term.normalize());
  const secondTerm = foldTypography(second.term.normalize());
  return first.caseSensitive && second.caseSensitive
    ? firstTerm === secondTerm
    : foldCase(firstTerm) === foldCase(secondTerm);
}

function createFieldSchema(emptyMessage: string): z.ZodString {
  return z
    .string()
    .overwrite(removeUnstorableCharacters)
    .trim()
    .min(1, emptyMessage)
    .max(MAX_DICTIONARY_FIELD_LENGTH, `Use up to ${MAX_DICTIONARY_FIELD_LENGTH} characters`);
}

/**
 * Validates an entry that must not become a duplicate among `entries`. Two devices can add the same
 * term, so the duplicates that the entry with `editedId` already has are accepted.
 */
export function createEntrySchema(
  entries: readonly DictionaryEntry[],
  editedId?: string,
): z.ZodType<DictionaryFields, DictionaryFields> {
  const editedEntry = entries.find(({ id }) => id === editedId);
  const otherEntries = entries.filter(
    (entry) => !editedEntry || !isDuplicateTerm(entry, editedEntry),
  );
  return z
    .object({
      term: createFieldSchema("Enter a term"),
      reading: createFieldSchema("Enter how to say it"),
      caseSensitive: z.boolean(),
    })
    .refine((entry) => !otherEntries.some((other) => isDuplicateTerm(entry, other)), {
      path: ["term"],
      message: "This term is already in your dictionary",
    });
}
