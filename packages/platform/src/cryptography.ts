export interface Cryptography {
  generateRandomBytes(byteCount: number): Uint8Array;
  /** Returns the SHA-256 digest of the UTF-8 encoding of `text`, in hexadecimal. */
  computeSha256(text: string): Promise<string>;
}
