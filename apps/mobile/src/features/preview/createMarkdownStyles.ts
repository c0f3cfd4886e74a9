import type { TextStyle, ViewStyle } from "react-native";
import type { MarkdownTheme, ThemeColors } from "./markdownThemes";

const HEADING_SCALES = [1.5, 1.28, 1.12, 1, 0.94, 0.88];
const MAX_HEADING_LINE_SPACING = 1.5;
const CODE_SCALE = 0.9;
export const TABLE_CELL_PADDING = 8;

/**
 * `<type>` styles the node of that type, and `<type>_text` the text directly inside it. A
 * `fontFamily` names the regular or semibold face; the text rule derives the emphasized faces.
 */
export type MarkdownStyles = Record<string, TextStyle & ViewStyle>;

export function createMarkdownStyles(
  { bodyTypeface, headingTypeface, heading }: MarkdownTheme,
  colors: ThemeColors,
  fontSize: number,
  lineSpacing: number,
): MarkdownStyles {
  const lineHeight = Math.round(fontSize * lineSpacing);
  const borderColor = colors.border;
  const codeText = { fontFamily: "JetBrainsMono-Regular", fontSize: fontSize * CODE_SCALE };
  const cell = { minWidth: 0, paddingHorizontal: TABLE_CELL_PADDING, paddingVertical: 6 };
  const styles: MarkdownStyles = {
    body_text: { fontFamily: `${bodyTypeface}-Regular`, fontSize, lineHeight, color: colors.text },
    // Empty styles replace the library's defaults.
    paragraph: {},
    strong: {},
    em: {},
    spacer: { height: Math.round(lineHeight * 0.6) },
    compact_spacer: { height: Math.round(lineHeight * 0.2) },
    link: { color: colors.accent, textDecorationLine: "underline" },
    hr: { height: 1, marginVertical: 8, backgroundColor: borderColor },
    blockquote: { borderLeftWidth: 3, borderColor: colors.accent, paddingLeft: 12 },
    list_marker: { color: colors.accent, minWidth: fontSize * 1.5, paddingRight: fontSize * 0.4 },
    code_inline: { ...codeText, backgroundColor: colors.surface },
    fence: {
      backgroundColor: colors.surface,
      borderColor,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      paddingHorizontal: 12,
    },
    fence_text: codeText,
    tr: { flexDirection: "row", borderBottomWidth: 1, borderColor },
    th: { ...cell, backgroundColor: colors.surface },
    th_text: { fontFamily: `${bodyTypeface}-SemiBold` },
    td: cell,
  };
  for (const [index, scale] of HEADING_SCALES.entries()) {
    const isMajor = index < 2;
    styles[`heading${index + 1}`] = {
      paddingTop: 4,
      ...(heading.isUnderlined &&
        isMajor && { borderBottomWidth: 1, borderColor, paddingBottom: 4 }),
    };
    styles[`heading${index + 1}_text`] = {
      fontFamily: `${headingTypeface}-SemiBold`,
      fontSize: Math.round(fontSize * scale),
      lineHeight: Math.round(fontSize * scale * Math.min(lineSpacing, MAX_HEADING_LINE_SPACING)),
      color: heading.isAccented ? colors.accent : colors.text,
      ...(heading.isCentered && isMajor && { textAlign: "center" }),
    };
  }
  return styles;
}
