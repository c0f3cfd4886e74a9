import { getBOMEncoding, isomorphicDecode } from "@exodus/bytes/encoding.js";
import { removeUnstorableCharacters } from "@joinery/shared/storableText";
import { UserError } from "../../common/UserError";
import { decodeText } from "../decodeText";
import type { TextScanner } from "../TextScanner";
import { RtfTextExtractor } from "./RtfTextExtractor";
import { tokenizeRtf } from "./tokenizeRtf";

/** TextEdit writes a line break inside a paragraph as U+2028. */
const LINE_BREAKS = /[\r\u2028\u2029]/g;

/** Returns the lines of visible text. RTF declares a code page for each font, so it takes bytes. */
export async function parseRtf(
  bytes: Uint8Array,
  scanner: TextScanner,
  encoding?: string,
): Promise<string[]> {
  const isSourceDecoded = getBOMEncoding(bytes) !== null;
  const source = (
    isSourceDecoded ? await decodeText(bytes, scanner) : isomorphicDecode(bytes)
  ).trimStart();
  if (source !== "" && !source.startsWith("{\\rtf"))
    throw new UserError("This file isn't an RTF document. If it is plain text, rename it to .txt.");
  await scanner.yieldIfDue();
  const extractor = new RtfTextExtractor({ isSourceDecoded, encoding });
  await tokenizeRtf(source, scanner, extractor);
  const extractedText = extractor.getText();
  await scanner.yieldIfDue();
  const text = removeUnstorableCharacters(extractedText);
  await scanner.yieldIfDue();
  return scanner.collectLines(text.replace(LINE_BREAKS, "\n"), (line) => line.trimEnd());
}
