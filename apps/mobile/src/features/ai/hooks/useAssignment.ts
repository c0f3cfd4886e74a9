import type { AiTask, TaskProvider } from "@joinery/core/ai/AiAssignments";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "@/lib/services";

export function useAssignment(task: AiTask): { provider: TaskProvider; model: string | undefined } {
  const { aiAssignments } = useServices();
  return useStore(
    aiAssignments.store,
    useShallow(() => aiAssignments.getAssignment(task)),
  );
}
