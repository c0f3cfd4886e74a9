export interface StorableImage {
  bytes: Uint8Array;
  width: number;
  height: number;
  /** A temporary copy of `bytes` for image components. */
  uri: string;
  /** PNG for an image with a transparent area, which JPEG would turn black. */
  extension: "jpg" | "png";
}

export interface ImageEncoder {
  /**
   * Re-encodes the image at `sourceUri` upright and without the source's metadata, such as its
   * location. A side longer than `maxDimension` pixels is scaled down to it. Rejects when the
   * source cannot be decoded.
   */
  encodeImage(sourceUri: string, maxDimension: number): Promise<StorableImage>;
}
