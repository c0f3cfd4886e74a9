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
