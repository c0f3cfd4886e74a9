import type { ProjectItem } from "@joinery/core/items/projectItem";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import type { ReactNode } from "react";
import { Pill } from "@/components/Pill";
import { PlaceholderText } from "@/components/PlaceholderText";
import { Sheet } from "@/components/sheet/Sheet";
import { copySource } from "@/features/output/outputActions";
import { ReadOnlyNotice } from "@/features/plans/components/PlanLimits";
import type { ProjectProps } from "@/hooks/useProjects";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";

export function ItemReaderSheet({
  project,
  item,
}: ProjectProps & { item: ProjectItem }): ReactNode {
  const { output } = useServices();
  const copyItem = (): Promise<unknown> => copySource(output, { projectId: project.id, item });
  return (
    <Sheet
      title="Item"
      actions={<Pill icon={CopyIcon} label="Copy" onPress={() => runAction(copyItem)} />}
    >
      <ReadOnlyNotice project={project} />
      <PlaceholderText text={item.text} />
    </Sheet>
  );
}
