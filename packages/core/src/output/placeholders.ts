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

const ENCODED_BYTE = /^%[0-9a-f]{2}/i;
// Only %C, %D and %d can start an encoded byte, and those lead two-byte UTF-8 sequences.
const ENCODED_UTF8_SEQUENCE = /^%(?:c[2-9a-f]|d[0-9a-f])%[89ab][0-9a-f]/i;

/** Returns a predicate that tells whether an index of `text` is inside a URL. Indexes must ascend. */
function createUrlPredicate(text: string): (index: number) => boolean {
  const matches = text.matchAll(URL_PATTERN);
  let match = matches.next().value;
  return (index) => {
    while (match && match.index + match[0].length <= index) match = matches.next().value;
    return match !== undefined && match.index <= index;
  };
}

function isPlaceholderToken(value: string): value is PlaceholderToken {
  return value in PLACEHOLDER_LABELS;
}

/** Finds placeholders from left to right. Unknown tokens and percent-encoded bytes are skipped. */
export function findPlaceholders(text: string): PlaceholderMatch[] {
  const matches: PlaceholderMatch[] = [];
  let isInsideUrl: ((index: number) => boolean) | undefined;
  for (let index = text.indexOf("%"); index !== -1; index = text.indexOf("%", index + 2)) {
    const token = text.slice(index, index + 2);
    if (!isPlaceholderToken(token)) continue;
    const candidate = text.slice(index, index + 6);
    if (ENCODED_BYTE.test(candidate)) {
      isInsideUrl ??= createUrlPredicate(text);
      if (ENCODED_UTF8_SEQUENCE.test(candidate) || isInsideUrl(index)) continue;
    }
    matches.push({ index, token });
  }
  return matches;
}
