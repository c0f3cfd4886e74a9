/** A file as a request body. The HTTP stack reads it from disk, so it never enters the JS heap. */
export interface UploadBody {
  /** Opaque: axios passes it to the HTTP stack untransformed. */
  data: unknown;
  byteCount: number;
}

export interface BodyCompressor {
  /** Returns a body that reaches the server gzipped when sent with `Content-Encoding: gzip`. */
  createGzipBody(text: string): Promise<unknown>;
}
