export interface PickedDocument {
  fileName: string;
  uri: string;
  sizeBytes: number;
}

/** Random access to a file that may not fit in memory. */
export interface DocumentReader {
  sizeBytes: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. It does not read the file. */
  pickDocument(): Promise<PickedDocument | null>;
  readDocument(uri: string): Promise<Uint8Array>;
  openDocument(uri: string): Promise<DocumentReader>;
}
