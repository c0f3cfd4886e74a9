import { expect, it } from "vitest";
import { getPinchedFontStep, previewSettingsSchema } from "./previewSettings";

it.each([
  { input: { step: 4, scale: 1.03 }, expected: 4 },
  { input: { step: 4, scale: 1.25 }, expected: 6 },
  { input: { step: 4, scale: 0.8 }, expected: 2 },
  { input: { step: 4, scale: 50 }, expected: 9 },
  { input: { step: 4, scale: 0 }, expected: 1 },
  { input: { step: 4, scale: Number.NaN }, expected: 4 },
])("pinches $input to step $expected", ({ input, expected }) => {
  expect(getPinchedFontStep(input.step, input.scale)).toBe(expected);
});

it("resets only the invalid settings", () => {
  expect(previewSettingsSchema.parse({ fontStep: 10, spacingStep: 7, theme: "neon" })).toEqual({
    fontStep: 4,
    spacingStep: 7,
    theme: "standard",
    markdownMode: false,
  });
});
