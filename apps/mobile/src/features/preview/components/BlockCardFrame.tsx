import { COLOR_NAMES } from "@joinery/core/items/projectItem";
import type { BlockCard } from "@joinery/core/preview/previewDocument";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ColorDot } from "@/components/ColorDot";
import { Text } from "@/components/Text";

interface BlockCardFrameProps {
  card: BlockCard;
  backgroundColor: string;
  children: ReactNode;
}

/** One block's part of an item's card. Consecutive parts look like one card. */
export function BlockCardFrame({
  card,
  backgroundColor,
  children,
}: BlockCardFrameProps): ReactNode {
  const { itemNumber, color, isFirstBlock, isLastBlock } = card;
  return (
    <View
      className={`border-border border-x px-3.5 ${isFirstBlock ? "rounded-t-card border-t pt-3" : ""} ${isLastBlock ? "mb-2.5 rounded-b-card border-b pb-3" : ""}`}
      style={{ backgroundColor }}
    >
      {isFirstBlock && (
        <View className="mb-1.5 flex-row items-center gap-2">
          <ColorDot color={color} />
          <Text variant="captionMedium" tone="secondary">
            {color === 0 ? itemNumber : `${itemNumber} · ${COLOR_NAMES[color]}`}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}
