import { type AiTask, TASK_PROVIDERS, type TaskProvider } from "@joinery/core/ai/AiAssignments";
import { isDeviceEngine, PROVIDER_NAMES } from "@joinery/shared/providers/catalog";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { MenuSheet } from "@/components/sheet/MenuSheet";
import { useServices } from "@/lib/services";
import { useAssignment } from "../hooks/useAiTasks";
import { TASK_LABELS } from "../providerDescriptions";

export function ProviderPickerSheet({ task }: { task: AiTask }): ReactNode {
  const { aiAssignments, providerKeys } = useServices();
  const maskedKeys = useStore(providerKeys.store);
  const assignment = useAssignment(task);

  function describeKeyStatus(provider: TaskProvider): string {
    if (isDeviceEngine(provider)) return "No key needed";
    return maskedKeys[provider] ? "Key added" : "Needs a key";
  }

  const options = TASK_PROVIDERS[task].map((provider) => ({
    label: PROVIDER_NAMES[provider],
    detail: describeKeyStatus(provider),
    isSelected: provider === assignment.provider,
    onSelect: () => aiAssignments.assignProvider(task, provider),
  }));
  return <MenuSheet title={TASK_LABELS[task]} options={options} />;
}
