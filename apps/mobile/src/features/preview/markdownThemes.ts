import type { PreviewSettings } from "@joinery/core/preview/previewSettings";
import {
  blue,
  blueDark,
  brown,
  brownDark,
  grass,
  grassDark,
  lime,
  limeDark,
  slate,
  slateDark,
  tomato,
  tomatoDark,
  violet,
  violetDark,
} from "@radix-ui/colors";
import { PALETTES, type Palette } from "../../theme/palettes";

type Typeface = "Inter" | "Lora" | "JetBrainsMono";

export interface ThemeColors {
  background: string;
  /** Behind code, quotes and table headers. */
  surface: string;
  border: string;
  text: string;
  /** Links, list markers and, in some themes, headings. */
  accent: string;
}

export interface MarkdownTheme {
  name: string;
  bodyTypeface: Typeface;
  headingTypeface: Typeface;
  heading: { isAccented?: boolean; isCentered?: boolean; isUnderlined?: boolean };
  light: ThemeColors;
  dark: ThemeColors;
}

/** `accent` replaces step 11 where that step has a contrast below 4.5 on `surface`. */
function createColors(scale: Record<string, string>, accent?: string): ThemeColors {
  const getStep = (step: number): string => Object.values(scale)[step - 1] as string;
  return {
    background: getStep(2),
    surface: getStep(3),
    border: getStep(7),
    text: getStep(12),
    accent: accent ?? getStep(11),
  };
}

function createAppColors(palette: Palette): ThemeColors {
  return {
    background: palette.background,
    surface: palette["gray-2"],
    border: palette["gray-7"],
    text: palette.foreground,
    accent: palette.primary,
  };
}

export const MARKDOWN_THEMES: Record<PreviewSettings["theme"], MarkdownTheme> = {
  standard: {
    name: "Standard",
    bodyTypeface: "Inter",
    headingTypeface: "Inter",
    heading: {},
    light: createAppColors(PALETTES.light),
    dark: createAppColors(PALETTES.dark),
  },
  paper: {
    name: "Paper",
    bodyTypeface: "Lora",
    headingTypeface: "Lora",
    heading: { isCentered: true },
    light: { ...createColors(brown), background: "#f8f0dd", surface: "#f1e6cd" },
    dark: createColors(brownDark),
  },
  newsprint: {
    name: "Newsprint",
    bodyTypeface: "Lora",
    headingTypeface: "Inter",
    heading: { isUnderlined: true },
    light: createColors(slate),
    dark: createColors(slateDark),
  },
  ocean: {
    name: "Ocean",
    bodyTypeface: "Inter",
    headingTypeface: "Inter",
    heading: { isAccented: true, isUnderlined: true },
    light: { ...createColors(blue, "#0a5fad"), background: blue.blue3, surface: blue.blue4 },
    dark: createColors(blueDark),
  },
  forest: {
    name: "Forest",
    bodyTypeface: "Inter",
    headingTypeface: "Lora",
    heading: { isAccented: true },
    light: { ...createColors(grass, "#236b32"), background: grass.grass3, surface: grass.grass4 },
    dark: createColors(grassDark),
  },
  sunset: {
    name: "Sunset",
    bodyTypeface: "Lora",
    headingTypeface: "Lora",
    heading: { isAccented: true, isUnderlined: true },
    light: {
      ...createColors(tomato, "#b12a10"),
      background: tomato.tomato3,
      surface: tomato.tomato4,
    },
    dark: createColors(tomatoDark),
  },
  lavender: {
    name: "Lavender",
    bodyTypeface: "Inter",
    headingTypeface: "Inter",
    heading: { isAccented: true, isCentered: true },
    light: { ...createColors(violet), background: violet.violet3, surface: violet.violet4 },
    dark: createColors(violetDark),
  },
  terminal: {
    name: "Terminal",
    bodyTypeface: "JetBrainsMono",
    headingTypeface: "JetBrainsMono",
    heading: { isAccented: true },
    light: createColors(lime, "#4d6b22"),
    dark: { ...createColors(limeDark), background: limeDark.lime1 },
  },
  contrast: {
    name: "Contrast",
    bodyTypeface: "Inter",
    headingTypeface: "Inter",
    heading: { isUnderlined: true },
    light: {
      background: "#ffffff",
      surface: "#ededed",
      border: "#000000",
      text: "#000000",
      accent: "#0000c8",
    },
    dark: {
      background: "#000000",
      surface: "#1c1c1c",
      border: "#ffffff",
      text: "#ffffff",
      accent: "#ffe629",
    },
  },
};
