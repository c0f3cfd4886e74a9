import { formatCount, formatNumber } from "@joinery/core/common/formatCount";
import type { ProjectItem } from "@joinery/core/items/projectItem";
import { countSelectedItems } from "@joinery/core/selections/ItemView";
import { router } from "expo-router";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { ListChecksIcon } from "phosphor-react-native/src/icons/ListChecks";
import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import { memo, type ReactNode, useDeferredValue } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BottomBar } from "@/components/BottomBar";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Pill } from "@/components/Pill";
import { Text } from "@/components/Text";
import { useToastInset } from "@/components/ToastHost";
import { openHistory } from "@/features/history/components/HistorySheet";
import { useProjectImages } from "@/features/images/hooks/useImages";
import { AutoCopyLabel } from "@/features/output/components/AutoCopyLabel";
import { CopyOutputButton } from "@/features/output/components/CopyOutputButton";
import { useLiveOutput } from "@/features/output/hooks/useLiveOutput";
import { openPreview, sendSource } from "@/features/output/outputActions";
import { RemainingCopiesLabel } from "@/features/plans/components/PlanLimits";
import type { ProjectProps } from "@/hooks/useProjects";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";

const MAX_BAR_TEXT_LENGTH = 240;
/** Laying out more text would delay a tick. */
const MAX_PANE_TEXT_LENGTH = 20_000;
const EMPTY_OUTPUT_HINT = "Ticked items appear here as one text.";

interface OutputPanelProps extends ProjectProps {
  /** Undefined while loading. */
  items: readonly ProjectItem[] | undefined;
  isSelectedOnly: boolean;
  /** The number of ticked items that the color filter hides. */
  filteredOutCount: number;
  onToggleSelectedOnly(): void;
}

function SelectionPill({
  items,
  isSelectedOnly,
  onToggleSelectedOnly,
}: OutputPanelProps): ReactNode {
  if (!items) return null;
  return (
    <Pill
      isToggle
      icon={ListChecksIcon}
      label={`${formatNumber(countSelectedItems(items))} of ${formatNumber(items.length)} selected`}
      hint="Shows only the ticked items"
      isActive={isSelectedOnly}
      onPress={onToggleSelectedOnly}
    />
  );
}

const ProjectTools = memo(function ProjectTools({ projectId }: { projectId: string }): ReactNode {
  const imageCount = useProjectImages(projectId).data?.length;
  return (
    <View className="-mr-2.5 ml-auto flex-row">
      <IconButton
        icon={ClockCounterClockwiseIcon}
        label="History"
        tone="secondary"
        onPress={() => openHistory(projectId)}
      />
      <IconButton
        icon={TranslateIcon}
        label="Translate"
        tone="secondary"
        onPress={() => router.navigate(`/projects/${projectId}/translate`)}
      />
      <IconButton
        icon={ImagesIcon}
        label="Images"
        tone="secondary"
        badgeCount={imageCount}
        onPress={() => router.navigate(`/projects/${projectId}/images`)}
      />
    </View>
  );
});

const OutputActions = memo(function OutputActions({ projectId }: { projectId: string }): ReactNode {
  const { output } = useServices();
  return (
    <View className="flex-row gap-2.5">
      <IconButton
        variant="outlined"
        icon={EyeIcon}
        label="Preview"
        onPress={() => runAction(() => openPreview(output, projectId))}
      />
      <IconButton
        variant="outlined"
        icon={ExportIcon}
        label="Share"
        onPress={() => runAction(() => sendSource(output, { projectId }, "shareSheet"))}
      />
      <CopyOutputButton projectId={projectId} />
    </View>
  );
});

