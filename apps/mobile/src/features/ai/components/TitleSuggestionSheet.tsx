import { getUserMessage } from "@joinery/core/common/UserError";
import { ProviderError } from "@joinery/core/providers/ProviderError";
import { PROVIDER_NAMES } from "@joinery/shared/providers/catalog";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { MenuRow } from "@/components/sheet/MenuSheet";
import { Sheet } from "@/components/sheet/Sheet";
import { openSheet } from "@/components/sheet/sheetStore";
import type { ProjectProps } from "@/hooks/useProjects";
import { showUndoToast } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { useAssignment } from "../hooks/useAiTasks";
import { ProgressRow } from "./ProgressRow";
import { ProviderErrorRow } from "./ProviderErrorRow";

/** Calls the provider once when it opens. Closing it cancels the call. */
export function TitleSuggestionSheet({ project }: ProjectProps): ReactNode {
  const { titleSuggestions, projects, projectCatalog } = useServices();
  const { provider } = useAssignment("title");
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["titleSuggestions", project.id],
    queryFn: ({ signal }) => titleSuggestions.suggestTitles(project.id, signal),
    staleTime: "static",
  });

  async function applyTitle(title: string): Promise<void> {
    const previousTitle = projectCatalog.getProject(project.id).title;
    await projects.renameProject(project.id, title);
    showUndoToast("Project renamed", () => projects.renameProject(project.id, previousTitle));
  }

  function reopenSheet(): void {
    openSheet(<TitleSuggestionSheet project={projectCatalog.getProject(project.id)} />);
  }

  function renderContent(): ReactNode {
    if (isFetching) return <ProgressRow message={`Asking ${PROVIDER_NAMES[provider]}…`} />;
    if (error instanceof ProviderError)
      return <ProviderErrorRow error={error} onRetry={refetch} onKeySaved={reopenSheet} />;
    if (error) return <Notice message={getUserMessage(error)} />;
    return (
      <>
        <View>
          {data?.map((title) => (
            <MenuRow key={title} label={title} onSelect={() => applyTitle(title)} />
          ))}
        </View>
        <Button variant="secondary" label="Suggest others" onPress={refetch} />
      </>
    );
  }

  return (
    <Sheet title="Suggested titles" closeLabel="Cancel">
      {renderContent()}
    </Sheet>
  );
}
