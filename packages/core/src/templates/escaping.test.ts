import { resolveTemplate } from "@joinery/test/support/resolveTemplate";
import * as fc from "fast-check";
import { expect, it } from "vitest";
import { joinTemplates, unescapePlaceholders } from "./escaping";
import { escapePlaceholders, hasPlaceholders } from "./placeholders";

const FRAGMENTS = "% % % %{ %{ { } } : | d D C 3 1 A9 FC a é 猫 ( TEMP date clipboard".split(" ");
const textArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS, " ", "\n", "https://a.test/"), {
    maxLength: 16,
    size: "max",
  })
  .map((fragments) => fragments.join(""));
const VALUES = { fieldValues: new Map([["a", "<value>"]]), clipboardText: "<clipboard>" };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 10_000 };

it.each([
  { input: 'printf("%d items", n);', expected: 'printf("%%d items", n);' },
  { input: "date +%Y-%m-%d", expected: "date +%%Y-%m-%%d" },
  { input: "{f%%.*}", expected: "{f%%%%.*}" },
  { input: "%{Name}", expected: "%%{Name}" },
  { input: "50% off in %TEMP%, th%C3%A9", expected: "50% off in %TEMP%, th%C3%A9" },
])("escapes only the placeholders of $input", ({ input, expected }) => {
  expect(escapePlaceholders(input)).toBe(expected);
  expect(hasPlaceholders(input)).toBe(input !== expected);
});

it("escapes any text so that it is its own output", () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const template = escapePlaceholders(text);
      return resolveTemplate(template, VALUES) === text && unescapePlaceholders(template) === text;
    }),
    PROPERTY_OPTIONS,
  );
});

it("joins any templates without changing their outputs", () => {
  fc.assert(
    fc.property(
      fc.array(textArbitrary, { maxLength: 4 }),
      (templates) =>
        resolveTemplate(joinTemplates(templates), VALUES) ===
        templates.map((template) => resolveTemplate(template, VALUES)).join(""),
    ),
    PROPERTY_OPTIONS,
  );
});
