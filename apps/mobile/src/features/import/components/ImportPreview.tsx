import { formatCount } from "@joinery/core/common/formatCount";
import { truncateText } from "@joinery/core/common/strings";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CardSection } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { PlaceholderText } from "@/components/PlaceholderText";
import { MAX_ROW_LINE_COUNT, MAX_ROW_TEXT_LENGTH } from "@/features/items/RowLayoutCache";

const PREVIEW_ITEM_COUNT = 20;

/** The number of items, and the first ones as the project's list will show them. */
export function ImportPreview({ texts }: { texts: readonly string[] }): ReactNode {
  if (texts.length === 0)
    return <Notice message="This file has one row. Turn off “Skip first row” to import it." />;
  const remainingCount = texts.length - PREVIEW_ITEM_COUNT;
  return (
    <CardSection
      title={formatCount(texts.length, "item")}
      footer={remainingCount > 0 ? `and ${formatCount(remainingCount, "more item")}` : undefined}
    >
      <View role="list" aria-label="First items">
        {texts.slice(0, PREVIEW_ITEM_COUNT).map((text, index) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: texts can repeat, and rows have no state.
          <View key={index} role="listitem" className="border-border border-t px-3.5 py-3">
            <PlaceholderText
              text={truncateText(text, MAX_ROW_TEXT_LENGTH)}
              numberOfLines={MAX_ROW_LINE_COUNT}
            />
          </View>
        ))}
      </View>
    </CardSection>
  );
}
