import type { DocumentPicker, PickedDocument } from "@joinery/platform/documentPicker";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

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
};
