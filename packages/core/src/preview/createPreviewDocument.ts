import {
  joinTexts,
  type OutputContext,
  type ResolvedItems,
  resolveItemText,
  resolveSelectedItems,
} from "../output/assembleOutput";
import { findBlockRanges } from "./findBlockRanges";
import { createMarkdownBlocks } from "./markdown/createMarkdownBlocks";
import type { PreviewBlock, PreviewDocument } from "./previewDocument";

type DocumentOptions = Pick<PreviewDocument, "projectId" | "itemId" | "isMarkdown" | "style">;

function createPlainBlocks(text: string): PreviewBlock[] {
  return findBlockRanges(text).map(({ start, end }) => {
    const content = { text: text.slice(start, end) };
    return { sourceText: content.text, getContent: () => content };
  });
}

function resolveItems(context: OutputContext, itemId: string | undefined): ResolvedItems {
  if (itemId === undefined) return resolveSelectedItems(context);
  const items = context.items.filter(({ id }) => id === itemId);
  return { items, texts: items.map((item) => resolveItemText(context, item)) };
}

/** Returns null when nothing is selected, or when the item with `itemId` does not exist. */
export function createPreviewDocument(
  context: OutputContext,
  options: DocumentOptions,
): PreviewDocument | null {
  const { items, texts } = resolveItems(context, options.itemId);
  const outputText = joinTexts(texts, context.project.delimiter);
  if (outputText === null) return null;
  const createBlocks = options.isMarkdown ? createMarkdownBlocks : createPlainBlocks;
  if (options.style === "A" || options.itemId !== undefined)
    return {
      ...options,
      style: "A",
      outputText,
      itemTexts: texts,
      blocks: createBlocks(outputText),
    };

  const blocks = items.flatMap(({ color }, itemIndex) =>
    createBlocks(texts[itemIndex] ?? "").map((block, index, { length }) => ({
      ...block,
      card: {
        itemNumber: itemIndex + 1,
        color,
        isFirstBlock: index === 0,
        isLastBlock: index === length - 1,
      },
    })),
  );
  return { ...options, outputText, itemTexts: texts, blocks };
}
