import { getFontSize, getLineSpacing } from "@joinery/core/preview/previewSettings";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useServices } from "@/lib/services";
import { useTheme } from "@/theme/ThemeProvider";
import { createMarkdownStyles, type MarkdownStyles } from "../createMarkdownStyles";
import { MARKDOWN_THEMES, type ThemeColors } from "../markdownThemes";

export interface PreviewAppearance {
  fontSize: number;
  lineHeight: number;
  colors: ThemeColors;
  /** Behind a card of style B. */
  cardColor: string;
  markdownStyles: MarkdownStyles;
}

/** Resolves the preview settings. Plain mode always has the colors of the standard theme. */
export function usePreviewAppearance(isMarkdown: boolean): PreviewAppearance {
  const { scheme, palette } = useTheme();
  const settings = useStore(useServices().previewSettingsStore);
  const themeId = isMarkdown ? settings.theme : "standard";
  const fontSize = getFontSize(settings.fontStep);
  const lineSpacing = getLineSpacing(settings.spacingStep);
  return useMemo(() => {
    const theme = MARKDOWN_THEMES[themeId];
    const colors = theme[scheme];
    return {
      fontSize,
      lineHeight: Math.round(fontSize * lineSpacing),
      colors,
      cardColor: themeId === "standard" ? palette.card : colors.background,
      markdownStyles: createMarkdownStyles(theme, colors, fontSize, lineSpacing),
    };
  }, [themeId, scheme, palette, fontSize, lineSpacing]);
}
