import { useMutation } from "@tanstack/react-query";
import { useGlobalSearchParams } from "expo-router";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import type { ReactNode } from "react";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { GetPremiumButton } from "@/features/plans/components/PlanLimits";
import { SyncStatusLine } from "@/features/sync/components/SyncStatusLine";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useHasHiddenProjects } from "@/hooks/useProjects";
import { useIsTablet } from "@/hooks/useWindowLayout";
import { openFromList } from "@/lib/navigation";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { ProjectRow } from "./ProjectRow";

function EmptyProjectList(): ReactNode {
  const hasHiddenProjects = useHasHiddenProjects();
  const example = useMutation({
    mutationFn: useServices().createExampleProject,
    onSuccess: (projectId) => openFromList(`/projects/${projectId}`),
  });
  return hasHiddenProjects ? (
    <EmptyState
      icon={StackIcon}
      title="All your projects are hidden"
      description="Unlock to see them, or create a new one."
    />
  ) : (
    <EmptyState
      icon={StackIcon}
      title="Create your first project"
      description="Keep prompts and templates as items, tick the ones you need, and copy them as one text."
    >
      <Button
        variant="text"
        label="Try an example"
        isBusy={example.isPending}
        onPress={() => runAction(example.mutateAsync)}
      />
    </EmptyState>
  );
}

function ProjectListFooter(): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-2">
      <SyncStatusLine />
      <GetPremiumButton />
    </View>
  );
}

export function ProjectList({ isVisible }: { isVisible: boolean }): ReactNode {
  const entries = useStore(useServices().projectCatalog.store, (state) => state.entries);
  const { projectId } = useGlobalSearchParams<{ projectId?: string }>();
  const openProjectId = useIsTablet() ? projectId : undefined;
  const insets = useSafeAreaInsets();
  const nowMs = useCurrentMinute();
  return (
    <FlatList
      data={entries}
      keyExtractor={(entry) => entry.project.id}
      windowSize={5}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: 16,
        paddingBottom: insets.bottom + 88,
      }}
      renderItem={({ item: entry, index }) => (
        <ProjectRow
          entry={entry}
          nowMs={nowMs}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          isOpen={entry.project.id === openProjectId}
          isVisible={isVisible}
        />
      )}
      ListEmptyComponent={EmptyProjectList}
      ListFooterComponent={ProjectListFooter}
    />
  );
}
