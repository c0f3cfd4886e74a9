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
  { input: "详情请见https://example.com/help或联系客服", expected: "详情请见{0}或联系客服" },
  { input: "https://example.com/a.png,Nebel,Aquarell", expected: "{0},Nebel,Aquarell" },
  { input: "https://a.test/1.png,1girl,black/white", expected: "{0},1girl,black/white" },
  { input: "https://a.test/a?w=1;туман|https://a.test/b|mar", expected: "{0};туман|{1}|mar" },
  { input: "https://a.test/?id=1或https://b.test/或致电；谢谢", expected: "{0}或{1}或致电；谢谢" },
  { input: "答えはhttps://a.test/faq/にあります", expected: "答えは{0}にあります" },
  { input: "请见https://a.test/或致电", expected: "请见{0}或致电" },
  { input: "https://a.test/help에서 https://a.test/thหรือโทร", expected: "{0}에서 {1}หรือโทร" },
  { input: "https://ja.wikipedia.org/wiki/猫を見る", expected: "{0}を見る" },
  { input: "**https://a.test/b** [https://a.test]", expected: "**{0}** [{1}]" },
  {
    input: "a ____ b, __very bold__, 5%s, [note], $5",
    expected: "a ____ b, __very bold__, 5%s, [note], $5",
  },
])("masks $input", ({ input, expected }) => {
  const { maskedText, restoreTokens } = maskTokens(input, true);
  expect(maskedText).toBe(expected);
  expect(restoreTokens(maskedText)).toEqual({ text: input, missingTokens: [], extraTokens: [] });
});

it.each([
  "https://ja.wikipedia.org/wiki/猫",
  "https://ja.wikipedia.org/wiki/2020年の日本",
  "https://ja.wikipedia.org/wiki/佐々木",
  "https://en.wikipedia.org/wiki/Paris,_Texas_(film)",
  "https://a.test/猫",
  "https://a.test/tags/かわいい",
  "https://a.test/files/2024年報告.pdf",
  "https://a.test/search?q=東京2020大会&fields=id,name&a[]=1",
  "https://a.test/maps/@35.6,-139.7,15z",
  "https://a.test/w_300,h_200,c_fill/a.png",
  "%(name)s",
  "%(total).2f",
  "%1$s",
  "%s",
  "__color__",
  "__hair/long_styles__",
  "__色__",
  "[[name]]",
  "[[first name]]",
  `$\{name}`,
  `$\{First name:dear guest}`,
  "%{First name}",
  "%{Tone:warm|formal}",
  "%{date +7d}",
  "%TEMP%",
  "$HOME",
  "{% if user %}",
])("protects all of %s", (input) => {
  const { maskedText, restoreTokens } = maskTokens(`Use ${input}, please`, true);
  expect(maskedText).toBe("Use {0}, please");
  expect(restoreTokens("Nimm {0}.").text).toBe(`Nimm ${input}.`);
});

it.each([
  { input: "{0} et {0}", expected: { text: "%d et %d", extraTokens: ["%d"] } },
  { input: "{0} de {5}", expected: { text: "%d de {5}", extraTokens: ["{5}"] } },
])("reports the repeated or invented marker in $input", ({ input, expected }) => {
  expect(maskTokens("%d of five", true).restoreTokens(input)).toMatchObject(expected);
});

it.each([
  { source: "见https://a.test/b或", input: "see{0}or", expected: "see https://a.test/b or" },
  { source: "%d of %C", input: "{1} 件中 {0}", expected: "%C 件中 %d" },
  { source: "%d of %C", input: "{ 0 } de ｛１｝", expected: "%d de %C" },
  { source: "%d of %C", input: "{٠} من {१}", expected: "%d من %C" },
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
    extraTokens: [],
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
  "__",
  "$",
  "(a)",
  "s",
  ",",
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
      expect(restoreTokens(maskedText)).toEqual({ text, missingTokens: [], extraTokens: [] });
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
