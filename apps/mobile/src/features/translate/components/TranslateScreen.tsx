import type { ProjectItem } from "@joinery/core/items/projectItem";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { EmptySourceState } from "@/features/output/components/EmptySourceState";
import { InputPills } from "@/features/output/components/InputPills";
import type { ProjectProps } from "@/hooks/useProjects";
import { useProjectItems } from "@/hooks/useProjects";
import { useTranslationSource } from "../hooks/useTranslationSource";
import { LanguagePill } from "./LanguagePill";
import { TranslationComparison } from "./TranslationComparison";

interface TranslateBodyProps extends ProjectProps {
  items: readonly ProjectItem[];
  itemId: string | undefined;
}

function TranslateBody({ project, items, itemId }: TranslateBodyProps): ReactNode {
  const { source, currentItem, reloadSource } = useTranslationSource(project, items, itemId);
  if (!source) return <EmptySourceState projectId={project.id} itemId={itemId} />;
  return (
    <TranslationComparison
      project={project}
      source={source}
      isSourceDeleted={source.item !== undefined && !currentItem}
      notice={
        currentItem && currentItem.text !== source.text ? (
          <Notice
            message="This item has changed since you opened it here."
            action={{ label: "Load new text", onPress: reloadSource }}
          />
        ) : (
          !itemId && (
            <InputPills source={{ projectId: project.id }} items={items} onChange={reloadSource} />
          )
        )
      }
    />
  );
}

/** Translates the item in the `itemId` parameter, or the project's output without one. */
export function TranslateScreen({ project }: ProjectProps): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  const items = useProjectItems(project.id);
  return (
    <Screen title="Translate" parentHref={`/projects/${project.id}`} actions={<LanguagePill />}>
      {items ? (
        <TranslateBody key={itemId} project={project} items={items} itemId={itemId} />
      ) : (
        <Spinner label="Loading items" />
      )}
    </Screen>
  );
}
