export interface ClipboardReader {
  /** Resolves to "" when the clipboard holds no text or the user denies the paste. */
  readText(): Promise<string>;
  /** Resolves to null when the clipboard holds no image or the user denies the paste. */
  readImageUri(): Promise<string | null>;
}
