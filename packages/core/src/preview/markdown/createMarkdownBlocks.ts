import type { Token } from "markdown-it";
import type { BlockContent, PreviewBlock } from "../previewDocument";
import { createTableLeaves, type TableCell } from "./createTableLeaves";
import { createCodeLeaves, createEmptyLeaf, createTextLeaves, type LeafBlock } from "./leafBlocks";
import { createNode, type MarkdownNode } from "./markdownNode";
import { parseMarkdown } from "./markdownParser";

/** Deeper quotes and list items are not indented further, so that their text keeps some width. */
const MAX_INDENT_DEPTH = 6;

/** A quote or list item. Each block inside it repeats it as an ancestor. */
interface Container {
  type: "blockquote" | "list_item";
  marker?: string;
  firstBlockIndex: number;
}

/** Nests `leafNode` in `containers`, with a spacer before the outermost element that starts here. */
function nestLeaf(
  leafNode: MarkdownNode,
  containers: readonly Container[],
  blockIndex: number,
  hasSpacer: boolean,
): MarkdownNode[] {
  const [container, ...innerContainers] = containers;
  if (!container) return hasSpacer ? [createNode("spacer"), leafNode] : [leafNode];
  const { type, marker, firstBlockIndex } = container;
  const isContinuation = blockIndex > firstBlockIndex;
  const children = nestLeaf(leafNode, innerContainers, blockIndex, hasSpacer && isContinuation);
  const node = createNode(type, children, { marker, isContinuation });
  return hasSpacer && !isContinuation
    ? [createNode("spacer", [], { isCompact: type === "list_item" }), node]
    : [node];
}

/** Flattens a Markdown document into at least one block. Each block renders on its own. */
export function createMarkdownBlocks(source: string): PreviewBlock[] {
  const { blockTokens, parseInline } = parseMarkdown(source);
  const blocks: PreviewBlock[] = [];
  const containers: Container[] = [];
  /** For each open list, the number of its next item, or null for bullets. */
  const nextItemNumbers: (number | null)[] = [];
  let tableRows: TableCell[][] = [];

  function appendLeaves(leaves: readonly LeafBlock[]): void {
    const ancestors = containers.slice(0, MAX_INDENT_DEPTH);
    for (const leaf of leaves) {
      const blockIndex = blocks.length;
      const hasSpacer = blockIndex > 0 && leaf === leaves[0];
      let content: BlockContent | undefined;
      const getContent = (): BlockContent => {
        if (content) return content;
        const { text, node } = leaf.createContent();
        content = { text, nodes: nestLeaf(node, ancestors, blockIndex, hasSpacer) };
        return content;
      };
      blocks.push({ sourceText: leaf.sourceText, getContent });
    }
  }

  function openListItem({ markup }: Token): void {
    const itemNumber = nextItemNumbers.pop() ?? null;
    nextItemNumbers.push(itemNumber === null ? null : itemNumber + 1);
    const marker = itemNumber === null ? "•" : `${itemNumber}${markup}`;
    containers.push({ type: "list_item", marker, firstBlockIndex: blocks.length });
  }

  for (const [index, token] of blockTokens.entries()) {
    const inlineSource = blockTokens[index + 1]?.content ?? "";
    switch (token.type) {
      case "bullet_list_open":
        nextItemNumbers.push(null);
        break;
      case "ordered_list_open":
        nextItemNumbers.push(Number(token.attrGet("start") ?? 1));
        break;
      case "bullet_list_close":
      case "ordered_list_close":
        nextItemNumbers.pop();
        break;
      case "list_item_open":
        openListItem(token);
        break;
      case "blockquote_open":
        containers.push({ type: "blockquote", firstBlockIndex: blocks.length });
        break;
      case "list_item_close":
      case "blockquote_close":
        if (containers.at(-1)?.firstBlockIndex === blocks.length)
          appendLeaves([createEmptyLeaf("paragraph")]);
        containers.pop();
        break;
      case "paragraph_open":
        appendLeaves(createTextLeaves("paragraph", inlineSource, parseInline));
        break;
      case "heading_open":
        appendLeaves(createTextLeaves(`heading${token.tag.slice(1)}`, inlineSource, parseInline));
        break;
      case "fence":
      case "code_block":
        appendLeaves(createCodeLeaves(token.content));
        break;
      case "hr":
        appendLeaves([createEmptyLeaf("hr")]);
        break;
      case "tr_open":
        tableRows.push([]);
        break;
      case "th_open":
      case "td_open":
        tableRows.at(-1)?.push({ openToken: token, source: inlineSource });
        break;
      case "table_close":
        appendLeaves(createTableLeaves(tableRows, parseInline));
        tableRows = [];
        break;
    }
  }
  if (blocks.length === 0) appendLeaves([createEmptyLeaf("paragraph")]);
  return blocks;
}
