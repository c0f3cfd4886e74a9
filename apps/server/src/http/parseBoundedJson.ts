import { createInvalidRequestError, createPayloadTooLargeError } from "../common/HttpError";

const MAX_JSON_DEPTH = 16;
/** Exceeds the densest valid sync request: 2,000 records with every field, and 4 MiB of ids. */
const MAX_JSON_VALUE_COUNT = 200_000;
/** Parsing a distinct key takes several times as long as parsing a value. */
const MAX_JSON_KEY_COUNT = 64_000;

const QUOTE = 0x22;
const COMMA = 0x2c;
const COLON = 0x3a;
const BACKSLASH = 0x5c;
const OPENING_BRACKET = 0x5b;
const CLOSING_BRACKET = 0x5d;
const OPENING_BRACE = 0x7b;
const CLOSING_BRACE = 0x7d;

const utf8Decoder = new TextDecoder("utf-8", { fatal: true });

function assertBoundedStructure(bytes: Uint8Array): void {
  let depth = 0;
  let valueCount = 0;
  let keyCount = 0;
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index];
    if (byte === QUOTE) {
      index += 1;
      while (index < bytes.length && bytes[index] !== QUOTE) {
        index += bytes[index] === BACKSLASH ? 2 : 1;
      }
    } else if (byte === COLON) {
      keyCount += 1;
    } else if (byte === COMMA) {
      valueCount += 1;
    } else if (byte === CLOSING_BRACKET || byte === CLOSING_BRACE) {
      depth -= 1;
    } else if (byte === OPENING_BRACKET || byte === OPENING_BRACE) {
      valueCount += 1;
      depth += 1;
      if (depth > MAX_JSON_DEPTH) {
        throw createInvalidRequestError(`body: nesting exceeds ${MAX_JSON_DEPTH} levels`);
      }
    }
  }
  if (valueCount > MAX_JSON_VALUE_COUNT || keyCount > MAX_JSON_KEY_COUNT) {
    throw createPayloadTooLargeError(
      `body exceeds ${MAX_JSON_VALUE_COUNT} JSON values or ${MAX_JSON_KEY_COUNT} keys`,
    );
  }
}

/** Checks depth and value count first: `JSON.parse` allocates up to 50 bytes per input byte. */
export function parseBoundedJson(bytes: Uint8Array): unknown {
  assertBoundedStructure(bytes);
  try {
    return JSON.parse(utf8Decoder.decode(bytes));
  } catch {
    throw createInvalidRequestError("body: malformed JSON or UTF-8");
  }
}
