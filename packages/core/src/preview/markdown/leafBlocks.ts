import { findBlockRanges } from "../findBlockRanges";
import { createNode, type MarkdownNode } from "./markdownNode";
import type { ParsedMarkdown } from "./markdownParser";
import { createInlineNodes, findTextRuns } from "./textRuns";

const MAX_DEFERRED_SOURCE_LENGTH = 1_000;

/** A paragraph, heading, code block or table, or a part of a long one. */
export interface LeafBlock {
  sourceText: string;
  createContent(): { text: string; node: MarkdownNode };
}

export type InlineParser = ParsedMarkdown["parseInline"];

export function createEmptyLeaf(type: string): LeafBlock {
  return { sourceText: "", createContent: () => ({ text: "", node: createNode(type) }) };
}

export function createTextLeaves(
  type: string,
  source: string,
  parseInline: InlineParser,
): LeafBlock[] {
  if (source.length <= MAX_DEFERRED_SOURCE_LENGTH) {
    const createContent: LeafBlock["createContent"] = () => {
      const formattedText = findTextRuns(parseInline(source));
      const { text } = formattedText;
      const children = createInlineNodes(formattedText, { start: 0, end: text.length });
      return { text, node: createNode(type, children) };
    };
    return [{ sourceText: source, createContent }];
  }
  // Splitting the source could separate a pair of markers, so a long one is parsed first.
  const formattedText = findTextRuns(parseInline(source));
  return findBlockRanges(formattedText.text).map((range) => {
    const text = formattedText.text.slice(range.start, range.end);
    return {
      sourceText: text,
      createContent: () => ({
        text,
        node: createNode(type, createInlineNodes(formattedText, range)),
      }),
    };
  });
}

export function createCodeLeaves(content: string): LeafBlock[] {
  const code = content.endsWith("\n") ? content.slice(0, -1) : content;
  return findBlockRanges(code).map(({ start, end }, index, { length }) => {
    const text = code.slice(start, end);
    const createContent: LeafBlock["createContent"] = () => {
      const textGroup = createNode("textgroup", [createNode("text", [], { offset: 0 }, text)]);
      const attributes = { isContinuation: index > 0, isContinued: index < length - 1 };
      return { text, node: createNode("fence", [textGroup], attributes) };
    };
    return { sourceText: text, createContent };
  });
}
