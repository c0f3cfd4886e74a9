import type { OutgoingFile, StreamingFileSharer } from "@joinery/platform/fileSharer";

function downloadFile(fileName: string, mimeType: string, parts: BlobPart[]): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads the file, because expo-sharing cannot share a local file in a browser. */
export const browserFileSharer: StreamingFileSharer = {
  shareFile: async ({ fileName, mimeType, bytes }) =>
    downloadFile(fileName, mimeType, [bytes.slice()]),
  async createFile({ fileName, mimeType }): Promise<OutgoingFile> {
    const parts: Blob[] = [];
    return {
      writeBytes: async (bytes) => void parts.push(new Blob([bytes.slice()])),
      share: async () => downloadFile(fileName, mimeType, parts),
      discard: async () => void parts.splice(0),
    };
  },
};
