import { z } from "zod";

/** In points, indexed by `fontStep - 1`. */
export const FONT_SIZES = [11, 13, 14, 16, 18, 20, 23, 27, 32];
/** Line height as a multiple of the font size, indexed by `spacingStep - 1`. */
export const LINE_SPACINGS = [1.2, 1.35, 1.5, 1.65, 1.8, 2, 2.4];

export const MARKDOWN_THEME_IDS = [
  "standard",
  "paper",
  "newsprint",
  "ocean",
  "forest",
  "sunset",
  "lavender",
  "terminal",
  "contrast",
] as const;

export const previewSettingsSchema = z.object({
  fontStep: z.int().min(1).max(FONT_SIZES.length).catch(4),
  spacingStep: z.int().min(1).max(LINE_SPACINGS.length).catch(3),
  theme: z.enum(MARKDOWN_THEME_IDS).catch("standard"),
  markdownMode: z.boolean().catch(false),
});

export type PreviewSettings = z.output<typeof previewSettingsSchema>;

export function getFontSize(fontStep: number): number {
  return FONT_SIZES[fontStep - 1] as number;
}

export function getLineSpacing(spacingStep: number): number {
  return LINE_SPACINGS[spacingStep - 1] as number;
}

/** Returns the step whose size is nearest to the size of `initialStep` multiplied by `scale`. */
export function getPinchedFontStep(initialStep: number, scale: number): number {
  const distances = FONT_SIZES.map((size) => Math.abs(size - getFontSize(initialStep) * scale));
  return distances.indexOf(Math.min(...distances)) + 1 || initialStep;
}
