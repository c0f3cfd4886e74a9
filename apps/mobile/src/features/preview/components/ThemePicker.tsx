import { splitIntoBatches } from "@joinery/core/common/collections";
import { MARKDOWN_THEME_IDS, type PreviewSettings } from "@joinery/core/preview/previewSettings";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "@/components/Icon";
import { Pressable } from "@/components/Pressable";
import { useServices } from "@/lib/services";
import { useTheme } from "@/theme/ThemeProvider";
import { MARKDOWN_THEMES } from "../markdownThemes";

function ThemeOption({ themeId }: { themeId: PreviewSettings["theme"] }): ReactNode {
  const { previewSettingsStore } = useServices();
  const { scheme, palette } = useTheme();
  const isSelected = useStore(previewSettingsStore, (settings) => settings.theme === themeId);
  const theme = MARKDOWN_THEMES[themeId];
  const colors = theme[scheme];
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => previewSettingsStore.setState({ theme: themeId, markdownMode: true })}
      className="min-h-11 flex-1 flex-row items-center justify-center gap-1 rounded-pill px-1 active:opacity-60"
      style={{
        backgroundColor: colors.background,
        borderWidth: isSelected ? 2 : 1,
        borderColor: isSelected ? palette.primary : colors.border,
      }}
    >
      {isSelected && <Icon icon={CheckIcon} size={12} tone="primary" weight="bold" />}
      <Text
        numberOfLines={1}
        className="shrink text-[13px]"
        style={{
          fontFamily: `${theme.headingTypeface}-SemiBold`,
          color: theme.heading.isAccented ? colors.accent : colors.text,
        }}
      >
        {theme.name}
      </Text>
    </Pressable>
  );
}

/** Choosing a theme also switches to Markdown, so that the choice always has a visible effect. */
export function ThemePicker(): ReactNode {
  return (
    <View role="radiogroup" aria-label="Markdown theme" className="gap-2">
      {splitIntoBatches(MARKDOWN_THEME_IDS, 3).map((themeIds) => (
        <View key={themeIds[0]} className="flex-row gap-2">
          {themeIds.map((themeId) => (
            <ThemeOption key={themeId} themeId={themeId} />
          ))}
        </View>
      ))}
    </View>
  );
}
