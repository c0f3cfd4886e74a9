import type { CommitEvent, TableName } from "@joinery/core/database/Database";
import {
  type Query,
  type QueryFunction,
  type UseQueryResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useServices } from "@/lib/services";

type QuerySource = {
  /** The tables that the query reads. */
  tableNames?: readonly TableName[];
  /** The only project whose content the query holds. */
  projectId?: string;
};

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: QuerySource;
  }
}

interface LiveQueryOptions<Data> extends QuerySource {
  queryKey: readonly unknown[];
  queryFn: QueryFunction<Data>;
  tableNames: readonly TableName[];
  enabled?: boolean;
  /** Shows the result of the previous `queryKey` until the new one has loaded. */
  keepsPreviousData?: boolean;
}

/**
 * The one way for a view to follow SQLite, besides the item and project caches. It reads again after
 * a commit to one of `tableNames` and after an unlock, and drops its result when the app locks.
 */
export function useLiveQuery<Data>({
  queryKey,
  tableNames,
  projectId,
  keepsPreviousData,
  ...options
}: LiveQueryOptions<Data>): UseQueryResult<Data> {
  const { projectCatalog } = useServices();
  const concealmentCount = useStore(projectCatalog.store, (state) => state.concealmentCount);
  return useQuery({
    ...options,
    queryKey: [concealmentCount, ...queryKey],
    meta: { tableNames, projectId },
    staleTime: Number.POSITIVE_INFINITY,
    placeholderData: (data, query) =>
      keepsPreviousData && query?.queryKey[0] === concealmentCount ? data : undefined,
  });
}

function isOutdatedBy({ meta }: Query, { tableNames, projectIds }: CommitEvent): boolean {
  if (meta?.projectId && projectIds.size > 0 && !projectIds.has(meta.projectId)) return false;
  return meta?.tableNames?.some((name) => tableNames.has(name)) ?? false;
}

/**
 * Mount once. Keeps live queries current, and removes cached results of projects that become locked.
 * `onConceal` then removes any other content that may come from them.
 */
export function useQueryInvalidation(onConceal: () => void): void {
  const { commits, lockStore, projectCatalog } = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    async function invalidateQueries(predicate: (query: Query) => boolean): Promise<void> {
      // An invalidation alone would join a first read that began before the change.
      await queryClient.cancelQueries({ predicate });
      await queryClient.invalidateQueries({ predicate });
    }
    const subscriptions = [
      commits.subscribe((event) => invalidateQueries((query) => isOutdatedBy(query, event))),
      lockStore.subscribe(({ isUnlocked }) => {
        if (isUnlocked) void invalidateQueries(({ meta }) => meta?.tableNames !== undefined);
      }),
      projectCatalog.store.subscribe(({ concealmentCount, entriesById }, previous) => {
        if (concealmentCount === previous.concealmentCount) return;
        queryClient.removeQueries({
          predicate: ({ meta }) =>
            meta?.projectId !== undefined && !entriesById.has(meta.projectId),
        });
        onConceal();
      }),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [commits, lockStore, projectCatalog, queryClient, onConceal]);
}
