import { createPreviewDocument } from "@joinery/core/preview/createPreviewDocument";
import type { PreviewDocument } from "@joinery/core/preview/previewDocument";
import { createTestContext } from "./resolveTemplate";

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
  const context = createTestContext([texts].flat(), { project: { title: "Test", delimiter } });
  const previewDocument = createPreviewDocument(context, { projectId, itemId, isMarkdown, style });
  if (!previewDocument) throw new Error(`No item to preview: itemId=${itemId}`);
  return previewDocument;
}
