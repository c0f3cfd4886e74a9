import {
  getFontSize,
  getLineSpacing,
  getPinchedFontStep,
} from "@joinery/core/preview/previewSettings";
import { selectionAsync } from "expo-haptics";
import { useMemo, useRef } from "react";
import { Gesture, type PinchGesture } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { useServices } from "@/lib/services";
import { useTheme } from "@/theme/ThemeProvider";
import { createMarkdownStyles, type MarkdownStyles } from "../createMarkdownStyles";
import { MARKDOWN_THEMES, type ThemeColors } from "../markdownThemes";

/** Returns a gesture that moves through the font sizes as the fingers spread or close. */
export function usePinchZoom(): PinchGesture {
  const { previewSettingsStore } = useServices();
  const initialStepRef = useRef(1);
  return useMemo(
    () =>
      Gesture.Pinch()
        .runOnJS(true)
        .onStart(() => {
          initialStepRef.current = previewSettingsStore.getState().fontStep;
        })
        .onUpdate(({ scale }) => {
          const fontStep = getPinchedFontStep(initialStepRef.current, scale);
          if (fontStep === previewSettingsStore.getState().fontStep) return;
          previewSettingsStore.setState({ fontStep });
          void selectionAsync();
        }),
    [previewSettingsStore],
  );
}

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
