import createMarkdownIt, { type Env, type MarkdownIt, type Token } from "markdown-it";

export interface ParsedMarkdown {
  /** The `inline` tokens have no children yet. */
  blockTokens: Token[];
  parseInline(source: string): Token[];
}

let parsers: { block: MarkdownIt; inline: MarkdownIt } | undefined;

function createParser(): MarkdownIt {
  const parser = createMarkdownIt({ html: false });
  // A rejected link would be shown, and spoken, as markup. `findTextRuns` filters URLs instead.
  parser.validateLink = () => true;
  parser.normalizeLinkText = (url) => url;
  return parser;
}

/** Parses the block structure only, so that a long document pays for inline parsing on demand. */
export function parseMarkdown(source: string): ParsedMarkdown {
  parsers ??= { block: createParser().disable(["inline", "text_join"]), inline: createParser() };
  const { block, inline } = parsers;
  // Carries the link reference definitions to the inline parser.
  const environment: Env = {};
  return {
    blockTokens: block.parse(source, environment),
    parseInline: (inlineSource) => inline.parseInline(inlineSource, environment)[0]?.children ?? [],
  };
}
