import type { Project } from "@joinery/shared/records";
import type { MarkdownNode } from "./markdown/markdownNode";

export interface BlockContent {
  /** The displayed text, without markup. Highlights and taps are offsets into it. */
  text: string;
  /** The tree to render. Absent in plain mode. */
  nodes?: MarkdownNode[];
}

/** The card that a block belongs to in style B. */
export interface BlockCard {
  itemNumber: number;
  color: number;
  isFirstBlock: boolean;
  isLastBlock: boolean;
}

/** One row of the virtualized preview. Its size is bounded. */
export interface PreviewBlock {
  /** Approximates the displayed text without parsing it, for height estimates. */
  sourceText: string;
  /** Parses inline Markdown on the first call. */
  getContent(): BlockContent;
  card?: BlockCard;
}

export interface DocumentPosition {
  blockIndex: number;
  offset: number;
}

/** An immutable snapshot of a project's output, or of one item, with placeholders resolved. */
export interface PreviewDocument {
  projectId: string;
  itemId: string | undefined;
  /** What Copy and Share send. */
  outputText: string;
  /** The resolved text of each item in `outputText`. */
  itemTexts: readonly string[];
  isMarkdown: boolean;
  style: Project["styleAB"];
  blocks: PreviewBlock[];
}
