import { MAX_ITEM_TEXT_LENGTH } from "@joinery/shared/limits";
import { decodeHTML, decodeHTMLStrict } from "entities/decode";
import { UserError } from "../common/UserError";
import type { ImportDocument } from "./importDocument";
import { assertImportItemCount } from "./importLimits";
import type { TextScanner } from "./TextScanner";

/** Times are not imported, so a malformed one still starts a cue. */
const TIMING_LINE = /^\s*-?\d+:[\d:.,]+\s*-->/;
const CUE_NUMBER = /^\s*\d+\s*$/;
const VTT_METADATA_START = /^(?:NOTE(?:\s|$)|(?:STYLE|REGION)\s*$)/;
/**
 * Authors leave `<` unescaped, as in `p<0.05`, so only complete tags are markup: a name with
 * classes or attributes, a voice or language annotation, and a timestamp.
 */
const VTT_TAGS =
  /<(?:\/?[a-z][a-z\d]*(?:\.[^\s<>]*)?(?:\s+[\w-]+=[^<>]*|\s*\/?)|(?:v|lang)[.\s][^<>]*|\d+:[\d:.]+)>/gi;
const SRT_TAGS = /<\/?(?:[bius]|font(?:\s[^<>]*)?)>|\{\\[^{}]*\}/gi;

interface CaptionSyntax {
  /** Tests the line directly above a timing line. */
  isIdentifier(line: string, isBlockStart: boolean): boolean;
  isMetadataStart(line: string): boolean;
  removeMarkup(line: string): string;
}

async function extractCaptionLines(
  text: string,
  scanner: TextScanner,
  syntax: CaptionSyntax,
): Promise<ImportDocument> {
  const texts: string[] = [];
  let hasTiming = false;
  let isInCue = false;
  let isBlockStart = true;
  /** Whether the last of `texts` is a cue identifier if a timing line comes next. */
  let mayBeIdentifier = false;
  await scanner.scanLines(text, (sourceLine) => {
    const line = sourceLine.trim();
    const isTiming = TIMING_LINE.test(line);
    if (isTiming && mayBeIdentifier) texts.pop();
    assertImportItemCount(texts.length);
    hasTiming ||= isTiming;
    if (isTiming || (line && isBlockStart)) isInCue = hasTiming && !syntax.isMetadataStart(line);
    let captionLine = isInCue && !isTiming ? line : "";
    // A longer line is refused, and removing its markup would not fit in a time slice.
    if (captionLine && captionLine.length <= MAX_ITEM_TEXT_LENGTH)
      captionLine = syntax.removeMarkup(captionLine).trim();
    if (captionLine) texts.push(captionLine);
    mayBeIdentifier = captionLine !== "" && syntax.isIdentifier(line, isBlockStart);
    isBlockStart = !line;
  });
  if (!hasTiming && text.trim() !== "")
    throw new UserError("This file has no timed captions. To import its lines, rename it to .txt.");
  return { texts };
}

export function parseSrt(text: string, scanner: TextScanner): Promise<ImportDocument> {
  return extractCaptionLines(text, scanner, {
    isIdentifier: (line) => CUE_NUMBER.test(line),
    isMetadataStart: () => false,
    removeMarkup: (line) => decodeHTMLStrict(line.replace(SRT_TAGS, "")),
  });
}

export function parseVtt(text: string, scanner: TextScanner): Promise<ImportDocument> {
  return extractCaptionLines(text, scanner, {
    isIdentifier: (line, isBlockStart) => isBlockStart || CUE_NUMBER.test(line),
    isMetadataStart: (line) => VTT_METADATA_START.test(line),
    removeMarkup: (line) => decodeHTML(line.replace(VTT_TAGS, "")),
  });
}
