import { describe, expect, it } from "vitest";
import { PALETTES } from "../../theme/palettes";
import { MARKDOWN_THEMES } from "./markdownThemes";

/** WCAG 2 relative luminance of a `#rrggbb` color. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = Number.parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(...colors: [string, string]) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const themes = Object.values(MARKDOWN_THEMES);

describe.each(["light", "dark"] as const)("%s scheme", (scheme) => {
  it.each(themes)("$name is legible", (theme) => {
    const { background, surface, text, accent } = theme[scheme];
    for (const backdrop of [background, surface]) {
      expect(getContrast(text, backdrop)).toBeGreaterThanOrEqual(7);
      expect(getContrast(accent, backdrop)).toBeGreaterThanOrEqual(4.5);
      // The read-aloud highlight.
      expect(getContrast(PALETTES[scheme].primary, backdrop)).toBeGreaterThanOrEqual(3);
    }
    // The number on a card of style B.
    expect(getContrast(PALETTES[scheme].secondary, background)).toBeGreaterThanOrEqual(4.5);
  });

  it("has nine different backgrounds", () => {
    expect(new Set(themes.map((theme) => theme[scheme].background)).size).toBe(9);
  });
});

it("distinguishes the nine themes by more than color", () => {
  const shapes = themes.map(({ bodyTypeface, headingTypeface, heading }) =>
    JSON.stringify([bodyTypeface, headingTypeface, heading]),
  );
  expect(new Set(shapes).size).toBe(9);
});
