export interface PickedDocument {
  fileName: string;
  uri: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. It does not read the file. */
  pickDocument(): Promise<PickedDocument | null>;
  readDocument(uri: string): Promise<Uint8Array>;
}
