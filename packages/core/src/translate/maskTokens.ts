import { joinTemplates } from "../templates/escaping";
import { escapePlaceholders } from "../templates/placeholders";
import { findProtectedTokens, MARKER_PATTERN, type ProtectedToken } from "./findProtectedTokens";

export interface Translation {
  text: string;
  /** The protected tokens that the engine dropped. */
  missingTokens: string[];
  /** The tokens that the engine repeated, and the markers that it invented. */
  extraTokens: string[];
}

export function hasTokenErrors({ missingTokens, extraTokens }: Translation): boolean {
  return missingTokens.length > 0 || extraTokens.length > 0;
}

interface MaskedText {
  /** The source with `{0}`, `{1}`, … in place of its protected tokens. */
  maskedText: string;
  restoreTokens(translatedText: string): Translation;
}

/** Digits of the Arabic, Devanagari, Thai and full-width ranges count from these code points. */
const ZERO_CODE_POINTS = [0xff10, 0x0e50, 0x0966, 0x06f0, 0x0660, 0x30];
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;

function parseMarkerIndex(digits: string): number {
  return Array.from(digits, (digit) => digit.charCodeAt(0)).reduce(
    (value, code) => value * 10 + code - (ZERO_CODE_POINTS.find((zero) => zero <= code) ?? 0),
    0,
  );
}

/** Returns a space when the translation puts a word against a token, which would then include it. */
function getSeparator(token: ProtectedToken, neighbor: string, sourceNeighbor: string): string {
  return token.isSpaceDelimited && WORD_CHARACTER.test(neighbor) && neighbor !== sourceNeighbor
    ? " "
    : "";
}

/**
 * Hides placeholders, URLs, tags and code from an engine. With `isTemplate`, the restored text is
 * item text, so a `%` in the translated words is escaped where it would start a placeholder.
 */
export function maskTokens(sourceText: string, isTemplate: boolean): MaskedText {
  const tokens = findProtectedTokens(sourceText);
  let maskedText = "";
  let sourceOffset = 0;
  for (const [markerIndex, { index, text }] of tokens.entries()) {
    maskedText += `${sourceText.slice(sourceOffset, index)}{${markerIndex}}`;
    sourceOffset = index + text.length;
  }
  const escapeWords = isTemplate ? escapePlaceholders : (words: string): string => words;

  function restoreTokens(translatedText: string): Translation {
    const missingTokens = new Set(tokens);
    const extraTokens = new Set<string>();
    const parts: string[] = [];
    let offset = 0;
    for (const match of translatedText.matchAll(MARKER_PATTERN)) {
      const token = tokens[parseMarkerIndex(match[1] ?? "")];
      if (!token || !missingTokens.delete(token)) extraTokens.add(token?.text ?? match[0]);
      if (!token) continue;
      const words = translatedText.slice(offset, match.index);
      offset = match.index + match[0].length;
      const sourceEndIndex = token.index + token.text.length;
      parts.push(
        escapeWords(words),
        getSeparator(token, words.slice(-1), sourceText.charAt(token.index - 1)),
        token.text,
        getSeparator(token, translatedText.charAt(offset), sourceText.charAt(sourceEndIndex)),
      );
    }
    parts.push(escapeWords(translatedText.slice(offset)));
    return {
      text: isTemplate ? joinTemplates(parts) : parts.join(""),
      missingTokens: [...new Set(Array.from(missingTokens, (token) => token.text))],
      extraTokens: [...extraTokens],
    };
  }

  return { maskedText: maskedText + sourceText.slice(sourceOffset), restoreTokens };
}
