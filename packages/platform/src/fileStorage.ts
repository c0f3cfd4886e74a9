import type { UploadBody } from "./requestBody";

export interface StoredFile {
  objectKey: string;
  sizeBytes: number;
}

/** The app's private media files, addressed by object key. */
export interface FileStorage {
  /** Atomic: a partly written file is never visible under `objectKey`. */
  writeFile(objectKey: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when the file does not exist. */
  readFile(objectKey: string): Promise<Uint8Array | null>;
  /** Returns a URI for image and audio components, or null when the file does not exist. */
  getFileUri(objectKey: string): Promise<string | null>;
  /** Resolves to null when the file does not exist. */
  createUploadBody(objectKey: string): Promise<UploadBody | null>;
  /** Does nothing when the file does not exist. */
  deleteFile(objectKey: string): Promise<void>;
  listFiles(): Promise<StoredFile[]>;
}
