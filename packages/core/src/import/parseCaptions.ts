import { decodeHTML, decodeHTMLStrict } from "entities/decode";
import { UserError } from "../common/UserError";

/** Times are not imported, so a malformed one still starts a cue. */
const TIMING_LINE = /^\s*-?\d+:[\d:.,]+\s*-->/;
const CUE_NUMBER = /^\s*\d+\s*$/;
const VTT_METADATA_START = /^(?:NOTE(?:\s|$)|(?:STYLE|REGION)\s*$)/;
/** WebVTT escapes a literal `<`, but SubRip does not, so only its known tags are markup. */
const VTT_TAGS = /<(?!\s)[^<>]*(?:>|$)/g;
const SRT_TAGS = /<\/?(?:[bius]|font(?:\s[^<>]*)?)>|\{\\[^{}]*\}/gi;

interface CaptionSyntax {
  /** Tests the line directly above a timing line. */
  isIdentifier(line: string, isBlockStart: boolean): boolean;
  isMetadataStart(line: string): boolean;
  removeMarkup(line: string): string;
}

function extractCaptionLines(text: string, syntax: CaptionSyntax): string[] {
  const lines = text.split("\n");
  const firstTimingIndex = lines.findIndex((line) => TIMING_LINE.test(line));
  if (firstTimingIndex === -1 && text.trim() !== "")
    throw new UserError("This file has no timed captions. To import its lines, rename it to .txt.");
  const captionLines: string[] = [];
  let isMetadata = false;
  for (let index = firstTimingIndex + 1; index < lines.length; index += 1) {
    const line = lines[index]?.trim();
    if (!line) continue;
    const isBlockStart = !lines[index - 1]?.trim();
    const isTiming = TIMING_LINE.test(line);
    if (isBlockStart || isTiming) isMetadata = syntax.isMetadataStart(line);
    if (isTiming || isMetadata) continue;
    if (TIMING_LINE.test(lines[index + 1] ?? "") && syntax.isIdentifier(line, isBlockStart))
      continue;
    const captionLine = syntax.removeMarkup(line).trim();
    if (captionLine) captionLines.push(captionLine);
  }
  return captionLines;
}

export function parseSrt(text: string): string[] {
  return extractCaptionLines(text, {
    isIdentifier: (line) => CUE_NUMBER.test(line),
    isMetadataStart: () => false,
    removeMarkup: (line) => decodeHTMLStrict(line.replace(SRT_TAGS, "")),
  });
}

export function parseVtt(text: string): string[] {
  return extractCaptionLines(text, {
    isIdentifier: (line, isBlockStart) => isBlockStart || CUE_NUMBER.test(line),
    isMetadataStart: (line) => VTT_METADATA_START.test(line),
    removeMarkup: (line) => decodeHTML(line.replace(VTT_TAGS, "")),
  });
}
