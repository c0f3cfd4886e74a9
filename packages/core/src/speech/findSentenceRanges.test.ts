import { expect, it } from "vitest";
import { findSentenceRanges, MAX_SENTENCE_LENGTH } from "./findSentenceRanges";

const splitSentences = (text: string) =>
  findSentenceRanges(text).map(({ start, end }) => text.slice(start, end));

it.each([
  { input: ' One. "Two?!" Three\r\n\nFour ', expected: ["One.", '"Two?!"', "Three", "Four"] },
  { input: "雨だ。「傘は？」ない", expected: ["雨だ。", "「傘は？」", "ない"] },
  {
    input: "Dr. J. Doe paid 3.50, e.g. at a.com. Ok",
    expected: ["Dr. J. Doe paid 3.50, e.g. at a.com.", "Ok"],
  },
  { input: "1. Mix\n2. Bake", expected: ["1. Mix", "2. Bake"] },
  { input: "---\n \n...", expected: [] },
])("splits $input", ({ input, expected }) => {
  expect(splitSentences(input)).toEqual(expected);
});

it.each(["red fox, ", "猫", "🌙"])(
  "bounds an endless sentence of %s and loses nothing",
  (input) => {
    const sentences = splitSentences(input.repeat(1_001));
    expect(sentences.join("").replaceAll(" ", "")).toBe(input.repeat(1_001).replaceAll(" ", ""));
    expect(Math.max(...sentences.map(({ length }) => length))).toBeLessThanOrEqual(
      MAX_SENTENCE_LENGTH,
    );
  },
);
