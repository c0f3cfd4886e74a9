import { useMutation } from "@tanstack/react-query";
import { TrayIcon } from "phosphor-react-native/src/icons/Tray";
import { type ReactNode, useEffect, useRef } from "react";
import { FlatList, View } from "react-native";
import { useStore } from "zustand";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { COLUMN_CLASSES } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useServices } from "@/lib/services";
import { EntryRow } from "./EntryRow";

export function EntryList(): ReactNode {
  const { warehouse } = useServices();
  const { entries, hasMore } = useStore(warehouse.store);
  const { mutate: loadNextPage, isError } = useMutation({
    mutationFn: () => warehouse.loadNextPage(),
  });
  const listRef = useRef<FlatList>(null);
  const nowMs = useCurrentMinute();
  const isEmpty = entries.length === 0;

  useEffect(() => {
    if (isEmpty) loadNextPage();
  }, [isEmpty, loadNextPage]);
  useEffect(
    () =>
      warehouse.store.subscribe((state, previous) => {
        const hasNewerEntry = (state.entries[0]?.id ?? "") > (previous.entries[0]?.id ?? "");
        if (hasNewerEntry) listRef.current?.scrollToOffset({ offset: 0, animated: false });
      }),
    [warehouse],
  );

  const loadStatus = isError ? (
    <Notice
      isError
      message="Couldn't load the warehouse."
      action={{ label: "Try again", onPress: loadNextPage }}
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
      onEndReached={() => loadNextPage()}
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
            icon={TrayIcon}
            title="Collect text and images"
            description="In any app, select text or a photo, tap Share and choose Joinery in the share sheet. It waits here until you move it to a project."
          />
        )
      }
      ListFooterComponent={hasMore ? <View className="py-4">{loadStatus}</View> : null}
    />
  );
}
