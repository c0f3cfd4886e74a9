import { formatCount, formatNumber } from "@joinery/core/common/formatCount";

import type { ProjectItem } from "@joinery/core/items/projectItem";
import type { Project } from "@joinery/shared/records";
import { router } from "expo-router";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import { type ReactNode, useDeferredValue } from "react";
import { useWindowDimensions, View } from "react-native";
import { BottomBar } from "@/components/BottomBar";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";

import { RemainingCopiesLabel } from "@/features/plans/components/RemainingCopiesLabel";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { useLiveOutput } from "../hooks/useLiveOutput";
import { openPreview, sendSource } from "../outputActions";
import { AutoCopyLabel } from "./AutoCopyLabel";
import { CopyOutputButton } from "./CopyOutputButton";

const MAX_EXCERPT_LENGTH = 240;
/** On a phone in landscape, the excerpt would leave room for one row only. */
const MIN_HEIGHT_FOR_EXCERPT = 480;

function countSelectedItems(items: readonly ProjectItem[] = []): number {
  return items.reduce((count, item) => count + Number(item.selected), 0);
}

interface OutputBarProps {
  project: Project;
  /** Undefined while loading. */
  items: readonly ProjectItem[] | undefined;
  /** The rows that pass the color filter. */
  visibleItems: readonly ProjectItem[];
}

export function OutputBar({ project, items, visibleItems }: OutputBarProps): ReactNode {
  const services = useServices();
  const hasExcerpt = useWindowDimensions().height >= MIN_HEIGHT_FOR_EXCERPT;
  // Deferred, so that a tapped checkbox paints before a large output is assembled.
  const { excerpt, characterCount, hasInputs } = useLiveOutput(
    project,
    useDeferredValue(items),
    MAX_EXCERPT_LENGTH,
  );
  const selectedCount = countSelectedItems(items);
  const filteredOutCount = selectedCount - countSelectedItems(visibleItems);
  const selectionLabel = `${formatNumber(selectedCount)} of ${formatNumber(items?.length ?? 0)} selected`;
  const emptyOutputHint =
    items && selectedCount === 0 ? "Ticked items appear here as one text." : "";

  return (
    <BottomBar label="Output">
      <View className="-mt-3 -mr-2.5 flex-row items-center">
        <Text variant="caption" tone="secondary" className="flex-1">
          {items && `${selectionLabel} · ${formatCount(characterCount, "character")}`}
          {filteredOutCount > 0 && ` · ${filteredOutCount} hidden by the filter`}
        </Text>
        <IconButton
          icon={TranslateIcon}
          label="Translate"
          tone="secondary"
          onPress={() => router.navigate(`/projects/${project.id}/translate`)}
        />
        <IconButton
          icon={ImagesIcon}
          label="Images"
          tone="secondary"
          onPress={() => router.navigate(`/projects/${project.id}/images`)}
        />
      </View>
      {hasExcerpt && (
        <Text
          variant="mono"
          tone={excerpt === null ? "secondary" : "foreground"}
          numberOfLines={2}
          className="-mt-1 mb-2.5 min-h-[38px]"
        >
          {excerpt ?? emptyOutputHint}
        </Text>
      )}
      {/* Above the buttons, so that they do not move when a label appears. */}
      <RemainingCopiesLabel className="mb-2 text-right" />
      <AutoCopyLabel projectId={project.id} hasInputs={hasInputs} className="mb-2 text-right" />
      <View className="flex-row gap-2.5">
        <IconButton
          variant="outlined"
          icon={EyeIcon}
          label="Preview"
          onPress={() => runAction(() => openPreview(services.output, project.id))}
        />
        <IconButton
          variant="outlined"
          icon={ExportIcon}
          label="Share"
          onPress={() =>
            runAction(() => sendSource(services.output, { projectId: project.id }, "shareSheet"))
          }
        />
        <CopyOutputButton projectId={project.id} />
      </View>
    </BottomBar>
  );
}
