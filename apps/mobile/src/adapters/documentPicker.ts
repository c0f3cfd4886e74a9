import type {
  DocumentPicker,
  DocumentReader,
  PickedDocument,
} from "@joinery/platform/documentPicker";
import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode, Paths } from "expo-file-system";

async function openDocument(uri: string): Promise<DocumentReader> {
  // An Android provider may return a pipe, which cannot seek. The iOS picker has made a copy already.
  const copy = uri.startsWith("content:") ? new File(Paths.cache, randomUUID()) : undefined;
  function deleteCopy(): void {
    if (copy?.exists) copy.delete();
  }
  try {
    if (copy) await new File(uri).copy(copy);
    const file = copy ?? new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes: file.size,
      async readBytes(offset, byteCount): Promise<Uint8Array> {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      },
      async close(): Promise<void> {
        handle.close();
        deleteCopy();
      },
    };
  } catch (error) {
    deleteCopy();
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocument(): Promise<PickedDocument | null> {
    // No `type` filter: file providers report no MIME type for formats such as toml and srt.
    // A cache copy or base64 data would read the whole file before its size is known.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false, base64: false });
    if (!assets?.[0]) return null;
    const { name, uri, size } = assets[0];
    return { fileName: name, uri, sizeBytes: size ?? new File(uri).size };
  },
  readDocument: (uri) => new File(uri).bytes(),
  openDocument,
};
