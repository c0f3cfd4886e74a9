import * as fc from "fast-check";
import { expect, it } from "vitest";
import { applyDictionary } from "./applyDictionary";

const createEntries = (readings: Record<string, string | undefined>, caseSensitive = false) =>
  Object.entries(readings).map(([term, reading = ""]) => ({ term, reading, caseSensitive }));

it.each([
  {
    terms: { AI: "ay eye", VE: "vee ee" },
    input: "AI paints naïve rain",
    expected: "ay eye paints naïve rain",
  },
  { terms: { nai: "x", VE: "x" }, input: "nai\u0308ve", expected: "nai\u0308ve" },
  {
    terms: { 紅葉: "もみじ", AI: "エーアイ" },
    input: "AIで紅葉を描く",
    expected: "エーアイでもみじを描く",
  },
  { terms: { New: "a", "New York": "b" }, input: "New York, New Yorker", expected: "b, a Yorker" },
  { terms: { a: "b", b: "a" }, input: "a b", expected: "b a" },
  { terms: { "C++": "$&", ".*": "x" }, input: "C++17, C, a.*b", expected: "$&17, C, a x b" },
  { terms: { café: "x" }, input: "CAFÉ cafe\u0301 cafés", expected: "x x cafés" },
  { terms: { кот: "x" }, input: "Кот котёл", expected: "x котёл" },
  { terms: { AWS: "x", 사: "y" }, input: "AWS는 사람", expected: "x는 사람" },
  { terms: { οδος: "x", gpu: "y" }, input: "İİ ΟΔΟΣ GPU", expected: "İİ x y" },
  { terms: { "🌙": "moon", "": "x" }, input: "a🌙 🌚", expected: "a moon 🌚" },
  {
    terms: { "&": "and", ".NET": "dot net" },
    input: "R&D, ASP.NET",
    expected: "R and D, ASP dot net",
  },
  {
    terms: { "&": "and", ".NET": "dot net" },
    input: "a & b (.NET)",
    expected: "a and b (dot net)",
  },
  {
    terms: { "+": "plus", C: "see", "%": "Prozent" },
    input: "C++ 5%",
    expected: "see plus plus 5 Prozent",
  },
  { terms: { "№": "номер" }, input: "дом№5", expected: "дом номер 5" },
  { terms: { "&": "と", AWS: "아마존" }, input: "犬&猫 AWS는", expected: "犬と猫 아마존는" },
  { terms: { "O’Reilly": "x", "l'eau": "y" }, input: "O'Reilly l’eau", expected: "x y" },
  { terms: { "New York": "x", "Wi-Fi": "y" }, input: "New\u00a0York Wi\u2011Fi", expected: "x y" },
  { terms: { AI: "エーアイ" }, input: "ＡＩで描く（“猫”）", expected: "エーアイで描く（“猫”）" },
])("reads $input as $expected", ({ terms, input, expected }) => {
  expect(applyDictionary(input, createEntries(terms)).spokenText).toBe(expected);
});

it("prefers a case-sensitive entry, which matches only its own spelling", () => {
  const entries = [
    ...createEntries({ us: "uss" }),
    ...createEntries({ US: "you ess", IT: "eye tee" }, true),
  ];
  expect(applyDictionary("US us it", entries).spokenText).toBe("you ess uss it");
});

it("ignores the apostrophe's style in a case-sensitive term", () => {
  const entries = createEntries({ "O’Reilly": "x" }, true);
  expect(applyDictionary("O'Reilly o'reilly", entries).spokenText).toBe("x o'reilly");
});

it("maps the words around an added space to their source", () => {
  const { getSourceRange } = applyDictionary("R&D", createEntries({ "&": "and" }));
  expect([getSourceRange(0, 1), getSourceRange(2, 5), getSourceRange(6, 7)]).toEqual(
    [0, 1, 2].map((start) => ({ start, end: start + 1 })),
  );
});

it("maps each word of a reading to the whole term", () => {
  const text = "\n\n  🌙 GPU ready. Go.";
  const { spokenText, getSourceRange } = applyDictionary(
    text,
    createEntries({ GPU: "graphics card" }),
  );
  const highlights = Array.from(spokenText.matchAll(/\w+/g), ({ 0: word, index }) => {
    const { start, end } = getSourceRange(index, index + word.length);
    return text.slice(start, end);
  });
  expect(highlights).toEqual(["GPU", "GPU", "ready", "Go"]);
});

it("maps every spoken range to a valid source range, in order", () => {
  const unit = fc.constantFrom("a", "B", " ", ".", "\n", "猫", "🌙", "İ", "\u0301");
  const readingCharacter = /[xy]| [xy]|(?<=[xy]) /y;
  const entryArbitrary = fc.record({
    term: fc.string({ unit, minLength: 1, maxLength: 2 }),
    reading: fc.string({ unit: fc.constantFrom("x", "y"), maxLength: 5 }),
    caseSensitive: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 25, size: "max" }),
      fc.array(entryArbitrary),
      (text, entries) => {
        const { spokenText, getSourceRange } = applyDictionary(text, entries);
        let previousRange = { start: 0, end: 0 };
        for (let offset = 0; offset < spokenText.length; offset += 1) {
          const range = getSourceRange(offset, offset + 1);
          expect(range.start < range.end && range.end <= text.length).toBe(true);
          if (range.start < previousRange.end) expect(range).toEqual(previousRange);
          // Only readings contain x and y, and a space is added only beside one.
          readingCharacter.lastIndex = offset;
          if (!readingCharacter.test(spokenText))
            expect(text.slice(range.start, range.end)).toBe(spokenText[offset]);
          expect(getSourceRange(0, offset + 1)).toEqual({
            start: getSourceRange(0, 1).start,
            end: range.end,
          });
          previousRange = range;
        }
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});
