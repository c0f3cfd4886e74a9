import { isStorableText } from "@joinery/shared/storableText";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { EncodingError } from "../decodeText";
import { TextScanner } from "../TextScanner";
import { parseRtf } from "./parseRtf";

const { raw } = String;
const PROPERTY_OPTIONS = { seed: 1252, numRuns: 2_000 };

function parseBody(body: string, encoding?: string) {
  return parseRtf(
    Buffer.from(raw`{\rtf1\ansi\ansicpg1252 ${body}}`, "latin1"),
    new TextScanner(),
    encoding,
  );
}

describe("parseRtf", () => {
  it.each([
    { input: raw`{\fonttbl{\f0\fcharset204 Arial;}}\f0\'ea\'ee\'f2\par`, expected: ["кот"] },
    {
      input: raw`{\fonttbl\f0\fcharset0 A;\f1\fcharset204 B;}\'e9{\f1\'e9}\'e9\f1\'e9\plain\'e9`,
      expected: ["éйéйé"],
    },
    { input: raw`\deff1{\fonttbl{\f1\fcharset128\cpg65001 A;}}\'e7\'8c\'ab`, expected: ["猫"] },
    { input: raw`\ansicpg932 \'94L\'83\\\'83\{`, expected: ["猫ソボ"] },
    { input: "\\ansicpg1251 \xea\xee\xf2", expected: ["кот"] },
    { input: raw`\u233?a{\uc2\u29483\'94\'4cb}\u233\'e9c\uc0\u233 d`, expected: ["éa猫bécéd"] },
    { input: raw`\u-10180?\u-8423?\u-10180?\u0?`, expected: ["🌙"] },
    { input: raw`a\line b\uc0\u8232 c\tab\{\\\}\emdash d\-e`, expected: ["a", "b", "c\t{\\}—de"] },
    { input: raw`{\colortbl;\red0;}{\info{\title t}}{\*\unknown x}{\pict 00ff}a`, expected: ["a"] },
    { input: raw`{\field{\*\fldinst HYPERLINK "x"}{\fldrslt link}}`, expected: ["link"] },
    { input: raw`a{\v hidden}\v x\v0 b{\deleted old}`, expected: ["ab"] },
    { input: raw`{\pict\bin3 }}\}a`, expected: ["a"] },
    { input: raw`a\cell b\cell\row c\cell d\cell\row`, expected: ["a\tb", "c\td"] },
    { input: raw`{\upr{?}{\*\ud{\u29483?}}}`, expected: ["猫"] },
    {
      input: raw`a{\footnote note}b{\shp{\*\shpinst{\sp{\sn x}}{\shptxt box}}{\shprslt box}}`,
      expected: ["ab", "note", "box"],
    },
    { input: "a}\r\n\0", expected: ["a"] },
  ])("parses $input", async ({ input, expected }) => {
    expect(await parseBody(input)).toEqual(expected);
  });

  it.each([raw`\ansicpg65001 caf\'e9`, raw`\ansicpg9999 caf\'e9`])(
    "refuses %s until an encoding is chosen",
    async (input) => {
      await expect(parseBody(input)).rejects.toThrow(EncodingError);
      expect(await parseBody(input, "windows-1252")).toEqual(["café"]);
    },
  );

  it("returns storable lines or an EncodingError for any bytes", async () => {
    const controlNames = "u uc bin f fcharset cpg ansicpg fonttbl upr ud footnote par constructor";
    const fragment = fc.oneof(
      fc.constantFrom("{", "{", "}", "\\", "\\'", "\\*", "\\'8f", "\n", " "),
      fc
        .tuple(fc.constantFrom(...controlNames.split(" ")), fc.oneof(fc.integer(), fc.nat(9)))
        .map(([name, parameter]) => `\\${name}${parameter}`),
      fc.uint8Array().map((bytes) => String.fromCharCode(...bytes)),
    );
    const property = fc.asyncProperty(fc.array(fragment, { size: "medium" }), async (fragments) => {
      let lines: string[] = [];
      try {
        lines = await parseBody(fragments.join(""));
      } catch (error) {
        expect(error).toBeInstanceOf(EncodingError);
      }
      expect(lines.filter((line) => line.trim() === "" || !isStorableText(line))).toEqual([]);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it("finds the text at any nesting depth, with or without the closing braces", async () => {
    const opening = fc.constantFrom("{", "{\\b ", "{\\f1\\uc2 ");
    const property = fc.asyncProperty(
      opening,
      fc.nat(200_000),
      fc.nat(200_000),
      async (text, depth, count) => {
        expect(await parseBody(`${text.repeat(depth)}deep${"}".repeat(count)}`)).toEqual(["deep"]);
      },
    );
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 10 });
  });

  it("restores any line from its Unicode escapes", async () => {
    const property = fc.asyncProperty(fc.string({ unit: "grapheme" }), async (text) => {
      const escapes = text.split("").map((unit) => `\\u${(unit.charCodeAt(0) << 16) >> 16}?`);
      expect(await parseBody(`[${escapes.join("")}]`)).toEqual([`[${text}]`]);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
