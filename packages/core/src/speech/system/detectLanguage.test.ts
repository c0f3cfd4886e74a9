import { expect, it } from "vitest";
import { detectLanguage } from "./detectLanguage";

it.each([
  { input: "Low tide", locale: "de-DE", expected: undefined },
  { input: "AIで紅葉を描く", locale: "en-US", expected: "ja" },
  { input: "雨夜街道", locale: "en-US", expected: "zh" },
  { input: "雨夜街道", locale: "zh-TW", expected: undefined },
  { input: "東京", locale: "en-US", isJapaneseDocument: true, expected: "ja" },
  { input: "Привет", locale: "en-US", expected: "ru" },
  { input: "Привіт", locale: "uk-UA", expected: undefined },
  { input: "The angle α is small", locale: "en-US", expected: undefined },
])(
  "reads $input on a $locale device as $expected",
  ({ input, locale, isJapaneseDocument = false, expected }) => {
    expect(detectLanguage(input, locale, isJapaneseDocument)).toBe(expected);
  },
);
