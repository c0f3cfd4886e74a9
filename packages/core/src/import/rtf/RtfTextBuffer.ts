import { decodeBytes } from "../decodeText";

const NON_ASCII_BYTE = /[\x80-\xff]/;

/** Collects text and bytes. Consecutive bytes are decoded together, as a character may span tokens. */
export class RtfTextBuffer {
  private readonly parts: string[] = [];
  private pendingBytes: number[] = [];
  private pendingEncoding = "";

  appendText(text: string): void {
    this.decodePendingBytes();
    this.parts.push(text);
  }

  /** Each code unit of `byteString` is one byte. */
  appendBytes(byteString: string, encoding: string): void {
    if (encoding !== this.pendingEncoding) this.decodePendingBytes();
    this.pendingEncoding = encoding;
    if (this.pendingBytes.length === 0 && !NON_ASCII_BYTE.test(byteString)) {
      this.parts.push(byteString);
      return;
    }
    for (let index = 0; index < byteString.length; index += 1)
      this.pendingBytes.push(byteString.charCodeAt(index));
  }

  getText(): string {
    this.decodePendingBytes();
    return this.parts.join("");
  }

  private decodePendingBytes(): void {
    if (this.pendingBytes.length === 0) return;
    this.parts.push(decodeBytes(new Uint8Array(this.pendingBytes), this.pendingEncoding));
    this.pendingBytes = [];
  }
}
