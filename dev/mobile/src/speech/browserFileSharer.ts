import type { FileSharer } from "@joinery/platform/fileSharer";

/** Downloads the file, because expo-sharing cannot share a local file in a browser. */
export const browserFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, bytes }): Promise<void> {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
