import type { ReplacedTextGroup } from "@joinery/core/sync/replacedTexts/ReplacedTextService";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useIsUnlocked } from "@/features/lock/hooks/useIsUnlocked";
import { useServices } from "@/lib/services";

export function useReplacedTextGroups(): UseQueryResult<ReplacedTextGroup[]> {
  const { replacedTexts } = useServices();
  const revision = useStore(replacedTexts.store, (state) => state.revision);
  const isUnlocked = useIsUnlocked();
  return useQuery({
    queryKey: ["replacedTexts", isUnlocked, revision],
    queryFn: () => replacedTexts.listGroups(),
    // Groups that were read while unlocked must not outlast the lock.
    placeholderData: (groups, query) => (query?.queryKey[1] === isUnlocked ? groups : undefined),
    gcTime: 0,
  });
}
