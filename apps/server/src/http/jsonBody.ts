import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import type { Context } from "hono";
import type { z } from "zod";
import { createInvalidRequestError, createPayloadTooLargeError } from "../common/HttpError";
import { parseBoundedJson } from "./parseBoundedJson";
import { createBodyOpener, getContentEncoding } from "./requestBody";

const JSON_MEDIA_TYPE_PATTERN = /^application\/([\w.-]+\+)?json\s*(;|$)/i;
const GUNZIP_CHUNK_BYTES = 256 * 1024;

export interface JsonBodyOptions<Body> {
  schema: z.ZodType<Body>;
  /** Applies before and after decompression. */
  maxBytes: number;
  /** How many copies of the body the request holds in memory while it waits. */
  copyCount?: number;
}

async function decompressBody(bytes: Buffer, maxBytes: number): Promise<Buffer> {
  try {
    const options = { maxOutputLength: maxBytes, chunkSize: GUNZIP_CHUNK_BYTES };
    return await promisify(gunzip)(bytes, options);
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === "ERR_BUFFER_TOO_LARGE"
      ? createPayloadTooLargeError(`body exceeds ${maxBytes} bytes after decompression`)
      : createInvalidRequestError("body: malformed gzip data");
  }
}

function parseBody<Body>(bytes: Buffer, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(parseBoundedJson(bytes));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw createInvalidRequestError(`${issue?.path.join(".") || "body"}: ${issue?.message}`);
}

/**
 * Receives a plain or gzip body. Parsing and `processBody` then run as one exclusive operation of
 * the client, because a parsed body can be many times the size of the reserved bytes.
 */
export async function processJsonBody<Body, Result>(
  context: Context,
  { schema, maxBytes, copyCount = 1 }: JsonBodyOptions<Body>,
  processBody: (body: Body) => Result | Promise<Result>,
): Promise<Result> {
  const lease = context.get("lease");
  const reserveBytes = (byteCount: number): void =>
    lease.reserveResource("memoryBytes", byteCount * copyCount);
  const openBody = createBodyOpener(context, maxBytes, ["identity", "gzip"]);
  const chunks = await Array.fromAsync(openBody(reserveBytes));
  if (!JSON_MEDIA_TYPE_PATTERN.test(context.req.header("Content-Type") ?? "")) {
    throw createInvalidRequestError("Content-Type must be application/json");
  }
  return lease.runExclusively(async () => {
    let bytes: Buffer = Buffer.concat(chunks.splice(0));
    if (getContentEncoding(context) === "gzip") {
      bytes = await decompressBody(bytes, maxBytes);
      reserveBytes(bytes.length);
    }
    return processBody(parseBody(bytes, schema));
  });
}

export function readJsonBody<Body>(
  context: Context,
  options: JsonBodyOptions<Body>,
): Promise<Body> {
  return processJsonBody(context, options, (body) => body);
}
