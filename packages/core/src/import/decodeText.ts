import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { UserError } from "../common/UserError";
import type { TextScanner } from "./TextScanner";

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

type Decoder = InstanceType<typeof TextDecoder>;

function createDecoder(encoding: string): Decoder {
  return new TextDecoder(encoding, { fatal: true });
}

function runDecoder<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch {
    throw new EncodingError();
  }
}

const DECODED_CHUNK_BYTES = 32 * 1024;
/** A program that writes CRLF to a Windows text stream produces CR CR LF. */
const LINE_ENDINGS = /\r\r?\n|\r/g;

/** Returns text with LF line endings. A byte order mark takes precedence over `encoding`. */
export async function decodeText(
  bytes: Uint8Array,
  scanner: TextScanner,
  encoding = "utf-8",
): Promise<string> {
  const decoder = runDecoder(() => createDecoder(getBOMEncoding(bytes) ?? encoding));
  const chunks: string[] = [];
  /** The CRs at the end of a chunk, which an LF in the next one may complete. */
  let pendingText = "";
  for (let start = 0; start < bytes.length; start += DECODED_CHUNK_BYTES) {
    const end = start + DECODED_CHUNK_BYTES;
    const stream = end < bytes.length;
    const text =
      pendingText + runDecoder(() => decoder.decode(bytes.subarray(start, end), { stream }));
    pendingText = (stream && /\r*$/.exec(text.slice(-2))?.[0]) || "";
    chunks.push(text.slice(0, text.length - pendingText.length).replace(LINE_ENDINGS, "\n"));
    await scanner.yieldIfDue();
  }
  return chunks.join("");
}

/** Constructing a decoder costs more than decoding one short run of an RTF file. */
const decodersByEncoding = new Map<string, Decoder>();

export function decodeBytes(bytes: Uint8Array, encoding: string): string {
  return runDecoder(() => {
    const decoder = decodersByEncoding.get(encoding) ?? createDecoder(encoding);
    decodersByEncoding.set(encoding, decoder);
    return decoder.decode(bytes);
  });
}
