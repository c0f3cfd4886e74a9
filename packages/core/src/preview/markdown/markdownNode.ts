interface MarkdownAttributes {
  /** `text`: where `content` starts in the block's displayed text. */
  offset?: number;
  /** `link` and `image`. An image that must not be loaded has none. */
  url?: string;
  /** `list_item`: the bullet or number. */
  marker?: string;
  /** `list_item` and `fence`: an earlier block holds the start of this element. */
  isContinuation?: boolean;
  /** `fence`: a later block holds the end of this element. */
  isContinued?: boolean;
  /** `th` and `td`. */
  textAlign?: "left" | "center" | "right";
  /** `th` and `td`: the column's minimum width, as a multiple of the font size. */
  columnWidth?: number;
  /** `table`: every block of one table has the same array. */
  columnWidths?: readonly number[];
  /** `table`: where each cell starts in the block's displayed text. */
  cellOffsets?: readonly number[];
  /** `spacer`: separates the items of a list. */
  isCompact?: boolean;
}

/** A node of the tree that react-native-markdown-display renders. `type` names its render rule. */
export interface MarkdownNode {
  type: string;
  key: string;
  content: string;
  attributes: MarkdownAttributes;
  children: MarkdownNode[];
}

let lastNodeId = 0;

export function createNode(
  type: string,
  children: MarkdownNode[] = [],
  attributes: MarkdownAttributes = {},
  content = "",
): MarkdownNode {
  lastNodeId += 1;
  return { type, key: String(lastNodeId), content, attributes, children };
}

/** Returns the part of a block's tree that displays its text up to `endOffset`. */
export function truncateNodes(nodes: readonly MarkdownNode[], endOffset: number): MarkdownNode[] {
  let isComplete = false;
  function truncateNode(node: MarkdownNode): MarkdownNode[] {
    if (isComplete) return [];
    const { offset } = node.attributes;
    if (offset === undefined) return [{ ...node, children: node.children.flatMap(truncateNode) }];
    isComplete = offset + node.content.length >= endOffset;
    return [{ ...node, content: node.content.slice(0, Math.max(endOffset - offset, 0)) }];
  }
  return nodes.flatMap(truncateNode);
}
