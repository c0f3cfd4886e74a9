import { UserError } from "@joinery/core/common/UserError";
import type { MarkdownNode } from "@joinery/core/preview/markdown/markdownNode";
import type { ReactNode } from "react";
import type { TextStyle } from "react-native";
import { Linking, StyleSheet, Text, View } from "react-native";
import { runAction } from "@/lib/runAction";
import { MarkdownImage } from "./components/MarkdownImage";
import { MarkdownTable } from "./components/MarkdownTable";
import { getLastLinePadding, ReadableText } from "./components/ReadableText";
import type { MarkdownStyles } from "./createMarkdownStyles";

/** `parents` starts with the nearest ancestor. */
type RenderRule = (
  node: MarkdownNode,
  children: ReactNode[],
  parents: MarkdownNode[],
  styles: MarkdownStyles,
) => ReactNode;

/** Each weight and slant is its own font file, and iOS synthesizes neither. */
function getFontStyle(parents: readonly MarkdownNode[], styles: MarkdownStyles): TextStyle {
  const types = parents.map(({ type }) => type);
  const inheritedFamily = types
    .map((type) => (styles[`${type}_text`] ?? styles[type])?.fontFamily)
    .find(Boolean);
  const [typeface, face] = String(inheritedFamily).split("-");
  const weight = face === "SemiBold" || types.includes("strong") ? "SemiBold" : "";
  const slant = types.includes("em") ? "Italic" : "";
  return {
    fontFamily: `${typeface}-${weight + slant || "Regular"}`,
    // It applies to the fallback fonts of other scripts. From 700, Android would drop the family.
    fontWeight: weight ? "600" : "400",
  };
}

async function openLink(url: string): Promise<void> {
  await Linking.openURL(url).catch(() => {
    throw new UserError("No app on this device can open this link.");
  });
}

const renderTableCell: RenderRule = ({ key, type, attributes }, children, _parents, styles) => (
  <View key={key} style={[styles[type], { flex: attributes.columnWidth }]}>
    {children}
  </View>
);

/** The rules that differ from those of react-native-markdown-display. */
export const MARKDOWN_RULES: Record<string, RenderRule> = {
  spacer: ({ key, attributes }, _children, _parents, styles) => (
    <View key={key} style={attributes.isCompact ? styles.compact_spacer : styles.spacer} />
  ),
  textgroup: (node, children, [parent], styles) => (
    <Text
      key={node.key}
      role={parent?.type.startsWith("heading") ? "heading" : undefined}
      style={[
        styles.body_text,
        styles[`${parent?.type}_text`],
        parent?.attributes.textAlign && { textAlign: parent.attributes.textAlign },
      ]}
    >
      {children}
      {parent?.type === "fence" && getLastLinePadding(node.children[0]?.content ?? "")}
    </Text>
  ),
  text: ({ key, content, attributes }, _children, parents, styles) => (
    <Text key={key} style={getFontStyle(parents, styles)}>
      <ReadableText
        text={content}
        blockOffset={attributes.offset}
        isLink={parents.some(({ type }) => type === "link")}
      />
    </Text>
  ),
  code_inline: ({ key }, children, _parents, styles) => (
    <Text key={key} style={styles.code_inline}>
      {children}
    </Text>
  ),
  link: ({ key, attributes: { url = "" } }, children, _parents, styles) => (
    <Text key={key} role="link" style={styles.link} onPress={() => runAction(() => openLink(url))}>
      {children}
    </Text>
  ),
  image: ({ key, content, attributes }) => (
    <MarkdownImage key={key} url={attributes.url} description={content} />
  ),
  table: (
    { key, attributes: { columnWidths = [], cellOffsets = [] } },
    children,
    _parents,
    styles,
  ) => (
    <MarkdownTable
      key={key}
      columnWidths={columnWidths}
      cellOffsets={cellOffsets}
      fontSize={styles.body_text?.fontSize ?? 0}
    >
      {children}
    </MarkdownTable>
  ),
  th: renderTableCell,
  td: renderTableCell,
  fence: ({ key, attributes }, children, _parents, styles) => (
    <View
      key={key}
      style={[
        styles.fence,
        !attributes.isContinuation && fixedStyles.fenceStart,
        !attributes.isContinued && fixedStyles.fenceEnd,
      ]}
    >
      {children}
    </View>
  ),
  list_item: ({ key, attributes: { marker, isContinuation } }, children, _parents, styles) => (
    <View key={key} className="flex-row">
      {/* A continuation keeps the marker's width, so that its text stays aligned. */}
      <Text
        aria-hidden={isContinuation}
        style={[styles.body_text, styles.list_marker, isContinuation && fixedStyles.invisible]}
      >
        {marker}
      </Text>
      <View className="flex-1">{children}</View>
    </View>
  ),
};

const fixedStyles = StyleSheet.create({
  fenceStart: {
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
  },
  fenceEnd: {
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomLeftRadius: 10,
    borderBottomRightRadius: 10,
  },
  invisible: { opacity: 0 },
});
