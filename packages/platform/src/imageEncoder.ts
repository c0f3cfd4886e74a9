export interface EncodedImage {
  bytes: Uint8Array;
  width: number;
  height: number;
  /** A temporary copy of `bytes` for image components. */
  uri: string;
}

export interface StorableImage extends EncodedImage {
  extension: "jpg" | "png";
}

export interface ImageEncoder {
  /**
   * Re-encodes the image at `sourceUri` as an upright JPEG without the source's metadata, such as
   * its location. A side longer than `maxDimension` pixels is scaled down to it. Rejects when the
   * source cannot be decoded.
   */
  encodeJpeg(sourceUri: string, maxDimension: number): Promise<EncodedImage>;
  /** Like `encodeJpeg`, but uses PNG for an image with a transparent area, which JPEG would turn black. */
  encodeImage(sourceUri: string, maxDimension: number): Promise<StorableImage>;
}
