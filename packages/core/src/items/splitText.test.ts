import { createTestContext } from "@joinery/test/support/resolveTemplate";
import * as fc from "fast-check";
import { expect, it } from "vitest";
import { assembleOutput } from "../output/assembleOutput";
import { findSplitOptions, SPLITTERS, splitByCommas } from "./splitText";

it.each([
  { input: "a\nb\r\nc\rd", texts: ["a", "b", "c", "d"], delimiter: "\n" },
  { input: "\n  indented\n \n\nlast\n", texts: ["  indented", "last"], delimiter: "\n\n" },
])("splits $input by line", ({ input, ...expected }) => {
  expect(SPLITTERS.lines(input)).toEqual(expected);
});

it.each([
  {
    input: "masterpiece,best quality,1girl",
    texts: ["masterpiece", "best quality", "1girl"],
    delimiter: ",",
  },
  { input: "傑作、少女、笑顔", texts: ["傑作", "少女", "笑顔"], delimiter: "、" },
  { input: "بحر، قمر", texts: ["بحر", "قمر"], delimiter: "، " },
  {
    input: "雪、灯台、a, b，「夜、霧」",
    texts: ["雪", "灯台", "a, b，「夜、霧」"],
    delimiter: "、",
  },
  { input: "a ,\nb ,\nc, d", texts: ["a", "b", "c", "d"], delimiter: " ,\n" },
])("splits $input at its most frequent comma", ({ input, ...expected }) => {
  expect(splitByCommas(input)).toEqual(expected);
});

it.each([
  { input: "fog, sea\nBREAK\nfox", expected: ["fog", "sea\nBREAK\nfox"] },
  { input: "a, b,\nc, d", expected: ["a", "b", "c", "d"] },
  { input: " , fog, dusk,,wide shot ,", expected: ["fog", "dusk", "wide shot"] },
  { input: "  fog, dusk\n", expected: ["  fog", "dusk\n"] },
  { input: "1,5 kg, rot", expected: ["1,5 kg", "rot"] },
  { input: "10,000 stars, 1, 2", expected: ["10,000 stars", "1", "2"] },
  { input: ":(, rain, :)", expected: [":(", "rain", ":)"] },
  { input: "(sad, ;-), rain), sun", expected: ["(sad, ;-), rain)", "sun"] },
  { input: "smile :(, >_<, a < b, c > d", expected: ["smile :(", ">_<", "a < b", "c > d"] },
  { input: "(a\\), b), c", expected: ["(a\\), b)", "c"] },
  { input: 'sign "Eat, Rest", neon', expected: ['sign "Eat, Rest"', "neon"] },
  { input: "“Eat, Rest”, „ja, nein“, neon", expected: ["“Eat, Rest”", "„ja, nein“", "neon"] },
  { input: '12" vinyl, 7" single', expected: ['12" vinyl', '7" single'] },
  { input: "(red, blue:1.2), [a, {b, c}]", expected: ["(red, blue:1.2)", "[a, {b, c}]"] },
  { input: "<lora:ink, wash:0.6>, fog", expected: ["<lora:ink, wash:0.6>", "fog"] },
  { input: "%{Place:Rome, Italy}, fog", expected: ["%{Place:Rome, Italy}", "fog"] },
  { input: " fog ", expected: [" fog "] },
  { input: " , ", expected: [] },
])("splits $input into $expected", ({ input, expected }) => {
  expect(splitByCommas(input)).toEqual({ texts: expected, delimiter: ", " });
});

const TAGS = [
  "fog",
  "1girl",
  "v2",
  "少女",
  "(a, b:1.2)",
  ":(",
  ":)",
  "(",
  '"',
  "\\)",
  "1,5 kg",
  "a\nb",
  "50%",
  "%TEMP%",
];

it("joins the parts of a prompt with one separator into the same prompt", () => {
  const separatorArbitrary = fc.constantFrom(",", ", ", " , ", ",\n", "，", "、", "､", "، ", "﹐");
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...TAGS), { minLength: 1 }),
      separatorArbitrary,
      (tags, separator) => {
        const { texts, delimiter } = splitByCommas(tags.join(separator));
        const context = createTestContext(texts, { project: { title: "", delimiter } });
        return assembleOutput(context) === tags.join(separator);
      },
    ),
    { seed: 1, numRuns: 5_000 },
  );
});

it.each([
  { input: "one piece,", expected: [] },
  { input: "a\nb", expected: [{ mode: "lines", partCount: 2 }] },
  { input: "a, b", expected: [{ mode: "commas", partCount: 2 }] },
  {
    input: "a, b\nc, d",
    expected: [
      { mode: "lines", partCount: 2 },
      { mode: "commas", partCount: 3 },
    ],
  },
])("offers only the modes that split $input", ({ input, expected }) => {
  expect(findSplitOptions(input)).toEqual(expected);
});
