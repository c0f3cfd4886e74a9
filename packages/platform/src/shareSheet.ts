export interface ShareSheet {
  /** Resolves to false when the user dismisses the sheet. */
  shareText(text: string): Promise<boolean>;
}
