import type { Token } from "markdown-it";
import { findPartitionIndex } from "../../common/collections";
import type { TextRange } from "../textBoundaries";
import { createNode, type MarkdownNode } from "./markdownNode";

export const LINK_URL = /^(?:https?:\/\/|mailto:)/i;
const IMAGE_URL = /^https?:\/\//i;
const FORMATS = ["strong", "em", "s"];

/** A range of the displayed text with uniform formatting. */
interface TextRun extends TextRange {
  /** Node types, innermost first. */
  formats: string[];
  linkUrl: string | undefined;
  /** Replaces the run's text, which is one space. */
  imageNode?: MarkdownNode;
}

export interface FormattedText {
  text: string;
  runs: TextRun[];
}

function getAllowedUrl(token: Token, attribute: string, pattern: RegExp): string | undefined {
  const url = String(token.attrGet(attribute));
  return pattern.test(url) ? url : undefined;
}

/** Flattens inline tokens, so that their text can be split anywhere without breaking a format. */
export function findTextRuns(tokens: readonly Token[]): FormattedText {
  const runs: TextRun[] = [];
  const depthsByFormat: Record<string, number> = {};
  let text = "";
  let formats: string[] = [];
  let linkUrl: string | undefined;
  const appendRun = (content: string, fields?: Partial<TextRun>): void => {
    const start = text.length;
    text += content;
    if (content) runs.push({ start, end: text.length, formats, linkUrl, ...fields });
  };

  for (const token of tokens) {
    const { type, tag, nesting, content } = token;
    if (FORMATS.includes(tag)) {
      depthsByFormat[tag] = (depthsByFormat[tag] ?? 0) + nesting;
      formats = FORMATS.filter((format) => depthsByFormat[format]);
    } else if (tag === "a") {
      if (nesting === 1) linkUrl = getAllowedUrl(token, "href", LINK_URL);
      // A prompt tag such as `<lora:mist:0.6>` parses as an autolink, and keeps its brackets.
      if (token.markup === "autolink" && !linkUrl) appendRun(nesting === 1 ? "<" : ">");
      if (nesting === -1) linkUrl = undefined;
    } else if (type === "image") {
      const url = getAllowedUrl(token, "src", IMAGE_URL);
      appendRun(" ", { imageNode: createNode("image", [], { url }, content) });
    } else if (type === "code_inline") {
      appendRun(content, { formats: [type, ...formats] });
    } else {
      appendRun(tag === "br" ? "\n" : content);
    }
  }
  return { text, runs };
}

/** Builds the nodes of `range`, whose first character is at `blockOffset` in its block. */
export function createInlineNodes(
  { text, runs }: FormattedText,
  range: TextRange,
  blockOffset = 0,
): MarkdownNode[] {
  const nodes: MarkdownNode[] = [];
  const firstIndex = findPartitionIndex(
    runs.length,
    (index) => (runs[index]?.end ?? 0) > range.start,
  );
  const endIndex = findPartitionIndex(
    runs.length,
    (index) => (runs[index]?.start ?? 0) >= range.end,
  );
  for (const run of runs.slice(firstIndex, endIndex)) {
    if (run.imageNode) {
      nodes.push(run.imageNode);
      continue;
    }
    const start = Math.max(run.start, range.start);
    const content = text.slice(start, Math.min(run.end, range.end));
    let node = createNode("text", [], { offset: blockOffset + start - range.start }, content);
    for (const format of run.formats) node = createNode(format, [node]);
    if (run.linkUrl) node = createNode("link", [node], { url: run.linkUrl });

    const lastNode = nodes.at(-1);
    if (lastNode?.type === "textgroup") lastNode.children.push(node);
    // An image already ends its line.
    else if (!lastNode || content.trim()) nodes.push(createNode("textgroup", [node]));
  }
  return nodes;
}
