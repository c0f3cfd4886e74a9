import createMarkdownIt, { type Env, type MarkdownIt, type Token } from "markdown-it";
import allowCjkEmphasis from "markdown-it-cjk-friendly";
import { LINK_URL } from "./textRuns";

/** A bracketed label that does not start a definition. */
const LABEL_USE = /\[([^[\]]+)\](?!:)|(?<=\])\[([^[\]]+)\]/g;

export interface ParsedMarkdown {
  /** The `inline` tokens have no children yet. */
  blockTokens: Token[];
  parseInline(source: string): Token[];
}

let parsers: { block: MarkdownIt; inline: MarkdownIt } | undefined;

function createParser(): MarkdownIt {
  const parser = createMarkdownIt({ html: false }).use(allowCjkEmphasis);
  // A rejected link would be shown, and spoken, as markup. `findTextRuns` filters URLs instead.
  parser.validateLink = () => true;
  parser.normalizeLinkText = (url) => url;
  return parser;
}

/** Returns the line indexes of the reference definitions that supply no link, such as `[note]: ok`. */
function findUnusedDefinitions(
  { utils }: MarkdownIt,
  source: string,
  blockTokens: readonly Token[],
  { references }: Env,
): number[] {
  if (!references) return [];
  const usedLabels = new Set(
    Array.from(source.matchAll(LABEL_USE), (match) =>
      utils.normalizeReference(match[1] ?? match[2] ?? ""),
    ),
  );
  return blockTokens.flatMap(({ type, meta, map }) => {
    if (type !== "reference_definition" || !map) return [];
    const label = String(meta?.label);
    // Only the first definition of a label applies.
    return usedLabels.delete(label) && LINK_URL.test(references[label]?.href ?? "") ? [] : [map[0]];
  });
}

/** Parses the block structure only. The inline content of a long document is parsed on demand. */
export function parseMarkdown(source: string): ParsedMarkdown {
  parsers ??= {
    block: createParser().disable(["inline", "text_join", "strip_references"]),
    inline: createParser(),
  };
  const { block, inline } = parsers;
  // Carries the link reference definitions to the inline parser.
  let environment: Env = {};
  let blockTokens = block.parse(source, environment);
  const lineIndexes = new Set(findUnusedDefinitions(block, source, blockTokens, environment));
  if (lineIndexes.size > 0) {
    // A definition is not displayed, so an unused one is escaped to become text.
    const lines = source
      .split(/\r\n?|\n/)
      .map((line, index) => (lineIndexes.has(index) ? line.replace("[", "\\[") : line));
    environment = {};
    blockTokens = block.parse(lines.join("\n"), environment);
  }
  return {
    blockTokens,
    parseInline: (inlineSource) => inline.parseInline(inlineSource, environment)[0]?.children ?? [],
  };
}
