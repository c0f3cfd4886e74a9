export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileSharer {
  /** Opens the system's share sheet with `file`. */
  shareFile(file: SharedFile): Promise<void>;
}
