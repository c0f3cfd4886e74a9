const path = require("node:path");

const createColors = (names, prefix = "") =>
  Object.fromEntries(names.map((name) => [name, `var(--${prefix}${name})`]));
const SCALE_STEPS = Array.from({ length: 12 }, (_, index) => index + 1);

/**
 * The values of the color variables are in src/theme/palettes.ts.
 * @type {import("tailwindcss").Config}
 */
module.exports = {
  presets: [require("nativewind/preset")],
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  darkMode: "class",
  theme: {
    colors: {
      transparent: "transparent",
      ...createColors([
        "background",
        "card",
        "border",
        "foreground",
        "secondary",
        "primary",
        "on-primary",
        "danger",
        "danger-surface",
      ]),
      gray: createColors(SCALE_STEPS, "gray-"),
      accent: createColors(SCALE_STEPS, "accent-"),
    },
    // Each weight is its own font file, so `font-medium` selects a family.
    fontWeight: {},
    extend: {
      // NativeWind's native preset extends `sans` and `mono`, which overrides `theme.fontFamily`.
      fontFamily: {
        sans: "Inter-Regular",
        medium: "Inter-Medium",
        semibold: "Inter-SemiBold",
        mono: "JetBrainsMono-Regular",
      },
      borderRadius: { card: "16px", pill: "10px" },
      maxWidth: { column: "720px" },
    },
  },
};
