import { MAX_ITEM_TEXT_LENGTH } from "@joinery/shared/limits";
import type { ImportDocument } from "./importDocument";
import type { TextScanner } from "./TextScanner";

/** YAML or TOML between two fences. The key tells it from a rule above a paragraph. */
const FRONT_MATTER =
  /^\n*(---|\+\+\+) *\n(?:#.*\n|\n){0,20}["']?[\w.-]+["']? *[:=][\s\S]*?\n\1 *(?:\n|$)/;
/** Captures the indentation with an optional list marker, and the fence. */
const OPENING_FENCE = /^([ \t]*(?:(?:[-+*]|\d{1,9}[.)])[ \t]+)?)(`{3,}(?!`)(?=[^`]*$)|~{3,})/;
const CLOSING_FENCE = /^([ \t]*)(`{3,}|~{3,})[ \t]*$/;
/** A fence that is indented further than this, relative to the opening fence, is code. */
const MAX_CLOSING_INDENT = 3;

interface Fence {
  indent: number;
  marker: string;
}

function matchFence(pattern: RegExp, line: string): Fence | undefined {
  const match = pattern.exec(line);
  return match ? { indent: match[1]?.length ?? 0, marker: match[2] ?? "" } : undefined;
}

/** Returns the fence that is open after `line`, given the one that was open before it. */
function updateOpenFence(openFence: Fence | undefined, line: string): Fence | undefined {
  if (!openFence) return matchFence(OPENING_FENCE, line);
  const fence = matchFence(CLOSING_FENCE, line);
  const isClosed =
    fence?.marker.startsWith(openFence.marker) &&
    fence.indent <= openFence.indent + MAX_CLOSING_INDENT;
  return isClosed ? undefined : openFence;
}

/** Splits at blank lines outside fenced code blocks. Each paragraph keeps its Markdown source. */
async function splitParagraphs(text: string, scanner: TextScanner): Promise<string[]> {
  const paragraphs: string[] = [];
  let lines: string[] = [];
  let openFence: Fence | undefined;
  await scanner.scanLines(text, (line) => {
    if (openFence || line.trim() !== "") {
      lines.push(line);
      openFence = updateOpenFence(openFence, line);
    } else if (lines.length > 0) {
      paragraphs.push(lines.join("\n"));
      lines = [];
    }
  });
  const lastParagraph = lines.join("\n");
  if (lastParagraph) paragraphs.push(openFence ? lastParagraph.trimEnd() : lastParagraph);
  return paragraphs;
}

export async function parseMarkdown(text: string, scanner: TextScanner): Promise<ImportDocument> {
  const texts = await splitParagraphs(text, scanner);
  const frontMatter = FRONT_MATTER.exec(text.slice(0, MAX_ITEM_TEXT_LENGTH))?.[0];
  if (!frontMatter) return { texts };
  const bodyTexts = await splitParagraphs(text.slice(frontMatter.length), scanner);
  return { texts, header: { kind: "frontMatter", texts: [frontMatter.trim()], bodyTexts } };
}
