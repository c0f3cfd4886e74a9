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
  { input: "The sign 山 means mountain.", locale: "en-US", expected: undefined },
  { input: "Visit 東京 today", locale: "en-US", isJapaneseDocument: true, expected: undefined },
  { input: "・Milk", locale: "en-US", expected: undefined },
  { input: "The word здравствуйте means hello", locale: "en-US", expected: undefined },
  { input: "Das Wort 안녕하세요 heißt Hallo", locale: "de-DE", expected: undefined },
  { input: "列夫・托尔斯泰", locale: "en-US", expected: "zh" },
  { input: "使用 React Native 开发", locale: "en-US", expected: "zh" },
  { input: "iPhone 15 Pro Maxを買う", locale: "en-US", expected: "ja" },
  { input: "JavaScriptとTypeScript", locale: "en-US", expected: "ja" },
  { input: "Открой Photoshop", locale: "en-US", expected: "ru" },
])(
  "reads $input on a $locale device as $expected",
  ({ input, locale, isJapaneseDocument = false, expected }) => {
    expect(detectLanguage(input, locale, isJapaneseDocument)).toBe(expected);
  },
);
