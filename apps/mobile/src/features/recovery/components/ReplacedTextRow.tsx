import { truncateText } from "@joinery/core/common/strings";
import type { ReplacedTextGroup } from "@joinery/core/recovery/ReplacedTextService";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { CardSegment } from "@/components/Card";
import { Pill } from "@/components/Pill";
import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { formatRelativeTime } from "@/lib/formatRelativeTime";
import { openFromList } from "@/lib/navigation";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";

const MAX_COLLAPSED_LENGTH = 600;

interface ReplacedTextRowProps {
  group: ReplacedTextGroup;
  version: ReplacedTextGroup["versions"][number];
  nowMs: number;
}

/** One earlier text of an item. The versions of one item form a card. */
export function ReplacedTextRow({ group, version, nowMs }: ReplacedTextRowProps): ReactNode {
  const { replacedTexts } = useServices();
  const [isExpanded, setIsExpanded] = useState(false);
  const isFirst = version === group.versions[0];

  async function restoreText(): Promise<void> {
    const projectId = await replacedTexts.restoreText(version.id);
    showToast({
      message: "Restored as a new item",
      action: { label: "Open", onPress: () => openFromList(`/projects/${projectId}`) },
    });
  }

  return (
    <>
      {isFirst && (
        <Text
          variant="captionMedium"
          tone="secondary"
          numberOfLines={1}
          className="mt-4 mb-2 px-0.5 text-left"
        >
          {group.isProjectDeleted ? `Deleted project: ${group.projectTitle}` : group.projectTitle}
        </Text>
      )}
      <CardSegment isFirst={isFirst} isLast={version === group.versions.at(-1)}>
        <View className="flex-row items-start gap-3 px-3.5 py-2.5">
          <Pressable
            role="button"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            className="min-h-11 flex-1 justify-center active:opacity-60"
          >
            <Text numberOfLines={isExpanded ? undefined : 3}>
              {isExpanded ? version.text : truncateText(version.text, MAX_COLLAPSED_LENGTH)}
            </Text>
            <Text variant="caption" tone="secondary">
              Replaced {formatRelativeTime(version.replacedAt, nowMs)}
            </Text>
          </Pressable>
          <Pill
            label="Restore"
            accessibleName={`Restore ${truncateText(version.text, 60)}`}
            onPress={() => runAction(restoreText)}
          />
        </View>
      </CardSegment>
    </>
  );
}
