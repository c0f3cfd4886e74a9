import { getUserMessage } from "@joinery/core/common/UserError";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { type ReactNode, useMemo } from "react";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { COLUMN_CLASSES, Screen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { Text } from "@/components/Text";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useServices } from "@/lib/services";
import { ReplacedTextRow } from "./ReplacedTextRow";

const EXPLANATION =
  "When a change from another device replaces or deletes an item's text, the earlier text stays here for 30 days.";

export function ReplacedTextsScreen(): ReactNode {
  const { replacedTexts } = useServices();
  const {
    data: groups,
    error,
    refetch,
  } = useLiveQuery({
    queryKey: ["replacedTexts"],
    queryFn: () => replacedTexts.listGroups(),
    tableNames: ["replaced_texts", "projects", "items"],
  });
  const insets = useSafeAreaInsets();
  const nowMs = useCurrentMinute();
  const rows = useMemo(
    () => groups?.flatMap((group) => group.versions.map((version) => ({ group, version }))),
    [groups],
  );

  function renderEmptyList(): ReactNode {
    if (error) {
      const action = { label: "Try again", onPress: refetch };
      return <Notice isError message={getUserMessage(error)} action={action} />;
    }
    if (!rows) return <Spinner />;
    return (
      <EmptyState
        icon={ClockCounterClockwiseIcon}
        title="Nothing has been replaced"
        description={EXPLANATION}
      />
    );
  }

  return (
    <Screen title="Replaced by sync" parentHref="/settings">
      <FlatList
        data={rows}
        keyExtractor={({ version }) => String(version.id)}
        contentContainerClassName={`${COLUMN_CLASSES} grow`}
        ListFooterComponent={<View style={{ height: insets.bottom + 24 }} />}
        renderItem={({ item: row }) => <ReplacedTextRow {...row} nowMs={nowMs} />}
        ListHeaderComponent={rows?.length ? <Text tone="secondary">{EXPLANATION}</Text> : null}
        ListEmptyComponent={renderEmptyList}
      />
    </Screen>
  );
}
