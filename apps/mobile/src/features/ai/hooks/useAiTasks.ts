import type { AiTask, TaskProvider } from "@joinery/core/ai/AiAssignments";
import { ProviderError } from "@joinery/core/providers/ProviderError";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { reportActionError, showUndoToast } from "@/lib/runAction";
import { useServices } from "@/lib/services";

export function useAssignment(task: AiTask): { provider: TaskProvider; model: string | undefined } {
  const { aiAssignments } = useServices();
  return useStore(
    aiAssignments.store,
    useShallow(() => aiAssignments.getAssignment(task)),
  );
}

interface GenerationCall {
  task: AiTask;
  provider: TaskProvider;
  controller: AbortController;
}

interface Generation {
  /** The running call. A later change of the service or photo does not affect it. */
  pendingCall: GenerationCall | undefined;
  error: ProviderError | null;
  startGeneration(): void;
  cancelGeneration(): void;
}

/** Generates the result of the project's draft. Unmounting cancels the call. */
export function useGeneration(projectId: string, task: AiTask): Generation {
  const { compose } = useServices();
  const { provider, model } = useAssignment(task);
  const { mutate, reset, variables, isPending, error } = useMutation({
    mutationFn: ({ controller }: GenerationCall) =>
      compose.generateResult(projectId, controller.signal),
    onSuccess: (undo) => undo && showUndoToast("Result replaced", undo),
    onError(error): void {
      if (!(error instanceof ProviderError)) reportActionError(error);
    },
  });
  useEffect(() => () => variables?.controller.abort(), [variables]);
  const clearError = useEffectEvent(() => {
    if (error) reset();
  });
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new service or model outdates the error.
  useEffect(() => clearError(), [provider, model]);
  return {
    pendingCall: isPending ? variables : undefined,
    error: error instanceof ProviderError && error.code !== "canceled" ? error : null,
    startGeneration: () => mutate({ task, provider, controller: new AbortController() }),
    cancelGeneration: () => variables?.controller.abort(),
  };
}
