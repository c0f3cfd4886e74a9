import { formatCount } from "@joinery/core/common/formatCount";
import { truncateText } from "@joinery/core/common/strings";
import type { Draft, DraftKind } from "@joinery/core/drafts/Draft";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet, openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useProject } from "@/hooks/useProjects";
import { showUndoToast } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { DraftErrorNotice } from "./DraftErrorNotice";

const MAX_EXCERPT_LENGTH = 600;
const KIND_LABELS: Record<DraftKind, string> = {
  item: "Item",
  title: "Title",
  delimiter: "Delimiter",
};

interface DraftFilter {
  /** Omitted for the drafts of all projects. */
  projectId?: string;
}

function useUnsavedDrafts({ projectId }: DraftFilter): Draft[] | undefined {
  const { drafts } = useServices();
  const revision = useStore(drafts.store, (state) => state.revision);
  return useLiveQuery({
    queryKey: ["unsavedDrafts", revision],
    queryFn: () => drafts.readUnsavedDrafts(),
    tableNames: ["projects"],
    keepsPreviousData: true,
  }).data?.filter((draft) => !projectId || draft.store.getState().projectId === projectId);
}

function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const { projectId, content, savedContent } = draft.createSnapshot();
  const project = useProject(projectId);

  function discardDraft(): void {
    const restoreDraft = draft.discard();
    showUndoToast("Draft discarded", async () => restoreDraft());
  }

  return (
    <View className="gap-2 rounded-card border border-border p-3">
      <Text variant="captionMedium" tone="secondary" numberOfLines={1}>
        {KIND_LABELS[draft.kind]} · {project?.title ?? "Deleted project"}
      </Text>
      <Text numberOfLines={6}>{truncateText(content.text, MAX_EXCERPT_LENGTH) || "No text"}</Text>
      {project && savedContent.text !== "" && (
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          Last saved: {truncateText(savedContent.text, MAX_EXCERPT_LENGTH)}
        </Text>
      )}
      <DraftErrorNotice
        draft={draft}
        exitAction={{ label: "Discard draft", onPress: discardDraft }}
      />
    </View>
  );
}

function UnsavedDraftsSheet(filter: DraftFilter): ReactNode {
  const drafts = useUnsavedDrafts(filter);
  const isEmpty = drafts?.length === 0;
  useEffect(() => {
    if (isEmpty) closeSheet();
  }, [isEmpty]);
  return (
    <Sheet title="Unsaved drafts" closeLabel="Close">
      {drafts?.map((draft, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a card has no state, and a draft no id.
        <DraftCard key={index} draft={draft} />
      ))}
    </Sheet>
  );
}

/** Stays on screen while a draft waits to be saved. */
export function UnsavedDraftsNotice({
  className,
  ...filter
}: DraftFilter & { className?: string }): ReactNode {
  const draftCount = useUnsavedDrafts(filter)?.length ?? 0;
  if (draftCount === 0) return null;
  return (
    <View className={className}>
      <Notice
        isError
        message={`${formatCount(draftCount, "draft")} couldn't be saved.`}
        action={{ label: "Review", onPress: () => openSheet(<UnsavedDraftsSheet {...filter} />) }}
      />
    </View>
  );
}
