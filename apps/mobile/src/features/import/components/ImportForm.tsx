import { formatCount } from "@joinery/core/common/formatCount";
import { getImportFormat } from "@joinery/core/import/importFormats";
import { useMutation } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { TableIcon } from "phosphor-react-native/src/icons/Table";
import { type ReactNode, useState } from "react";
import { ScrollView } from "react-native";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { CardSection } from "@/components/Card";
import { CardRow, SwitchRow } from "@/components/CardRow";
import { COLUMN_CLASSES } from "@/components/Screen";
import { openSheet } from "@/components/sheet/sheetStore";
import { ProjectPickerSheet } from "@/features/projects/components/ProjectPickerSheet";
import { useProject } from "@/hooks/useProjects";
import { openFromList } from "@/lib/navigation";
import { runAction } from "@/lib/runAction";
import { scrollToItem } from "@/lib/scrollTargetStore";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";
import { ImportPreview } from "./ImportPreview";
import { ImportProgress } from "./ImportProgress";

const NEW_PROJECT_LABEL = "New project";

interface ImportFormProps {
  fileName: string;
  parsedTexts: readonly string[];
  /** The rows above the form's own options. */
  children: ReactNode;
}

/** The route's `projectId` parameter is the initial destination. */
export function ImportForm({ fileName, parsedTexts, children }: ImportFormProps): ReactNode {
  const { fileImport, itemCache } = useServices();
  const parameters = useLocalSearchParams<{ projectId?: string }>();
  const [destinationId, setDestinationId] = useState(parameters.projectId ?? "");
  const [isFirstRowSkipped, setIsFirstRowSkipped] = useState(false);
  const [savedItemCount, setSavedItemCount] = useState(0);
  const destination = useProject(destinationId);
  const texts = isFirstRowSkipped ? parsedTexts.slice(1) : parsedTexts;
  const countLabel = formatCount(texts.length, "item");

  const mutation = useMutation({
    mutationFn: () =>
      fileImport.importItems({
        fileName,
        texts,
        projectId: destination?.id,
        onProgress: setSavedItemCount,
      }),
    onSuccess: () => showToast({ message: `Imported ${countLabel}` }),
    gcTime: 0,
  });

  async function showImportedItems(projectId: string): Promise<void> {
    openFromList(`/projects/${projectId}`);
    if (!destination) return;
    const firstItem = await itemCache.runWithItems(projectId, (items) => items.at(-texts.length));
    if (firstItem) scrollToItem(firstItem.id);
  }

  async function importItems(): Promise<void> {
    setSavedItemCount(0);
    // Unlike the mutation's own callbacks, this one does not run after the user has left.
    await mutation.mutateAsync(undefined, {
      onSuccess: (projectId) => runAction(() => showImportedItems(projectId)),
    });
  }

  function openDestinationSheet(): void {
    openSheet(
      <ProjectPickerSheet
        title="Import into"
        leadingOptions={[
          { label: NEW_PROJECT_LABEL, icon: PlusIcon, onSelect: () => setDestinationId("") },
        ]}
        onSelect={({ id }) => setDestinationId(id)}
      />,
    );
  }

  if (mutation.isPending || mutation.isSuccess)
    return <ImportProgress savedItemCount={savedItemCount} itemCount={texts.length} />;
  return (
    <>
      <ScrollView contentContainerClassName={`${COLUMN_CLASSES} gap-4 pt-1 pb-4`}>
        <CardSection>
          {children}
          <CardRow
            icon={StackIcon}
            title="Import into"
            value={destination?.title ?? NEW_PROJECT_LABEL}
            onPress={openDestinationSheet}
          />
          {["csv", "tsv"].includes(getImportFormat(fileName)) && (
            <SwitchRow
              icon={TableIcon}
              title="Skip first row"
              isOn={isFirstRowSkipped}
              onChange={setIsFirstRowSkipped}
            />
          )}
        </CardSection>
        <ImportPreview texts={texts} />
      </ScrollView>
      <BottomBar label="Confirm import">
        <Button
          label={`Import ${countLabel}`}
          isDisabled={texts.length === 0}
          onPress={() => runAction(importItems)}
        />
      </BottomBar>
    </>
  );
}
