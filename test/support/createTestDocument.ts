import { createPreviewDocument } from "@joinery/core/preview/createPreviewDocument";
import type { PreviewDocument } from "@joinery/core/preview/previewDocument";

type Options = Partial<Pick<PreviewDocument, "projectId" | "itemId" | "isMarkdown" | "style">> & {
  delimiter?: string;
};

/** Creates the preview of one selected item for each of `texts`. An item's id and color are its index. */
export function createTestDocument(
  texts: string | string[],
  {
    delimiter = "\n",
    projectId = "project",
    itemId,
    isMarkdown = false,
    style = "A",
  }: Options = {},
) {
  const items = [texts].flat().map((text, index) => ({
    id: String(index),
    projectId,
    text,
    color: index % 8,
    selected: true,
    position: index,
  }));
  const context = {
    project: { title: "Test", delimiter },
    items,
    now: new Date(0),
    locale: "en-US",
    generateRandomNumber: () => 0,
    generateUuid: () => "uuid",
  };
  const previewDocument = createPreviewDocument(context, { projectId, itemId, isMarkdown, style });
  if (!previewDocument) throw new Error(`No item to preview: itemId=${itemId}`);
  return previewDocument;
}
