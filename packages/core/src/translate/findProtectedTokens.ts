import { findPlaceholders, PERCENT_WORD_PATTERN } from "../templates/placeholders";
import { findUrls } from "./findUrls";

export interface ProtectedToken {
  index: number;
  text: string;
  /** True when an adjoining word would become part of the token. */
  isSpaceDelimited: boolean;
}

const SPACE_DELIMITED_PATTERNS = {
  emailAddress: /(?<![\w.+%-])[\w.+-]+@[\w-]+(?:\.[\w-]+)+/,
  parameter: /(?<![^\s,;|])--[a-z][\w-]*(?:[ =]\d+(?:[.:]\d+)*\b)?/,
};

const SELF_DELIMITED_PATTERNS = {
  codeBlock: /```[\s\S]*?```/,
  inlineCode: /`[^`\n]+`/,
  tag: /<\/?[a-z][\w.-]*(?:(?::|\s+[\w:-]+=)[^<>\n]*|\s*\/)?>/,
  templateVariable: /\$?\{\{[^{}\n]+\}\}|\$\{[^{}\n]+\}|\{[^\s{}|:,"']+\}|\[\[[^[\]\n]+\]\]/,
  templateStatement: /\{%[^{}\n]+%\}|<%[^<>\n]+%>/,
  formatSpecifier: /%(?:\([^\s()%]+\)|\d\$)[-+]?[\d.]*[a-z@]|(?<!\d)%(?:s|\.\d+f)\b/,
  encodedBytes: /(?:%[\da-f]{2}){2,}/,
  environmentVariable: new RegExp(`${PERCENT_WORD_PATTERN.source}(?<=%)|\\$[a-z_]\\w+`),
  wildcard: /(?<!\w)__[^\s_,]+(?:_[^\s_,]+)*__/,
  promptWeight: /:\d*\.\d+(?=[)\]])/,
};

/** A number in braces, also after an engine changed its spacing, width or script. */
export const MARKER_PATTERN =
  /[{｛] *([\d\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u0e50-\u0e59\uff10-\uff19]+) *[}｝]/g;

function joinPatterns(patterns: Record<string, RegExp>): string {
  return Object.values(patterns)
    .map(({ source }) => source)
    .join("|");
}

// Text that looks like a marker is itself protected, so every marker in a masked text is ours.
const TOKEN_PATTERN = new RegExp(
  `(${joinPatterns(SPACE_DELIMITED_PATTERNS)})|${joinPatterns(SELF_DELIMITED_PATTERNS)}|${MARKER_PATTERN.source}`,
  "gi",
);

/** Returns the parts of `text` that a translation must keep as typed, in order and without overlap. */
export function findProtectedTokens(text: string): ProtectedToken[] {
  const candidates = Array.from(
    text.matchAll(TOKEN_PATTERN),
    (match): ProtectedToken => ({
      index: match.index,
      text: match[0],
      isSpaceDelimited: match[1] !== undefined,
    }),
  );
  for (const url of findUrls(text)) candidates.push({ ...url, isSpaceDelimited: true });
  for (const { index, token } of findPlaceholders(text))
    candidates.push({ index, text: token, isSpaceDelimited: false });

  const tokens: ProtectedToken[] = [];
  let endIndex = 0;
  for (const candidate of candidates.sort((first, second) => first.index - second.index)) {
    const overlappedToken = candidate.index < endIndex ? tokens.at(-1) : undefined;
    endIndex = Math.max(endIndex, candidate.index + candidate.text.length);
    if (overlappedToken) overlappedToken.text = text.slice(overlappedToken.index, endIndex);
    else tokens.push(candidate);
  }
  return tokens;
}
