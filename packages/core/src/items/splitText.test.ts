import { expect, it } from "vitest";
import { findSplitOptions, SPLITTERS } from "./splitText";

it.each([
  { input: "a\nb\r\nc\rd", expected: ["a", "b", "c", "d"] },
  { input: "\n  indented\n \n\nlast\n", expected: ["  indented", "last"] },
])("splits $input by line", ({ input, expected }) => {
  expect(SPLITTERS.lines(input)).toEqual(expected);
});

it.each([
  { input: "fog, dusk,,wide shot ,", expected: ["fog", "dusk", "wide shot"] },
  { input: "(red, blue:1.2), [a, {b, c}]", expected: ["(red, blue:1.2)", "[a, {b, c}]"] },
  { input: "<lora:ink, wash:0.6>, fog", expected: ["<lora:ink, wash:0.6>", "fog"] },
  { input: "smile :(, >_<, a < b, c > d", expected: ["smile :(", ">_<", "a < b", "c > d"] },
  { input: "10,000 stars, 1,2", expected: ["10,000 stars", "1", "2"] },
  { input: "雪、灯台，「夜、霧」", expected: ["雪", "灯台", "「夜、霧」"] },
  { input: "fog\ndusk, rain", expected: ["fog", "dusk", "rain"] },
])("splits $input by the commas outside brackets", ({ input, expected }) => {
  expect(SPLITTERS.commas(input)).toEqual(expected);
});

it.each([
  { input: "one piece", expected: [] },
  { input: "a\nb", expected: [{ mode: "lines", partCount: 2 }] },
  { input: "a, b", expected: [{ mode: "commas", partCount: 2 }] },
  {
    input: "a, b\nc",
    expected: [
      { mode: "lines", partCount: 2 },
      { mode: "commas", partCount: 3 },
    ],
  },
])("offers only the modes that split $input", ({ input, expected }) => {
  expect(findSplitOptions(input)).toEqual(expected);
});
