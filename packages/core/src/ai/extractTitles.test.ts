import * as fc from "fast-check";
import { expect, it } from "vitest";
import { extractTitles } from "./extractTitles";

it.each([
  "Fog\nTide\nCliff",
  "Fog\r\n\r\nfog\r\nTide\r\nCliff\r\nGull",
  'Sure! Some ideas.\n\n1. "Fog"\n2) **Tide** – a calm one\n3. *“Cliff”*\n\nEnjoy!',
  "**Titles:**\n---\n- Fog\n* Tide\n• Cliff",
  "**1. Fog**\n**2.** Tide\nTitle 3: Cliff",
  "1．「Fog」\n2、Tide\n・Cliff",
  "1. Fog 2. Tide 3. Cliff",
  "Fog | Tide | Cliff",
  '["Fog", "Tide", "Cliff"]',
  '```json\n{"titles": [{"title": "Fog"}, {"title": "Tide"}, {"title": "Cliff"}]}\n```',
  "```\nFog\nTide\nCliff\n```",
])("reads the titles in %j", (input) => {
  expect(extractTitles(input, "item")).toEqual(["Fog", "Tide", "Cliff"]);
});

it.each(["3.5 mm lenses", "2027 plan", "#1 prompts", '"Fog" and "Tide"', "C# notes; part 2"])(
  "keeps the title %s",
  (input) => {
    expect(extractTitles(`${input}\nB\nC`, "item")[0]).toBe(input);
  },
);

it.each([
  { input: "lighthouse ".repeat(9), expected: `${"lighthouse ".repeat(5).trim()}…` },
  { input: "灯".repeat(61), expected: `${"灯".repeat(59)}…` },
  { input: "灯".repeat(60), expected: "灯".repeat(60) },
])("limits $input to 60 characters", ({ input, expected }) => {
  expect(extractTitles(input, "item")[0]).toBe(expected);
});

it.each([
  { input: "golden hour\nwide shot\nfilm", expected: ["Fog", "golden hour", "wide shot"] },
  { input: "fog", expected: ["Fog", "Fog 2", "Fog 3"] },
])("completes a single title from $input", ({ input, expected }) => {
  expect(extractTitles("Fog", input)).toEqual(expected);
});

it("returns three distinct single-line titles of at most 60 characters for any answer", () => {
  const fragment = fc.oneof(
    fc.constantFrom("\n", "1. ", "**", '"', " ", "🌙".repeat(40), "a".repeat(70)),
    fc.string({ unit: "grapheme" }),
  );
  const answerArbitrary = fc.oneof(
    fc.array(fragment).map((fragments) => fragments.join("")),
    fc.json(),
  );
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
