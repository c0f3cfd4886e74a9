const KANA = /[\u3040-\u30ff]/;
const HAN = /[\u3400-\u9fff]/;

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

/**
 * Returns the language that the script of `text` implies, because a voice skips scripts that it
 * does not know. Returns undefined when the device's own voice should read it.
 */
export function detectLanguage(
  text: string,
  locale: string,
  isJapaneseDocument: boolean,
): string | undefined {
  const [deviceLanguage = ""] = locale.split("-");
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  const latinLetterCount = countMatches(/[a-z]/gi);
  let languages = SCRIPT_LANGUAGES.find(
    ([script]) => countMatches(script) * 2 > latinLetterCount,
  )?.[1];
  if (KANA.test(text)) languages = ["ja"];
  else if (HAN.test(text)) languages ??= isJapaneseDocument ? ["ja"] : ["zh", "ja"];
  return languages?.includes(deviceLanguage) ? undefined : languages?.[0];
}
