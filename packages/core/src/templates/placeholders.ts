/** The label of each token, in the order in which the editor offers them. */
export const PLACEHOLDER_LABELS = {
  "%d": "Item number",
  "%D": "Date",
  "%t": "Time",
  "%P": "Project title",
  "%R": "Random number",
  "%T": "Date and time",
  "%W": "Weekday",
  "%M": "Month",
  "%Y": "Year",
  "%C": "Selected count",
  "%N": "Total items",
  "%L": "Color name",
  "%U": "Unique ID",
  "%%": "Percent sign",
} as const;

export type PlaceholderToken = keyof typeof PLACEHOLDER_LABELS;

export interface PlaceholderMatch {
  index: number;
  token: PlaceholderToken;
}

/** An http(s) URL. It ends at white space, at a quote or angle bracket, or at CJK punctuation. */
export const URL_PATTERN = /https?:\/\/[^\s<>"`\u3000-\u303f\uff01-\uff0f]+/gi;

const ENCODED_BYTE = /%[0-9a-f]{2}/iy;
// Only %C, %D and %d can start an encoded byte, and those lead two-byte UTF-8 sequences.
const ENCODED_UTF8_SEQUENCE = /%(?:c[2-9a-f]|d[0-9a-f])%[89ab][0-9a-f]/iy;

/** Keyed by the code of the character after the percent sign. */
const TOKENS_BY_CHARACTER_CODE = new Map(
  Object.keys(PLACEHOLDER_LABELS).map((token) => [token.charCodeAt(1), token as PlaceholderToken]),
);

function matchPattern(pattern: RegExp, text: string, startIndex: number): RegExpExecArray | null {
  pattern.lastIndex = startIndex;
  const match = pattern.exec(text);
  pattern.lastIndex = 0;
  return match;
}

/** Returns a predicate that tells whether an index of `text` is inside a URL. Indexes must ascend. */
function createUrlPredicate(text: string): (index: number) => boolean {
  let match = matchPattern(URL_PATTERN, text, 0);
  return (index) => {
    while (match && match.index + match[0].length <= index)
      match = matchPattern(URL_PATTERN, text, match.index + match[0].length);
    return match !== null && match.index <= index;
  };
}

/** Finds placeholders from left to right. Unknown tokens and percent-encoded bytes are skipped. */
export function findPlaceholders(text: string): PlaceholderMatch[] {
  const matches: PlaceholderMatch[] = [];
  let isInsideUrl: ((index: number) => boolean) | undefined;
  for (let index = text.indexOf("%"); index !== -1; index = text.indexOf("%", index + 2)) {
    const token = TOKENS_BY_CHARACTER_CODE.get(text.charCodeAt(index + 1));
    if (!token) continue;
    if (matchPattern(ENCODED_BYTE, text, index)) {
      if (matchPattern(ENCODED_UTF8_SEQUENCE, text, index)) continue;
      isInsideUrl ??= createUrlPredicate(text);
      if (isInsideUrl(index)) continue;
    }
    matches.push({ index, token });
  }
  return matches;
}

/**
 * Returns the item text whose output is exactly `text`. `nextCharacter` is what will follow it,
 * which could otherwise form a placeholder with a final `%`.
 */
export function escapePlaceholders(text: string, nextCharacter = ""): string {
  let escapedText = "";
  let offset = 0;
  for (const { index, token } of findPlaceholders(text + nextCharacter)) {
    const endIndex = index + token.length;
    escapedText += text.slice(offset, index) + text.slice(index, endIndex).replaceAll("%", "%%");
    offset = endIndex;
  }
  return escapedText + text.slice(offset);
}
