import { router } from "expo-router";
import { KeyIcon } from "phosphor-react-native/src/icons/Key";
import { SparkleIcon } from "phosphor-react-native/src/icons/Sparkle";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { CardRow } from "@/components/CardRow";
import { useServices } from "@/lib/services";
import { openProviderKeys } from "../aiNavigation";

export function AiSettingsRows(): ReactNode {
  const keyCount = useStore(
    useServices().providerKeys.store,
    (maskedKeys) => Object.values(maskedKeys).filter(Boolean).length,
  );
  return (
    <>
      <CardRow
        icon={SparkleIcon}
        title="Service for each task"
        onPress={() => router.navigate("/settings/ai-tasks")}
      />
      <CardRow
        icon={KeyIcon}
        title="Provider keys"
        value={`${keyCount || "None"} added`}
        onPress={openProviderKeys}
      />
    </>
  );
}
