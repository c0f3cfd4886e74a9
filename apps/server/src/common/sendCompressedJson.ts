import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import type { Context } from "hono";
import { accepts } from "hono/accepts";

const MIN_COMPRESSED_LENGTH = 1024;
/** Each output chunk is one thread-pool task, and a typical sync page fits in one. */
const CHUNK_BYTES = 512 * 1024;

/** In order of preference. */
const ENCODERS: Record<string, (text: string) => Promise<Buffer<ArrayBuffer>>> = {
  br: (text) =>
    promisify(brotliCompress)(text, {
      chunkSize: CHUNK_BYTES,
      params: { [constants.BROTLI_PARAM_QUALITY]: 1 },
    }),
  gzip: (text) => promisify(gzip)(text, { chunkSize: CHUNK_BYTES, level: 2 }),
};

function selectEncoding(context: Context): string {
  return accepts(context, {
    header: "Accept-Encoding",
    supports: Object.keys(ENCODERS),
    default: "identity",
    match: (acceptedEncodings, { supports }) =>
      supports.find((name) => acceptedEncodings.some(({ type, q }) => type === name && q > 0)) ??
      "identity",
  });
}

/** Hono's `compress` has no level option, and its default takes longer than the rest of a pull. */
export async function sendCompressedJson(context: Context, json: string): Promise<Response> {
  const headers = { "Content-Type": "application/json", Vary: "Accept-Encoding" };
  const encoding = json.length < MIN_COMPRESSED_LENGTH ? "identity" : selectEncoding(context);
  const encodeText = ENCODERS[encoding];
  if (!encodeText) return context.body(json, 200, headers);
  return context.body(await encodeText(json), 200, { ...headers, "Content-Encoding": encoding });
}
