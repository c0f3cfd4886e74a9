import { isomorphicEncode } from "@exodus/bytes/encoding.js";
import { decodeBytes } from "../decodeText";

const NON_ASCII_BYTE = /[\x80-\xff]/;

/** Collects text and bytes. Consecutive bytes are decoded together, as a character may span tokens. */
export class RtfTextBuffer {
  private readonly parts: string[] = [];
  private pendingBytes: string[] = [];
  private pendingEncoding = "";

  appendText(text: string): void {
    this.decodePendingBytes();
    this.parts.push(text);
  }

  /** Each code unit of `byteString` is one byte. */
  appendBytes(byteString: string, encoding: string): void {
    if (encoding !== this.pendingEncoding) this.decodePendingBytes();
    this.pendingEncoding = encoding;
    this.pendingBytes.push(byteString);
  }

  getText(): string {
    this.decodePendingBytes();
    return this.parts.join("");
  }

  private decodePendingBytes(): void {
    if (this.pendingBytes.length === 0) return;
    const byteString = this.pendingBytes.join("");
    this.pendingBytes = [];
    this.parts.push(
      NON_ASCII_BYTE.test(byteString)
        ? decodeBytes(isomorphicEncode(byteString), this.pendingEncoding)
        : byteString,
    );
  }
}
