import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { useHasHiddenProjects, useIsUnlocked } from "@/hooks/useProjects";

/** Renders whenever any project is locked, so it reveals nothing about a particular one. */
export function UnlockButton(): ReactNode {
  const hasHiddenProjects = useHasHiddenProjects();
  const isUnlocked = useIsUnlocked();
  if (isUnlocked || !hasHiddenProjects) return null;
  return <Button variant="secondary" label="Unlock" onPress={() => router.navigate("/lock")} />;
}
