import { removeUnstorableCharacters } from "@joinery/shared/storableText";
import { foldText } from "./foldText";

/** A quoted phrase or a word. The closing mark is optional, because the user may still be typing. */
const TERM = /["«»「『]([^"«»」』]+)["«»」』]?|'([^']+)'(?!\S)|\S+/g;

/** Returns the folded terms of `query`. A quoted phrase is one term, without its quotation marks. */
export function parseSearchTerms(query: string): string[] {
  const matches = foldText(removeUnstorableCharacters(query)).matchAll(TERM);
  const terms = Array.from(matches, (match) => (match[1] ?? match[2] ?? match[0]).trim());
  return [...new Set(terms)].filter((term) => term !== "");
}

/** Returns true when `text` contains all `terms`, which come from `parseSearchTerms`. */
export function containsSearchTerms(text: string, terms: readonly string[]): boolean {
  if (terms.length === 0) return true;
  const foldedText = foldText(text);
  return terms.every((term) => foldedText.includes(term));
}
