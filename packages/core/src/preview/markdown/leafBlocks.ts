import type { Token } from "markdown-it";
import { findBlockRanges, MAX_BLOCK_LENGTH } from "../findBlockRanges";
import { createNode, type MarkdownNode } from "./markdownNode";
import type { ParsedMarkdown } from "./markdownParser";
import { createInlineNodes, findTextRuns } from "./textRuns";

const MAX_DEFERRED_SOURCE_LENGTH = 1_000;
const TEXT_ALIGNMENTS = ["left", "center", "right"] as const;

/** A paragraph, heading, code block or table row, or a part of a long one. */
export interface LeafBlock {
  sourceText: string;
  createContent(): { text: string; node: MarkdownNode };
}

type InlineParser = ParsedMarkdown["parseInline"];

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

export interface TableCell {
  openToken: Token;
  source: string;
}

export function createRowLeaves(cells: TableCell[], parseInline: InlineParser): LeafBlock[] {
  const sourceText = cells.map(({ source }) => source).join(" | ");
  // Columns cannot continue in another block, so an oversized row becomes paragraphs.
  if (sourceText.length > MAX_BLOCK_LENGTH * 2)
    return cells.flatMap(({ source }) => createTextLeaves("paragraph", source, parseInline));

  const createContent: LeafBlock["createContent"] = () => {
    let text = "";
    const cellNodes = cells.map(({ openToken, source }) => {
      const cell = findTextRuns(parseInline(source));
      const children = createInlineNodes(cell, { start: 0, end: cell.text.length }, text.length);
      const style = String(openToken.attrGet("style"));
      const textAlign = TEXT_ALIGNMENTS.find((alignment) => style.endsWith(alignment));
      text += `${cell.text}\n`;
      return createNode(openToken.tag, children, { textAlign });
    });
    return { text, node: createNode("tr", cellNodes) };
  };
  return [{ sourceText, createContent }];
}
