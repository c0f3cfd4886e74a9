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

it.each([
  "See Fig. 2 now.",
  "Komm am 4. Mai.",
  "Tea, etc. are free.",
  "No. 5 ships on Jan. 8 for approx. $20.",
  "Freitag, 8. Januar, im 2. Stock, z. B. Raum Nr. 3 links.",
  "Vea la pág. 7 con la Sra. Núñez.",
  "См. рис. 2, автор А. С. Пушкин.",
  "Acme Inc. & Co. sells it.",
])("keeps %s in one sentence", (input) => {
  expect(splitSentences(`${input} Next one.`)).toEqual([input, "Next one."]);
});

it.each([
  ["I counted to 4.", "Then I left."],
  ["We won.", "3 goals fell."],
  ["Bring tea, etc.", "We have cups."],
  ["She said no.", "He left."],
])("splits between %s and %s", (...sentences) => {
  expect(splitSentences(sentences.join(" "))).toEqual(sentences);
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
