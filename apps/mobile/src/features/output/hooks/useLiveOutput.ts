import type { ProjectItem } from "@joinery/core/items/projectItem";
import type { OutputContext } from "@joinery/core/output/assembleOutput";
import { type OutputSummary, summarizeOutput } from "@joinery/core/output/summarizeOutput";
import type { Project } from "@joinery/shared/records";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useServices } from "@/lib/services";

/** Returns the context that Copy would use now. */
export function useOutputContext(
  project: Project,
  items: readonly ProjectItem[] | undefined,
): OutputContext {
  const { output } = useServices();
  const values = useStore(output.store);
  const minuteMs = useCurrentMinute();
  // biome-ignore lint/correctness/useExhaustiveDependencies: `createContext` reads the clock.
  return useMemo(
    () => output.createContext(project, items ?? [], values),
    [output, project, items, values, minuteMs],
  );
}

/** Returns the start and the counts of the text that Copy would produce now. */
export function useLiveOutput(
  project: Project,
  items: readonly ProjectItem[] | undefined,
  maxExcerptLength: number,
): OutputSummary {
  const context = useOutputContext(project, items);
  return useMemo(() => summarizeOutput(context, maxExcerptLength), [context, maxExcerptLength]);
}
