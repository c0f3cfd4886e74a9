import { PAYWALL_MESSAGES } from "@joinery/core/plans/PaywallError";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Notice } from "@/components/Notice";
import type { ProjectProps } from "@/hooks/useProjects";
import { useServices } from "@/lib/services";

export function ReadOnlyNotice({ project }: ProjectProps): ReactNode {
  const isReadOnly = useStore(
    useServices().projectCatalog.store,
    (state) => state.entriesById.get(project.id)?.isReadOnly,
  );
  if (!isReadOnly) return null;
  return (
    <Notice
      message={`This project is read-only. ${PAYWALL_MESSAGES.readOnlyProject}`}
      action={{
        label: "Upgrade",
        onPress: () => router.navigate("/paywall?reason=readOnlyProject"),
      }}
    />
  );
}
