export interface Clipboard {
  /** Resolves to false when the system refuses the write. */
  setText(text: string): Promise<boolean>;
}
