import { PROVIDER_NAMES } from "@joinery/shared/providers/catalog";
import { router } from "expo-router";
import { SparkleIcon } from "phosphor-react-native/src/icons/Sparkle";
import { TextTIcon } from "phosphor-react-native/src/icons/TextT";
import type { ReactNode } from "react";
import { IconButton } from "@/components/IconButton";
import { type MenuOption, MenuSheet } from "@/components/sheet/MenuSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import type { ProjectProps } from "@/hooks/useProjects";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { TitleSuggestionSheet } from "./TitleSuggestionSheet";

export function AiMenuButton({ project }: ProjectProps): ReactNode {
  const { projectCatalog, aiAssignments } = useServices();

  function openMenu(): void {
    projectCatalog.assertProjectEditable(project.id);
    const options: MenuOption[] = [
      {
        label: "AI compose",
        detail: "From a prompt or photo",
        icon: SparkleIcon,
        onSelect: () => router.navigate(`/projects/${project.id}/compose`),
      },
      {
        label: "Suggest a title",
        detail: `With ${PROVIDER_NAMES[aiAssignments.getAssignment("title").provider]}`,
        icon: TextTIcon,
        onSelect: () => openSheet(<TitleSuggestionSheet project={project} />),
      },
    ];
    openSheet(<MenuSheet title="AI" options={options} />);
  }

  return <IconButton icon={SparkleIcon} label="AI" onPress={() => runAction(openMenu)} />;
}
