import type { SearchMatch } from "@joinery/core/search/groupSearchResults";
import { router } from "expo-router";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { memo, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { CardSegment } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Pressable } from "@/components/Pressable";
import { COLUMN_CLASSES } from "@/components/Screen";
import { Text } from "@/components/Text";
import { SearchSnippet } from "./SearchSnippet";

export interface SearchResultRowProps extends SearchMatch {
  terms: readonly string[];
  /** Set on the first row of a group. */
  heading: string | undefined;
  isLast: boolean;
}

export const SearchResultRow = memo(function SearchResultRow({
  projectId,
  itemId,
  text,
  terms,
  heading,
  isLast,
}: SearchResultRowProps): ReactNode {
  function openResult(): void {
    Keyboard.dismiss();
    router.navigate({ pathname: `/projects/${projectId}`, params: itemId ? { itemId } : {} });
  }

  return (
    <View className={COLUMN_CLASSES}>
      {heading !== undefined && (
        <Text
          role="heading"
          variant="captionMedium"
          tone="secondary"
          numberOfLines={1}
          className="mt-4 mb-2 px-0.5 text-left"
        >
          {heading}
        </Text>
      )}
      <CardSegment isFirst={heading !== undefined} isLast={isLast}>
        <Pressable
          role="link"
          onPress={openResult}
          className="min-h-12 flex-row items-center gap-3 px-3.5 py-3 active:bg-gray-4"
        >
          {!itemId && <Icon icon={StackIcon} tone="secondary" />}
          <Text numberOfLines={3} className="flex-1">
            <SearchSnippet text={text} terms={terms} />
          </Text>
          <Icon icon={CaretRightIcon} size={16} tone="secondary" />
        </Pressable>
      </CardSegment>
    </View>
  );
});
