import { truncateText } from "@joinery/core/common/strings";
import { getUserMessage } from "@joinery/core/common/UserError";
import type { EntrySummary, RecoveryList } from "@joinery/core/recovery/recoveryQueries";
import { type Href, useIsFocused } from "expo-router";
import { type ComponentProps, type ReactNode, useEffect, useMemo, useState } from "react";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/Button";
import { CardSegment } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { Pill } from "@/components/Pill";
import { Pressable } from "@/components/Pressable";
import { COLUMN_CLASSES, Screen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { formatDay, getEntryCaption, getEntryTitle } from "../describeEntry";
import { confirmDeletion, restoreEntry } from "../entryActions";
import { RecoveryEntrySheet } from "./RecoveryEntrySheet";

interface RecoveryListScreenProps {
  list: RecoveryList;
  title: string;
  parentHref: Href;
  explanation: string;
  emptyState: ComponentProps<typeof EmptyState>;
}

function RecoveryRow({ entry }: { entry: EntrySummary }): ReactNode {
  const { recovery } = useServices();
  const [isRestoring, setIsRestoring] = useState(false);
  const title = getEntryTitle(entry);

  async function restoreRow(): Promise<void> {
    setIsRestoring(true);
    await runAction(() => restoreEntry(recovery, entry));
    setIsRestoring(false);
  }

  return (
    <View className="flex-row items-center gap-3 pr-3">
      <Pressable
        role="button"
        accessibilityHint="Shows it in full"
        onPress={() => openSheet(<RecoveryEntrySheet entry={entry} onRestore={restoreRow} />)}
        className="flex-1 py-2.5 pl-3.5 active:opacity-60"
      >
        <Text numberOfLines={3}>{title}</Text>
        <Text variant="caption" tone="secondary" numberOfLines={2} className="text-left">
          {getEntryCaption(entry)}
        </Text>
      </Pressable>
      {isRestoring ? (
        <Spinner />
      ) : (
        <Pill
          label="Restore"
          accessibleName={`Restore ${truncateText(title, 60)}`}
          onPress={restoreRow}
        />
      )}
    </View>
  );
}

export function RecoveryListScreen({
  list,
  title,
  parentHref,
  explanation,
  emptyState,
}: RecoveryListScreenProps): ReactNode {
  const { recovery } = useServices();
  const {
    data: entries,
    error,
    refetch,
  } = useLiveQuery({
    queryKey: ["recoveryList", list],
    queryFn: () => recovery.listEntries(list),
    tableNames: ["recovery_entries", "projects", "items"],
  });
  const insets = useSafeAreaInsets();
  const nowMs = useCurrentMinute();
  const rows = useMemo(() => {
    const days = entries?.map(({ createdAt }) => formatDay(createdAt, nowMs)) ?? [];
    return entries?.map((entry, index) => {
      const day = days[index];
      return { entry, day, isFirst: day !== days[index - 1], isLast: day !== days[index + 1] };
    });
  }, [entries, nowMs]);
  const showsConflicts = useIsFocused() && list.cause === "conflict";
  useEffect(() => {
    if (showsConflicts && entries) void runAction(() => recovery.markConflictsViewed());
  }, [showsConflicts, entries, recovery]);

  function renderEmptyList(): ReactNode {
    if (!error) return entries ? <EmptyState {...emptyState} /> : <Spinner />;
    return (
      <Notice
        isError
        message={getUserMessage(error)}
        action={{ label: "Try again", onPress: refetch }}
      />
    );
  }

  const hasEntries = entries !== undefined && entries.length > 0;
  return (
    <Screen
      title={title}
      parentHref={parentHref}
      actions={
        hasEntries && (
          <Button
            variant="text"
            label="Empty"
            onPress={() => confirmDeletion(recovery, `Empty ${title}?`, entries)}
          />
        )
      }
    >
      <FlatList
        data={rows}
        keyExtractor={({ entry }) => String(entry.id)}
        contentContainerClassName={`${COLUMN_CLASSES} grow`}
        renderItem={({ item: { entry, day, isFirst, isLast } }) => (
          <>
            {isFirst && (
              <Text
                role="heading"
                variant="captionMedium"
                tone="secondary"
                className="mt-4 mb-2 px-0.5 uppercase"
              >
                {day}
              </Text>
            )}
            <CardSegment isFirst={isFirst} isLast={isLast}>
              <RecoveryRow entry={entry} />
            </CardSegment>
          </>
        )}
        ListHeaderComponent={
          hasEntries ? (
            <Text variant="caption" tone="secondary" className="px-0.5">
              {explanation}
            </Text>
          ) : null
        }
        ListFooterComponent={<View style={{ height: insets.bottom + 24 }} />}
        ListEmptyComponent={renderEmptyList}
      />
    </Screen>
  );
}
