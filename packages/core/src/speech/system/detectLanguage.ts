import { findWordOffsets } from "../../preview/textBoundaries";

/** Letters only: the middle dot and the long vowel mark also serve as a bullet and a dash. */
const KANA = /[\u3041-\u3096\u30a1-\u30fa\uff66-\uff6f\uff71-\uff9d]/;
const KANA_OR_HAN = new RegExp(`${KANA.source}|[\\u3400-\\u9fff]`, "g");
const LATIN_LETTER = /[a-z]/gi;
/** Latin names are common in other scripts, so other letters count more. */
const NON_LATIN_LETTER_WEIGHT = 3;

/** The first language of a script is its default. */
const SCRIPT_LANGUAGES: [script: RegExp, languages: string[]][] = [
  [/[\uac00-\ud7a3]/g, ["ko"]],
  [/[\u0400-\u0481\u048a-\u04ff]/g, ["ru", "uk", "bg", "sr", "kk", "be", "mk"]],
  [/[\u0620-\u064a]/g, ["ar", "fa", "ur"]],
  [/[\u0904-\u0939]/g, ["hi", "mr", "ne"]],
  [/[\u0e01-\u0e30]/g, ["th"]],
  [/[\u05d0-\u05ea]/g, ["he"]],
  [/[\u0386-\u03ce]/g, ["el"]],
];

export function containsKana(text: string): boolean {
  return KANA.test(text);
}

/** Compares `script` with Latin by words, then by letters. A name attached to its text counts for it. */
function isMainScript(script: RegExp, text: string): boolean {
  const letterCount = text.match(script)?.length ?? 0;
  if (letterCount === 0) return false;
  let wordBalance = 0;
  for (const part of text.split(/\s+/)) {
    if (part.match(script)) wordBalance += findWordOffsets(part).length;
    else if (part.match(LATIN_LETTER)) wordBalance -= 1;
  }
  if (wordBalance !== 0) return wordBalance > 0;
  return letterCount * NON_LATIN_LETTER_WEIGHT > (text.match(LATIN_LETTER)?.length ?? 0);
}

/**
 * Returns the language that the main script of `text` implies, because a voice skips scripts that it
 * does not know. Returns undefined when the device's own voice should read it.
 */
export function detectLanguage(
  text: string,
  locale: string,
  isJapaneseDocument: boolean,
): string | undefined {
  const [deviceLanguage = ""] = locale.split("-");
  const hanLanguages = isJapaneseDocument || KANA.test(text) ? ["ja"] : ["zh", "ja"];
  const languages =
    SCRIPT_LANGUAGES.find(([script]) => isMainScript(script, text))?.[1] ??
    (isMainScript(KANA_OR_HAN, text) ? hanLanguages : undefined);
  return languages?.includes(deviceLanguage) ? undefined : languages?.[0];
}
