import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { FlatList, View } from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { COLUMN_CLASSES } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useServices } from "@/lib/services";
import { EntryRow } from "./EntryRow";

const PAGE_SIZE = 20;

export function EntryList(): ReactNode {
  const { warehouse } = useServices();
  const [entryLimit, setEntryLimit] = useState(PAGE_SIZE);
  const { data, isError, refetch } = useLiveQuery({
    queryKey: ["warehouseEntries", entryLimit],
    queryFn: () => warehouse.readEntries(entryLimit),
    tableNames: ["warehouse_entries"],
    keepsPreviousData: true,
  });
  const { entries = [], hasMore = true } = data ?? {};
  const listRef = useRef<FlatList>(null);
  const nowMs = useCurrentMinute();
  const newestId = entries[0]?.id;

  useEffect(() => {
    if (newestId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestId]);

  const loadStatus = isError ? (
    <Notice
      isError
      message="Couldn't load the warehouse."
      action={{ label: "Try again", onPress: refetch }}
    />
  ) : (
    <Spinner label="Loading the warehouse" />
  );
  return (
    <FlatList
      ref={listRef}
      data={entries}
      windowSize={5}
      contentContainerClassName={`${COLUMN_CLASSES} grow pt-1 pb-4`}
      onEndReached={() => hasMore && setEntryLimit(entries.length + PAGE_SIZE)}
      onEndReachedThreshold={1.5}
      renderItem={({ item, index }) => (
        <EntryRow
          entry={item}
          nowMs={nowMs}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
        />
      )}
      ListEmptyComponent={
        hasMore ? null : (
          <EmptyState
            icon={ClipboardTextIcon}
            title="Collect text and images"
            description="In any app, select text or a photo, tap Share and choose Joinery in the share sheet. It waits here until you move it to a project."
          />
        )
      }
      ListFooterComponent={hasMore ? <View className="py-4">{loadStatus}</View> : null}
    />
  );
}
