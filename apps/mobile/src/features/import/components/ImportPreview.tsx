import { formatCount } from "@joinery/core/common/formatCount";
import { truncateText } from "@joinery/core/common/strings";
import type { ImportPlan } from "@joinery/core/import/planImport";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { CardSection } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { PlaceholderText } from "@/components/PlaceholderText";
import { Text } from "@/components/Text";
import { MAX_ROW_LINE_COUNT, MAX_ROW_TEXT_LENGTH } from "@/features/items/RowLayoutCache";

const PREVIEW_ITEM_COUNT = 20;
const ROW_CLASSES = "border-border border-t px-3.5 py-3";

function ItemRows({ texts, fillsPlaceholders }: ImportPlan): ReactNode {
  const remainingCount = texts.length - PREVIEW_ITEM_COUNT;
  const excerpts = texts
    .slice(0, PREVIEW_ITEM_COUNT)
    .map((text) => truncateText(text, MAX_ROW_TEXT_LENGTH));
  return (
    <CardSection
      title={formatCount(texts.length, "item")}
      footer={remainingCount > 0 ? `and ${formatCount(remainingCount, "more item")}` : undefined}
    >
      <View role="list" aria-label="First items">
        {excerpts.map((text, index) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: texts can repeat, and rows have no state.
          <View key={index} role="listitem" className={ROW_CLASSES}>
            {fillsPlaceholders ? (
              <PlaceholderText text={text} numberOfLines={MAX_ROW_LINE_COUNT} />
            ) : (
              <Text numberOfLines={MAX_ROW_LINE_COUNT}>{text}</Text>
            )}
          </View>
        ))}
      </View>
    </CardSection>
  );
}

/** What is skipped, the number of items, and the first ones. */
export const ImportPreview = memo(function ImportPreview({
  plan,
}: {
  plan: ImportPlan;
}): ReactNode {
  const { skippedTexts, warning, errorMessage } = plan;
  return (
    <>
      {warning ? <Notice message={warning} /> : null}
      {skippedTexts.length > 0 && (
        <CardSection title="Skipped">
          <View className={ROW_CLASSES}>
            <Text tone="secondary" className="line-through">
              {truncateText(skippedTexts.join("\n"), MAX_ROW_TEXT_LENGTH)}
            </Text>
          </View>
        </CardSection>
      )}
      {errorMessage ? <Notice isError message={errorMessage} /> : <ItemRows {...plan} />}
    </>
  );
});
