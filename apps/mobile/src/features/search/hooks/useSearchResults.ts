import type { SearchResults } from "@joinery/core/search/SearchService";
import { keepPreviousData, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useStore } from "zustand";
import { useServices } from "@/lib/services";

/** Searches again when a project or item changes. Under another screen it waits until it is shown. */
export function useSearchResults(query: string, itemLimit: number): UseQueryResult<SearchResults> {
  const { search, projectCatalog } = useServices();
  const isFocused = useIsFocused();
  const catalogVersion = useStore(projectCatalog.store, ({ entries }) =>
    isFocused
      ? entries.map(({ project, itemRevision }) => project.updatedAt + itemRevision).join()
      : null,
  );
  return useQuery({
    queryKey: ["search", query, itemLimit, catalogVersion],
    queryFn: ({ signal }) => search.findMatches(query, { itemLimit, signal }),
    enabled: isFocused,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
