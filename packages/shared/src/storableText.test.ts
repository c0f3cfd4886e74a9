import { expect, it } from "vitest";
import { isStorableText, removeUnstorableCharacters } from "./storableText";

it.each([
  { input: "", expected: "" },
  { input: "翻訳 😀\n\u0001", expected: "翻訳 😀\n\u0001" },
  { input: "a\0b\0", expected: "ab" },
  { input: "😀\ud83d", expected: "😀" },
  { input: "\ude00\ud83d", expected: "" },
  { input: "\ud83d\0\ude00", expected: "" },
])("finds and removes unstorable characters (case %#)", ({ input, expected }) => {
  expect(removeUnstorableCharacters(input)).toBe(expected);
  expect(isStorableText(input)).toBe(input === expected);
});
