import { truncateText } from "@joinery/core/common/strings";
import { MAX_ITEM_TEXT_LENGTH } from "@joinery/shared/limits";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { PlaceholderText } from "@/components/PlaceholderText";
import { Text } from "@/components/Text";

const CHARACTERS_PER_LINE = 45;

interface ExpandableTextProps {
  text: string;
  /** Marks placeholders, which only item text has. */
  isTemplate: boolean;
  collapsedLineCount: number;
}

/** Shows the start of a long text, and the rest on request. */
export function ExpandableText({
  text,
  isTemplate,
  collapsedLineCount,
}: ExpandableTextProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const firstLines = text
    .slice(0, collapsedLineCount * CHARACTERS_PER_LINE)
    .split("\n", collapsedLineCount);
  const collapsedLength = firstLines.join("\n").length + 1;
  const visibleText = truncateText(text, isExpanded ? MAX_ITEM_TEXT_LENGTH : collapsedLength);
  return (
    <View>
      {isTemplate ? <PlaceholderText text={visibleText} /> : <Text>{visibleText}</Text>}
      {text.length > collapsedLength && (
        <Button
          variant="text"
          isSmall
          label={isExpanded ? "Show less" : "Show more"}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-my-2 -ml-2 self-start"
        />
      )}
    </View>
  );
}
