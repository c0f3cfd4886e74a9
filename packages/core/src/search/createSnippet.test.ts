import { describe, expect, it } from "vitest";
import { parseSearchTerms } from "../common/searchTerms";
import { createSnippet } from "./createSnippet";

function formatSnippet(text: string, query: string) {
  return createSnippet(text, parseSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join("");
}

describe("createSnippet", () => {
  it.each([
    { input: "BRULEE", expected: "warm crème [brûlée]" },
    { input: "BRULEE", expected: "warm crème [brûlée] tart".normalize("NFD") },
    { input: "街道 雨", expected: "[雨]夜[街道]" },
    { input: "fog", expected: "🌙 ﬁne İ ㍿ [Fog], [fog]" },
    { input: "abc bcd", expected: "[abcd]e" },
    { input: "ガラス", expected: "ｽﾃﾝﾄﾞ[ｶﾞﾗｽ]窓" },
    { input: "양", expected: "고[양]이".normalize("NFD") },
    { input: "ss (a+", expected: "Stra[ß]e [(a+]b)" },
    { input: "lighthouse", expected: "a [light\u00adho\u200bu\ufeffse] lamp" },
    { input: "ねこ", expected: "黒い[ネコ]と[ねこ]" },
    { input: '"red fox"', expected: "red hen, [red fox]" },
    { input: "absent", expected: "plain" },
  ])("marks $input as in $expected", ({ input, expected }) => {
    expect(formatSnippet(expected.replace(/[[\]]/g, ""), input)).toBe(expected);
  });

  it("puts the text on one line", () => {
    expect(formatSnippet("\n a\n\n\n\tb\u2028fog", "fog")).toBe("a b [fog]");
  });

  it("starts at a word shortly before a match deep in a long text", () => {
    const padding = "crème ".repeat(8_000);
    const snippet = formatSnippet(`${padding}a brûlée ${padding}`, "brulee");
    expect(snippet).toMatch(/^…(crème ){3}a \[brûlée\] crème.{200,400}…$/);
  });

  it("marks a match at every offset from a chunk boundary", () => {
    for (let length = 25; length < 200; length += 1)
      expect(formatSnippet(`${"雨".repeat(length)}黒猫`, "黒猫")).toBe(`…${"雨".repeat(24)}[黒猫]`);
  });
});
