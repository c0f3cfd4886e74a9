import type { DocumentPicker, DocumentReader } from "@joinery/platform/documentPicker";

/** The real picker works in a browser, but expo-file-system cannot read the URL that it returns. */
export const browserDocumentReader: Omit<DocumentPicker, "pickDocument"> = {
  readDocument: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  async openDocument(uri): Promise<DocumentReader> {
    const blob = await (await fetch(uri)).blob();
    return {
      sizeBytes: blob.size,
      readBytes: async (offset, byteCount) =>
        new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer()),
      close: async () => undefined,
    };
  },
};
