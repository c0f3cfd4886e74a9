/** Target languages by BCP 47 tag, in display order. */
export const LANGUAGE_NAMES = {
  ar: "Arabic",
  "zh-Hans": "Chinese (Simplified)",
  "zh-Hant": "Chinese (Traditional)",
  nl: "Dutch",
  en: "English",
  fr: "French",
  de: "German",
  hi: "Hindi",
  id: "Indonesian",
  it: "Italian",
  ja: "Japanese",
  ko: "Korean",
  pl: "Polish",
  pt: "Portuguese",
  ru: "Russian",
  es: "Spanish",
  th: "Thai",
  tr: "Turkish",
  uk: "Ukrainian",
  vi: "Vietnamese",
} as const;

export type LanguageCode = keyof typeof LANGUAGE_NAMES;

export const LANGUAGE_CODES = Object.keys(LANGUAGE_NAMES) as LanguageCode[];

const TRADITIONAL_CHINESE_LOCALE = /^zh-(?:Hant|TW|HK|MO)\b/;

/** Returns the target language for a BCP 47 `locale`, or English when it is not one of them. */
export function findDefaultLanguage(locale: string): LanguageCode {
  if (TRADITIONAL_CHINESE_LOCALE.test(locale)) return "zh-Hant";
  const [language] = locale.split("-");
  if (language === "zh") return "zh-Hans";
  return LANGUAGE_CODES.find((code) => code === language) ?? "en";
}
