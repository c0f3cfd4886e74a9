import { formatCount } from "@joinery/core/common/formatCount";
import type { ProjectEntry } from "@joinery/core/projects/ProjectCatalog";
import type { ProjectSummary } from "@joinery/core/projects/projectQueries";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { CardSegment } from "@/components/Card";
import { ColorDot } from "@/components/ColorDot";
import { Icon } from "@/components/Icon";
import { Pressable } from "@/components/Pressable";
import { openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { ProjectMenuSheet } from "@/features/projects/components/ProjectMenuSheet";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { formatRelativeTime } from "@/lib/formatRelativeTime";
import { openFromList } from "@/lib/navigation";
import { useServices } from "@/lib/services";

function describeContent({ itemCount, imageCount, excerpt }: ProjectSummary): string {
  if (itemCount > 0) return excerpt;
  return imageCount > 0 ? formatCount(imageCount, "image") : "Nothing here yet";
}

interface ProjectRowProps {
  entry: ProjectEntry;
  nowMs: number;
  isFirst: boolean;
  isLast: boolean;
  /** The project is open in the tablet's main pane. */
  isOpen: boolean;
  /** False while another screen covers the list. */
  isVisible: boolean;
}

export const ProjectRow = memo(function ProjectRow({
  entry,
  nowMs,
  isFirst,
  isLast,
  isOpen,
  isVisible,
}: ProjectRowProps): ReactNode {
  const { project, lastActivityAt, isReadOnly } = entry;
  const { projects } = useServices();
  // Each visible row loads its own, so that launch time does not depend on the number of items.
  const { data: summary } = useLiveQuery({
    queryKey: ["projectSummary", project.id],
    queryFn: () => projects.readSummary(project.id),
    tableNames: ["items", "project_images"],
    projectId: project.id,
    enabled: isVisible,
  });
  const details = [
    summary && formatCount(summary.itemCount, "item"),
    formatRelativeTime(lastActivityAt, nowMs),
    project.isHidden && "Hidden",
    isReadOnly && "Read-only",
  ];
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Pressable
        role="link"
        onPress={() => openFromList(`/projects/${project.id}`)}
        onLongPress={() => openSheet(<ProjectMenuSheet project={project} />)}
        className={`flex-row items-center gap-3 px-3.5 py-3 active:bg-gray-4 ${isOpen ? "bg-accent-3" : "bg-card"}`}
      >
        <View className="flex-1">
          <Text variant="bodyMedium" numberOfLines={1} className="text-left">
            {project.title}
          </Text>
          <Text
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            className="min-h-[18px] text-left"
          >
            {summary && describeContent(summary)}
          </Text>
          <View className="mt-1 flex-row items-center gap-1">
            {summary?.colors.map((color) => (
              <ColorDot key={color} color={color} size={8} />
            ))}
            <Text
              variant="caption"
              tone="secondary"
              className={`shrink ${summary?.colors.length ? "ml-1" : ""}`}
            >
              {details.filter(Boolean).join(" · ")}
            </Text>
          </View>
        </View>
        <Icon icon={CaretRightIcon} size={16} tone="secondary" />
      </Pressable>
    </CardSegment>
  );
});
