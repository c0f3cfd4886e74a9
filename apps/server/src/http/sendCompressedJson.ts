import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import type { Context } from "hono";
import { accepts } from "hono/accepts";

const MIN_COMPRESSED_LENGTH = 1024;
/** Each output chunk is one thread-pool task, and a typical sync page fits in one. */
const CHUNK_BYTES = 512 * 1024;

/** In order of preference. */
const ENCODERS: Record<string, (bytes: Buffer) => Promise<Buffer<ArrayBuffer>>> = {
  br: (bytes) =>
    promisify(brotliCompress)(bytes, {
      chunkSize: CHUNK_BYTES,
      params: { [constants.BROTLI_PARAM_QUALITY]: 1 },
    }),
  gzip: (bytes) => promisify(gzip)(bytes, { chunkSize: CHUNK_BYTES, level: 2 }),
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
  const encodeBytes = ENCODERS[encoding];
  const lease = context.get("lease");
  const bytes = Buffer.from(json);
  lease.reserveResource("memoryBytes", bytes.length);
  if (!encodeBytes) return context.body(bytes, 200, headers);
  const encodedBytes = await encodeBytes(bytes);
  lease.reserveResource("memoryBytes", encodedBytes.length);
  return context.body(encodedBytes, 200, { ...headers, "Content-Encoding": encoding });
}
