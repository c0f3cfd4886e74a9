import { LATIN_LETTERS } from "./dates";
import { type PlaceholderDefinition, parseBracedToken, SHORT_DEFINITIONS } from "./definitions";

export interface Placeholder {
  index: number;
  /** The token as typed. */
  token: string;
  definition: PlaceholderDefinition;
}

/** Replaces the code units from `start` to the exclusive `end` with `text`. */
export interface TextEdit {
  start: number;
  end: number;
  text: string;
}

/** An http(s) URL. It ends at white space, at a quote or angle bracket, or at CJK punctuation. */
const URL_PATTERN = /https?:\/\/[^\s<>"`\u3000-\u303f\uff01-\uff0f]+/gi;

const LETTERS_AND_ACCENTS = `\\u0300-\\u036f${LATIN_LETTERS}`;
/** `%TEMP%`, `%ProgramFiles(x86)%` or the `%Cotton` of `60%Cotton`. */
export const PERCENT_WORD_PATTERN = new RegExp(
  `%[${LATIN_LETTERS}][${LETTERS_AND_ACCENTS}][${LETTERS_AND_ACCENTS}\\d_()]*%?`,
  "y",
);
// A match attempt ends at the next brace, so scanning is linear.
const BRACED_TOKEN_PATTERN = /%\{[^{}\r\n]+\}/y;
const ENCODED_BYTE_PATTERN = /%[0-9a-f]{2}/iy;
const ENCODED_UTF8_PATTERN = /%(?:c[2-9a-f]|[de][0-9a-f]|f[0-4])(?:%[89ab][0-9a-f]){1,3}/iy;

/** Returns the length of the sticky `pattern`'s match at `index`, or 0. */
function measureMatch(pattern: RegExp, text: string, index: number): number {
  pattern.lastIndex = index;
  return pattern.test(text) ? pattern.lastIndex - index : 0;
}

/** The one tokenizer, behind output, highlighting, escaping and translation masking. */
class PercentScanner {
  private urlStartIndex = 0;
  private urlEndIndex = 0;

  constructor(private readonly text: string) {}

  /**
   * Reads from the percent sign at `index`, which must ascend between calls. Returns a placeholder,
   * or the length of the text that stays as typed.
   */
  readAt(index: number): Placeholder | number {
    const { text } = this;
    const nextCharacter = text.charAt(index + 1);
    if (nextCharacter === "{") {
      const token = text.slice(index, index + measureMatch(BRACED_TOKEN_PATTERN, text, index));
      const definition = token && parseBracedToken(token);
      if (definition === "invalid") return token.length;
      return definition ? { index, token, definition } : 1;
    }
    const literalLength = this.measureLiteral(index);
    if (literalLength > 0) return literalLength;
    const definition = SHORT_DEFINITIONS.get(nextCharacter);
    return definition ? { index, token: definition.kind, definition } : 1;
  }

  /** Returns the length of the word or the percent-encoded bytes at `index`, or 0. */
  private measureLiteral(index: number): number {
    const { text } = this;
    // The second character of both is a digit or a letter.
    if (text.charAt(index + 2) < "0") return 0;
    const length =
      measureMatch(ENCODED_UTF8_PATTERN, text, index) ||
      measureMatch(PERCENT_WORD_PATTERN, text, index);
    // `%FC%` also has the form of a word, but in a URL its last character starts something else.
    const isSingleByte = length === 0 || (length === 4 && text.charAt(index + 3) === "%");
    const byteLength = isSingleByte ? measureMatch(ENCODED_BYTE_PATTERN, text, index) : 0;
    return byteLength > 0 && this.isInsideUrl(index) ? byteLength : length;
  }

  private isInsideUrl(index: number): boolean {
    while (this.urlEndIndex <= index) {
      URL_PATTERN.lastIndex = this.urlEndIndex;
      const match = URL_PATTERN.exec(this.text);
      this.urlStartIndex = match?.index ?? Number.POSITIVE_INFINITY;
      this.urlEndIndex = this.urlStartIndex + (match?.[0].length ?? 0);
    }
    return this.urlStartIndex <= index;
  }
}

/** Finds at most `maxCount` placeholders from left to right, `%%` included. */
export function findPlaceholders(text: string, maxCount = Number.POSITIVE_INFINITY): Placeholder[] {
  const placeholders: Placeholder[] = [];
  const scanner = new PercentScanner(text);
  let index = text.indexOf("%");
  while (index !== -1 && placeholders.length < maxCount) {
    const result = scanner.readAt(index);
    if (typeof result !== "number") placeholders.push(result);
    index = text.indexOf("%", index + (typeof result === "number" ? result : result.token.length));
  }
  return placeholders;
}

/** True when `text` needs `escapePlaceholders` to come out unchanged. */
export function hasPlaceholders(text: string): boolean {
  return findPlaceholders(text, 1).length > 0;
}

/**
 * Returns the edits after which `text` has exactly the ascending `keptPlaceholders`, and all else
 * comes out as it stands. They double a percent sign, or brace a short token, only where needed.
 */
export function planEscapes(text: string, keptPlaceholders: readonly Placeholder[]): TextEdit[] {
  const edits: TextEdit[] = [];
  const scanner = new PercentScanner(text);
  let keptCount = 0;
  let end = 0;
  for (let start = text.indexOf("%"); start !== -1; start = text.indexOf("%", end)) {
    const kept = keptPlaceholders[keptCount];
    const result = scanner.readAt(start);
    if (kept?.index === start) {
      keptCount += 1;
      end = start + kept.token.length;
      if (typeof result === "number") edits.push({ start, end, text: `%{${kept.token.slice(1)}}` });
      continue;
    }
    const scannedEnd = start + (typeof result === "number" ? result : result.token.length);
    end = Math.min(scannedEnd, kept?.index ?? scannedEnd);
    if (typeof result !== "number" || end < scannedEnd)
      edits.push({ start, end, text: text.slice(start, end).replaceAll("%", "%%") });
  }
  return edits;
}

/** `edits` must ascend without overlap. */
export function applyEdits(text: string, edits: readonly TextEdit[]): string {
  const parts: string[] = [];
  let offset = 0;
  for (const edit of edits) {
    parts.push(text.slice(offset, edit.start), edit.text);
    offset = edit.end;
  }
  return parts.join("") + text.slice(offset);
}

/** Returns the item text whose output is exactly `text`. */
export function escapePlaceholders(text: string): string {
  return applyEdits(text, planEscapes(text, []));
}
