import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { UserError } from "../common/UserError";

/** The choices after an `EncodingError`. Each `encoding` is a WHATWG label. */
export const ENCODING_OPTIONS = [
  { label: "Western", encoding: "windows-1252" },
  { label: "Central European", encoding: "windows-1250" },
  { label: "Cyrillic", encoding: "windows-1251" },
  { label: "Cyrillic (DOS)", encoding: "ibm866" },
  { label: "Japanese", encoding: "shift_jis" },
  { label: "Chinese (Simplified)", encoding: "gb18030" },
  { label: "Chinese (Traditional)", encoding: "big5" },
  { label: "Korean", encoding: "euc-kr" },
  { label: "Unicode (UTF-16)", encoding: "utf-16le" },
] as const;

/** The bytes are not text in the assumed encoding. Another `encoding` may decode them. */
export class EncodingError extends UserError {
  constructor() {
    super(
      "This file's text encoding couldn't be read. Choose the encoding it was saved in, or save it again as UTF-8.",
    );
  }
}

/** A byte order mark takes precedence over `encoding`. */
export function decodeText(bytes: Uint8Array, encoding = "utf-8"): string {
  return decodeBytes(bytes, getBOMEncoding(bytes) ?? encoding);
}

/** Constructing a decoder costs more than decoding one short run of an RTF file. */
const decodersByEncoding = new Map<string, InstanceType<typeof TextDecoder>>();

export function decodeBytes(bytes: Uint8Array, encoding: string): string {
  try {
    const decoder = decodersByEncoding.get(encoding) ?? new TextDecoder(encoding, { fatal: true });
    decodersByEncoding.set(encoding, decoder);
    return decoder.decode(bytes);
  } catch {
    throw new EncodingError();
  }
}
