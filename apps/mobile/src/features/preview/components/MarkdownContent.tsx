import type { MarkdownNode } from "@joinery/core/preview/markdown/markdownNode";
import type { ComponentType, ReactNode } from "react";
import LibraryMarkdown, { MarkdownIt } from "react-native-markdown-display";
import type { MarkdownStyles } from "../createMarkdownStyles";
import { MARKDOWN_RULES } from "../markdownRules";

// The library documents a parsed tree as `children`, but its type declarations omit that form.
const Markdown = LibraryMarkdown as unknown as ComponentType<{
  children: MarkdownNode[];
  rules: typeof MARKDOWN_RULES;
  style: MarkdownStyles;
  mergeStyle: boolean;
  markdownit: unknown;
}>;

let sharedParser: unknown;

interface MarkdownContentProps {
  nodes: MarkdownNode[];
  styles: MarkdownStyles;
}

export function MarkdownContent({ nodes, styles }: MarkdownContentProps): ReactNode {
  // A tree needs no parser, but without this prop the library constructs one on every render.
  sharedParser ??= MarkdownIt();
  return (
    <Markdown rules={MARKDOWN_RULES} style={styles} mergeStyle={false} markdownit={sharedParser}>
      {nodes}
    </Markdown>
  );
}
