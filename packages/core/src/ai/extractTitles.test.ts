import * as fc from "fast-check";
import { expect, it } from "vitest";
import { extractTitles } from "./extractTitles";

const formatAnswer = (...titles) => JSON.stringify({ titles });

it.each([
  formatAnswer("Fog", "Tide", "Cliff"),
  formatAnswer(" Fog\n", "", "fog", "Tide", "Cliff", "Gull"),
  `Sure! Here are some titles.\n\`\`\`json\n${formatAnswer("Fog", "Tide", "Cliff")}\n\`\`\`\nEnjoy!`,
])("reads the titles in %j", (input) => {
  expect(extractTitles(input, "item")).toEqual(["Fog", "Tide", "Cliff"]);
});

it.each(["3.5 mm lenses", "2027 plan", "#1 prompts", '"Fog" and "Tide"', "C# notes; part 2"])(
  "keeps the title %s",
  (input) => {
    expect(extractTitles(formatAnswer(input, "B", "C"), "item")[0]).toBe(input);
  },
);

it.each([
  { input: "lighthouse ".repeat(9), expected: `${"lighthouse ".repeat(5).trim()}…` },
  { input: "灯".repeat(61), expected: `${"灯".repeat(59)}…` },
  { input: "灯".repeat(60), expected: "灯".repeat(60) },
])("limits $input to 60 characters", ({ input, expected }) => {
  expect(extractTitles(formatAnswer(input), "item")[0]).toBe(expected);
});

it.each([
  { input: "golden hour\nwide shot\nfilm", expected: ["Fog", "golden hour", "wide shot"] },
  { input: "fog", expected: ["Fog", "Fog 2", "Fog 3"] },
])("completes a single title from $input", ({ input, expected }) => {
  expect(extractTitles(formatAnswer("Fog"), input)).toEqual(expected);
});

it("returns three distinct single-line titles of at most 60 characters for any answer", () => {
  const fragment = fc.oneof(
    fc.constantFrom("\n", "\ud83c", "}", '"', " ", "🌙".repeat(40), "a".repeat(70)),
    fc.string({ unit: "grapheme" }),
  );
  const answerArbitrary = fc
    .array(fc.array(fragment).map((fragments) => fragments.join("")))
    .map((titles) => formatAnswer(...titles, "Fog"));
  fc.assert(
    fc.property(answerArbitrary, (answer) => {
      const titles = extractTitles(answer, "item");
      expect(new Set(titles).size).toBe(3);
      for (const title of titles) {
        expect(title).toMatch(/^\S.{0,59}$/);
        expect(title.isWellFormed()).toBe(true);
      }
    }),
    { seed: 1, numRuns: 2_000 },
  );
});
