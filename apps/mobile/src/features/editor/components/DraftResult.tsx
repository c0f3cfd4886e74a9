import { truncateText } from "@joinery/core/common/strings";
import { resolveItemText } from "@joinery/core/output/assembleOutput";
import type { Project } from "@joinery/shared/records";
import type { ReactNode } from "react";
import { Text } from "@/components/Text";
import { useOutputContext } from "@/features/output/hooks/useLiveOutput";
import { useProjectItems } from "@/hooks/useProjects";

interface DraftResultProps {
  project: Project;
  itemId: string | undefined;
  text: string;
  color: number;
}

/** Shows the edited text with its placeholders resolved, when it has any. */
export function DraftResult({ project, itemId = "", text, color }: DraftResultProps): ReactNode {
  const items = useProjectItems(project.id) ?? [];
  const context = useOutputContext(project, items);
  if (!text.includes("%")) return null;

  const position = items.find(({ id }) => id === itemId)?.position ?? Number.MAX_VALUE;
  const item = { id: itemId, projectId: project.id, text, color, selected: true, position };
  const resolvedText = resolveItemText(context, item);
  if (resolvedText === text) return null;
  return (
    <Text variant="caption" tone="secondary" numberOfLines={3}>
      Result: {truncateText(resolvedText, 400)}
    </Text>
  );
}
