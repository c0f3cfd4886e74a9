export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileSharer {
  /** Opens the system's share sheet with `file`. */
  shareFile(file: SharedFile): Promise<void>;
}

/** A temporary file that is written in chunks, and then either shared or discarded. */
export interface OutgoingFile {
  writeBytes(bytes: Uint8Array): Promise<void>;
  share(): Promise<void>;
  discard(): Promise<void>;
}

export interface StreamingFileSharer extends FileSharer {
  createFile(file: Omit<SharedFile, "bytes">): Promise<OutgoingFile>;
}
