export interface PhotoPicker {
  /** Resolves to the URIs of the chosen photos, or to an empty array when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
}
