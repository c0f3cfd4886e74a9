import * as fc from "fast-check";
import { expect, it } from "vitest";
import { assembleOutput } from "../output/assembleOutput";
import { escapePlaceholders } from "../templates/placeholders";
import { maskTokens } from "./maskTokens";

it.each([
  { input: "Parcel %d ships on %D", expected: "Parcel {0} ships on {1}" },
  { input: "80% fog, %z, 100%%", expected: "80% fog, %z, 100{0}" },
  { input: "雪の灯台, <lora:水彩風:0.6>", expected: "雪の灯台, {0}" },
  { input: "See https://example.com/th%C3%A9?p=%d.", expected: "See {0}." },
  { input: "https://example.comをご覧ください", expected: "{0}をご覧ください" },
  { input: "https://example.com/wiki/灯台 を見る", expected: "{0} を見る" },
  { input: "[map](https://a.test/b) https://a.test/c_(d)", expected: "[map]({0}) {1}" },
  { input: "Write to help+a@example.co.uk.", expected: "Write to {0}." },
  { input: '<rules id="a">Be brief</rules><br />', expected: "{0}Be brief{1}{2}" },
  { input: "a < b and <your name here>", expected: "a < b and <your name here>" },
  { input: "Dear {{ first name }} of {city}", expected: "Dear {0} of {1}" },
  { input: "Run `npm ci`:\n```sh\nls %d\n```\nDone", expected: "Run {0}:\n{1}\nDone" },
  { input: "(red fox:1.2) --ar 16:9 --no trees", expected: "(red fox{0}) {1} {2} trees" },
  { input: "wait--what? 10:30", expected: "wait--what? 10:30" },
  { input: "{1} before { 0 } and %d", expected: "{0} before {1} and {2}" },
])("masks $input", ({ input, expected }) => {
  const { maskedText, restoreTokens } = maskTokens(input, true);
  expect(maskedText).toBe(expected);
  expect(restoreTokens(maskedText)).toEqual({ text: input, missingTokens: [] });
});

it.each([
  { source: "%d of %C", input: "{1} 件中 {0}", expected: "%C 件中 %d" },
  { source: "%d of %C", input: "{ 0 } de ｛１｝", expected: "%d de %C" },
  { source: "%d of %C", input: "{٠} من {१}", expected: "%d من %C" },
  { source: "%d of five", input: "{0} de {5}", expected: "%d de {5}" },
  { source: "%C% done", input: "%{0} tamam", expected: "%%%C tamam" },
  { source: "50% off", input: "50 %d'avantage", expected: "50 %%d'avantage" },
  {
    source: "See https://a.test/b now",
    input: "今{0}を見る",
    expected: "今 https://a.test/b を見る",
  },
  { source: "a cat --ar 16:9", input: "猫{0}", expected: "猫 --ar 16:9" },
])("restores $input", ({ source, input, expected }) => {
  expect(maskTokens(source, true).restoreTokens(input)).toEqual({
    text: expected,
    missingTokens: [],
  });
});

it("escapes nothing in translated output", () => {
  expect(maskTokens("50% off", false).restoreTokens("50 %de moins").text).toBe("50 %de moins");
});

it("lists each dropped token once, also when another occurrence survives", () => {
  const { restoreTokens } = maskTokens("%d %d %d on %D <b>", true);
  expect(restoreTokens("{0} le {3}").missingTokens).toEqual(["%d", "<b>"]);
});

const FRAGMENTS = [
  "%",
  "d",
  "C3",
  "%A9",
  "{",
  "}",
  "0",
  " ",
  "\n",
  "<a",
  ">",
  "`",
  "--x",
  "猫",
  "🌙",
];
const textArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS, "https://a.test/", "a@b.test", "."), { maxLength: 20 })
  .map((fragments) => fragments.join(""));

it("restores any text that the engine leaves unchanged", () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { maskedText, restoreTokens } = maskTokens(text, true);
      expect(restoreTokens(maskedText)).toEqual({ text, missingTokens: [] });
    }),
    { seed: 1, numRuns: 5_000 },
  );
});

it("escapes any text so that it is its own output", () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const items = [{ text: escapePlaceholders(text), selected: true }];
      expect(assembleOutput({ project: { delimiter: "" }, items })).toBe(text);
    }),
    { seed: 1, numRuns: 5_000 },
  );
});
