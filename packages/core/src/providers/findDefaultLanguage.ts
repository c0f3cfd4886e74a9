import { LANGUAGE_CODES, type LanguageCode } from "@joinery/shared/providers/languages";

const TRADITIONAL_CHINESE_LOCALE = /^zh-(?:Hant|TW|HK|MO)\b/;

/** Returns the target language for a BCP 47 `locale`, or English when it is not one of them. */
export function findDefaultLanguage(locale: string): LanguageCode {
  if (TRADITIONAL_CHINESE_LOCALE.test(locale)) return "zh-Hant";
  const [language] = locale.split("-");
  if (language === "zh") return "zh-Hans";
  return LANGUAGE_CODES.find((code) => code === language) ?? "en";
}
