import { groupSearchResults } from "@joinery/core/search/groupSearchResults";
import { FIRST_PAGE_SIZE } from "@joinery/core/search/SearchService";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { FlatList, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Spinner } from "@/components/Spinner";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useServices } from "@/lib/services";
import { SearchEmptyState } from "./SearchEmptyState";
import { SearchResultRow, type SearchResultRowProps } from "./SearchResultRow";

export function SearchResultList({ query }: { query: string }): ReactNode {
  const { search, projectCatalog } = useServices();
  const entriesById = useStore(projectCatalog.store, (state) => state.entriesById);
  const [page, setPage] = useState({ query, itemLimit: FIRST_PAGE_SIZE });
  const itemLimit = page.query === query ? page.itemLimit : FIRST_PAGE_SIZE;
  const {
    data: results,
    error,
    isPlaceholderData,
    refetch,
  } = useLiveQuery({
    queryKey: ["search", query, itemLimit],
    queryFn: ({ signal }) => search.findMatches(query, { itemLimit, signal }),
    tableNames: ["projects", "items"],
    enabled: useIsFocused(),
    keepsPreviousData: true,
  });
  const listRef = useRef<FlatList<SearchResultRowProps>>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);

  const rows = useMemo(() => {
    if (!results) return [];
    return groupSearchResults(results, entriesById).flatMap(({ title, matches }) =>
      matches.map((match, index) => ({
        ...match,
        terms: results.terms,
        heading: index === 0 ? title : undefined,
        isLast: index === matches.length - 1,
      })),
    );
  }, [results, entriesById]);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a change of `query` is the trigger.
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  /** Each search reads all of its results again, so doubling keeps the total work linear. */
  function loadMoreResults(): void {
    if (results?.hasMoreItems && !isPlaceholderData) setPage({ query, itemLimit: itemLimit * 2 });
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={(_row, index) => String(index)}
      renderItem={({ item: row }) => <SearchResultRow {...row} />}
      initialNumToRender={14}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadMoreResults}
      onEndReachedThreshold={1}
      contentContainerStyle={{
        flexGrow: 1,
        paddingBottom: Math.max(insets.bottom, keyboardHeight) + 16,
      }}
      ListEmptyComponent={
        <SearchEmptyState
          hasQuery={query !== ""}
          isLoading={!results || (isPlaceholderData && results.terms.length === 0)}
          error={error}
          onRetry={refetch}
        />
      }
      ListFooterComponent={
        results?.hasMoreItems ? (
          <View className="pt-4">
            <Spinner label="Loading more results" />
          </View>
        ) : null
      }
    />
  );
}
