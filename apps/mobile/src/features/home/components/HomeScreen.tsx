import { useIsFocused } from "expo-router";
import { ListChecksIcon } from "phosphor-react-native/src/icons/ListChecks";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/EmptyState";
import { useIsTablet } from "@/hooks/useWindowLayout";
import { ProjectListScreen } from "./ProjectListScreen";

/** On a tablet the list is in the sidebar, and this is the pane beside it. */
export function HomeScreen(): ReactNode {
  const isFocused = useIsFocused();
  if (!useIsTablet()) return <ProjectListScreen isVisible={isFocused} />;
  return (
    <EmptyState
      icon={ListChecksIcon}
      title="No project open"
      description="Open a project to tick its items and copy them as one text."
    />
  );
}
