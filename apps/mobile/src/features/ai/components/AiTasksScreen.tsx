import { AI_TASKS, type AiTask } from "@joinery/core/ai/AiAssignments";
import { isAiProvider, isDeviceEngine, PROVIDER_NAMES } from "@joinery/shared/providers/catalog";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { ScrollScreen } from "@/components/Screen";
import { openSheet } from "@/components/sheet/sheetStore";
import { useServices } from "@/lib/services";
import { openProviderKeys } from "../aiNavigation";
import { useAssignment } from "../hooks/useAiTasks";
import { describeDataUse, TASK_LABELS } from "../providerDescriptions";
import { ModelSheet } from "./ModelSheet";
import { ProviderPickerSheet } from "./ProviderPickerSheet";

function TaskSection({ task }: { task: AiTask }): ReactNode {
  const maskedKeys = useStore(useServices().providerKeys.store);
  const { provider, model } = useAssignment(task);
  return (
    <View role="group" aria-label={TASK_LABELS[task]}>
      <CardSection title={TASK_LABELS[task]} footer={describeDataUse(task, provider)}>
        <CardRow
          title="Service"
          value={PROVIDER_NAMES[provider]}
          onPress={() => openSheet(<ProviderPickerSheet task={task} />)}
        />
        {isAiProvider(provider) && (
          <CardRow
            title="Model"
            value={model}
            onPress={() => openSheet(<ModelSheet task={task} provider={provider} />)}
          />
        )}
        {!isDeviceEngine(provider) && !maskedKeys[provider] && (
          <CardRow title="Key" value="Not added" onPress={() => openProviderKeys(provider)} />
        )}
      </CardSection>
    </View>
  );
}

export function AiTasksScreen(): ReactNode {
  return (
    <ScrollScreen title="Service for each task" parentHref="/settings">
      {AI_TASKS.map((task) => (
        <TaskSection key={task} task={task} />
      ))}
    </ScrollScreen>
  );
}
