import type { ProjectItem } from "@joinery/core/items/projectItem";
import { EMPTY_SELECTION_MESSAGE } from "@joinery/core/output/OutputService";
import { useLocalSearchParams } from "expo-router";
import { ListChecksIcon } from "phosphor-react-native/src/icons/ListChecks";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { useProjectItems } from "@/features/items/hooks/useProjectItems";
import type { ProjectProps } from "@/features/projects/components/createProjectRoute";
import { goBack } from "@/lib/navigation";
import { useTranslationSource } from "../hooks/useTranslationSource";
import { LanguagePill } from "./LanguagePill";
import { TranslationComparison } from "./TranslationComparison";

interface TranslateBodyProps extends ProjectProps {
  items: readonly ProjectItem[];
  itemId: string | undefined;
}

function TranslateBody({ project, items, itemId }: TranslateBodyProps): ReactNode {
  const { source, currentItem, reloadSource } = useTranslationSource(project, items, itemId);
  if (!source) {
    return (
      <EmptyState
        icon={ListChecksIcon}
        title={itemId ? "Item not found" : EMPTY_SELECTION_MESSAGE}
        description={
          itemId
            ? "It may have been deleted or moved to another project."
            : "Tick the items to translate, or press and hold one item and choose Translate."
        }
      >
        <Button label="Back to the project" onPress={() => goBack(`/projects/${project.id}`)} />
      </EmptyState>
    );
  }
  return (
    <TranslationComparison
      project={project}
      source={source}
      isSourceDeleted={source.item !== undefined && !currentItem}
      notice={
        currentItem &&
        currentItem.text !== source.text && (
          <Notice
            message="This item has changed since you opened it here."
            action={{ label: "Load new text", onPress: reloadSource }}
          />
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
