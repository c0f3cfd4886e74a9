import { getBOMEncoding, isomorphicDecode } from "@exodus/bytes/encoding.js";
import { removeUnstorableCharacters } from "@joinery/shared/storableText";
import { UserError } from "../../common/UserError";
import { decodeText } from "../decodeText";
import { splitVisibleLines } from "../splitVisibleLines";
import { RtfTextExtractor } from "./RtfTextExtractor";
import { tokenizeRtf } from "./tokenizeRtf";

/** TextEdit writes a line break inside a paragraph as U+2028. */
const UNICODE_LINE_BREAKS = /[\u2028\u2029]/g;

/** Returns the lines of visible text. RTF declares a code page for each font, so it takes bytes. */
export function parseRtf(bytes: Uint8Array, encoding?: string): string[] {
  const isSourceDecoded = getBOMEncoding(bytes) !== null;
  const source = (isSourceDecoded ? decodeText(bytes) : isomorphicDecode(bytes)).trimStart();
  if (source !== "" && !source.startsWith("{\\rtf"))
    throw new UserError("This file isn't an RTF document. If it is plain text, rename it to .txt.");
  const extractor = new RtfTextExtractor({ isSourceDecoded, encoding });
  tokenizeRtf(source, extractor);
  const text = removeUnstorableCharacters(extractor.getText());
  return splitVisibleLines(text.replace(UNICODE_LINE_BREAKS, "\n"));
}
