import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { useServices } from "@/lib/services";
import { useIsUnlocked } from "../hooks/useIsUnlocked";

/** Renders whenever any project is locked, so it reveals nothing about a particular one. */
export function UnlockButton(): ReactNode {
  const catalogStore = useServices().projectCatalog.store;
  const hasHiddenProjects = useStore(catalogStore, (state) => state.hiddenProjectCount > 0);
  const isUnlocked = useIsUnlocked();
  if (isUnlocked || !hasHiddenProjects) return null;
  return <Button variant="secondary" label="Unlock" onPress={() => router.navigate("/lock")} />;
}
