import { foldTypography } from "../common/foldText";
import { type DictionaryFields, foldCase } from "../dictionary/dictionaryEntry";
import { type TextRange, UNSPACED_SCRIPT_CLASS } from "../preview/textBoundaries";

const WORD_CHARACTER = `(?!${UNSPACED_SCRIPT_CLASS})[\\p{L}\\p{N}]`;
const ENDS_IN_WORD = new RegExp(`${WORD_CHARACTER}\\p{M}*$`, "u");
const STARTS_IN_WORD = new RegExp(`^${WORD_CHARACTER}`, "u");
const STARTS_WITH_ACCENT = /^(?![\ufe00-\ufe0f\u{e0100}-\u{e01ef}])\p{M}/u;
const HANGUL = /[\u1100-\u11ff\uac00-\ud7a3]/;
/** Covers a letter and its combining marks. */
const LOOKBEHIND_LENGTH = 6;

interface TrieNode {
  children?: Map<number, TrieNode>;
  /** The entries whose term ends here, case-sensitive ones first. */
  entries?: DictionaryFields[];
}

interface TermMatch extends TextRange {
  reading: string;
}

function insertEntry(root: TrieNode, entry: DictionaryFields): void {
  const foldedTerm = foldCase(entry.term);
  let node = root;
  for (let index = 0; index < foldedTerm.length; index += 1) {
    const codeUnit = foldedTerm.charCodeAt(index);
    node.children ??= new Map();
    const child = node.children.get(codeUnit) ?? {};
    node.children.set(codeUnit, child);
    node = child;
  }
  node.entries ??= [];
  if (entry.caseSensitive) node.entries.unshift(entry);
  else node.entries.push(entry);
}

function buildTrie(entries: readonly DictionaryFields[]): TrieNode {
  const root: TrieNode = {};
  for (const { term, reading, caseSensitive } of entries) {
    for (const spelling of new Set([term, term.normalize("NFC"), term.normalize("NFD")]))
      insertEntry(root, { term: foldTypography(spelling), reading, caseSensitive });
  }
  return root;
}

function isWordBoundary(text: string, offset: number): boolean {
  const after = text.slice(offset, offset + 2);
  if (!STARTS_IN_WORD.test(after)) return !STARTS_WITH_ACCENT.test(after);
  return (
    !ENDS_IN_WORD.test(text.slice(Math.max(offset - LOOKBEHIND_LENGTH, 0), offset)) ||
    // Korean attaches particles directly to a foreign word, as in "AWS는".
    HANGUL.test(text.charAt(offset - 1)) !== HANGUL.test(text.charAt(offset))
  );
}

/** Returns the space without which `before` and `after` would be read as one word. */
export function getWordSeparator(before: string, after: string): string {
  const isOneWord =
    STARTS_IN_WORD.test(after) &&
    !HANGUL.test(after.charAt(0)) &&
    ENDS_IN_WORD.test(before.slice(-LOOKBEHIND_LENGTH));
  return isOneWord ? " " : "";
}

/** Scans `sourceText` once. At each offset the longest term wins, and matches never overlap. */
export function findTermMatches(
  sourceText: string,
  entries: readonly DictionaryFields[],
): TermMatch[] {
  const initialNodes = buildTrie(entries).children;
  if (!initialNodes) return [];
  const text = foldTypography(sourceText);
  const foldedText = foldCase(text);
  const matches: TermMatch[] = [];
  for (let start = 0; start < text.length;) {
    let match: TermMatch | undefined;
    let node = initialNodes.get(foldedText.charCodeAt(start));
    for (let end = start + 1; node; end += 1) {
      const entry = node.entries?.find(
        ({ term, caseSensitive }) => !caseSensitive || text.startsWith(term, start),
      );
      if (entry && isWordBoundary(text, start) && isWordBoundary(text, end))
        match = { start, end, reading: entry.reading };
      node = node.children?.get(foldedText.charCodeAt(end));
    }
    if (match) matches.push(match);
    start = match?.end ?? start + 1;
  }
  return matches;
}