/** Render above the buttons, so that they do not move when a label appears. */
function StatusLabels({
  project,
  filteredOutCount,
  hasInputs,
}: OutputPanelProps & { hasInputs: boolean }): ReactNode {
  return (
    <>
      {filteredOutCount > 0 && (
        <Text variant="captionMedium" tone="secondary" className="mb-2 text-right">
          {`Includes ${formatNumber(filteredOutCount)} hidden by the filter`}
        </Text>
      )}
      <RemainingCopiesLabel className="mb-2 text-right" />
      <AutoCopyLabel projectId={project.id} hasInputs={hasInputs} className="mb-2 text-right" />
    </>
  );
}

interface OutputBarProps extends OutputPanelProps {
  /** `row` fits a phone in landscape, and `minimal` fits above the keyboard. */
  variant: "full" | "row" | "minimal";
}

/** The start of the output and its actions, below the list. */
export function OutputBar({ variant, ...props }: OutputBarProps): ReactNode {
  const { project, items } = props;
  // Deferred, so that a tapped checkbox paints before a large output is assembled.
  const { excerpt, characterCount, hasInputs } = useLiveOutput(
    project,
    useDeferredValue(items),
    MAX_BAR_TEXT_LENGTH,
  );
  if (variant !== "full") {
    return (
      <BottomBar label="Output">
        <StatusLabels {...props} hasInputs={hasInputs} />
        <View className="flex-row items-center gap-5">
          <SelectionPill {...props} />
          {variant === "minimal" ? (
            <CopyOutputButton projectId={project.id} />
          ) : (
            <>
              <ProjectTools projectId={project.id} />
              <View className="w-[280px]">
                <OutputActions projectId={project.id} />
              </View>
            </>
          )}
        </View>
      </BottomBar>
    );
  }
  return (
    <BottomBar label="Output">
      <View className="-mt-1.5 flex-row items-center">
        <SelectionPill {...props} />
        <ProjectTools projectId={project.id} />
      </View>
      <View className="mt-1 mb-2.5 flex-row items-end gap-3">
        <Text
          variant="mono"
          tone={excerpt === null ? "secondary" : "foreground"}
          numberOfLines={2}
          className="min-h-[38px] flex-1"
        >
          {items && (excerpt?.replace(/\n{2,}/g, "\n") ?? EMPTY_OUTPUT_HINT)}
        </Text>
        {excerpt !== null && (
          <Text variant="caption" tone="secondary">
            {formatCount(characterCount, "char")}
          </Text>
        )}
      </View>
      <StatusLabels {...props} hasInputs={hasInputs} />
      <OutputActions projectId={project.id} />
    </BottomBar>
  );
}

/** The whole output and its actions, beside the list. */
export function OutputPane(props: OutputPanelProps): ReactNode {
  const { project, items } = props;
  const insets = useSafeAreaInsets();
  const handleLayout = useToastInset("right");
  const { excerpt, characterCount, hasInputs } = useLiveOutput(
    project,
    useDeferredValue(items),
    MAX_PANE_TEXT_LENGTH,
  );
  return (
    <View
      role="region"
      aria-label="Output"
      onLayout={handleLayout}
      className="w-[44%] min-w-[336px] pr-4"
      style={{ paddingTop: Math.max(insets.top, 16), paddingBottom: Math.max(insets.bottom, 16) }}
    >
      <Card className="flex-1 px-3.5 pt-2 pb-3.5">
        <View className="flex-row flex-wrap items-center">
          <SelectionPill {...props} />
          <ProjectTools projectId={project.id} />
        </View>
        <ScrollView tabIndex={0} className="mt-1.5 flex-1">
          <Text variant="mono" tone={excerpt === null ? "secondary" : "foreground"}>
            {items && (excerpt ?? EMPTY_OUTPUT_HINT)}
          </Text>
        </ScrollView>
        <Text variant="caption" tone="secondary" className="my-2.5">
          {formatCount(characterCount, "character")}
          {characterCount > MAX_PANE_TEXT_LENGTH && " · Preview shows the rest"}
        </Text>
        <StatusLabels {...props} hasInputs={hasInputs} />
        <OutputActions projectId={project.id} />
      </Card>
    </View>
  );
}
