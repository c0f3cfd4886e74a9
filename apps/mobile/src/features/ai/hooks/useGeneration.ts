import { ProviderError } from "@joinery/core/providers/ProviderError";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { reportActionError, showUndoToast } from "@/lib/runAction";
import { useServices } from "@/lib/services";

interface Generation {
  isPending: boolean;
  error: ProviderError | null;
  startGeneration(): void;
  cancelGeneration(): void;
}

/** Generates the result of the project's draft. Unmounting cancels the call. */
export function useGeneration(projectId: string): Generation {
  const { compose } = useServices();
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: ({ signal }: AbortController) => compose.generateResult(projectId, signal),
    onSuccess: (undo) => undo && showUndoToast("Result replaced", undo),
    onError(error): void {
      if (!(error instanceof ProviderError)) reportActionError(error);
    },
  });
  useEffect(() => () => variables?.abort(), [variables]);
  return {
    isPending,
    error: error instanceof ProviderError && error.code !== "canceled" ? error : null,
    startGeneration: () => mutate(new AbortController()),
    cancelGeneration: () => variables?.abort(),
  };
}
