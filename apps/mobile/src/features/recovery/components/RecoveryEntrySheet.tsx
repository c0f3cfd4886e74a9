import { getUserMessage } from "@joinery/core/common/UserError";
import type { EntrySummary } from "@joinery/core/recovery/recoveryQueries";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { Image, View } from "react-native";
import { Button } from "@/components/Button";
import { CardSection } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Spinner } from "@/components/Spinner";
import { Sheet } from "@/components/sheet/Sheet";
import { Text } from "@/components/Text";
import { copyUncountedText } from "@/features/output/copyText";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { getEntryCaption, KIND_LABELS } from "../describeEntry";
import { confirmDeletion } from "../entryActions";

const INITIAL_RECORD_COUNT = 50;
const TITLES = { deletion: "Deleted", edit: "Earlier version", conflict: "Replaced" };

interface RecoveryEntrySheetProps {
  entry: EntrySummary;
  onRestore(): void;
}

/** Shows one row of a recovery list in full. */
export function RecoveryEntrySheet({ entry, onRestore }: RecoveryEntrySheetProps): ReactNode {
  const { output, recovery } = useServices();
  const [limit, setLimit] = useState(INITIAL_RECORD_COUNT);
  const {
    data: contents,
    error,
    refetch,
  } = useLiveQuery({
    queryKey: ["recoveryEntry", entry.id, limit],
    queryFn: () => recovery.readEntry(entry.id, limit + 1),
    tableNames: ["recovery_entries", "projects", "items"],
    keepsPreviousData: true,
  });

  async function copyText(): Promise<void> {
    await copyUncountedText(output, await recovery.readEntryText(entry.id));
  }

  return (
    <Sheet
      title={entry.entityType === "project" ? entry.excerpt : TITLES[entry.cause]}
      actions={
        <>
          {contents?.some(({ text }) => text !== "") && (
            <IconButton icon={CopyIcon} label="Copy text" onPress={() => runAction(copyText)} />
          )}
          <IconButton
            icon={TrashIcon}
            label="Delete for good"
            tone="danger"
            onPress={() => confirmDeletion(recovery, "Delete this for good?", [entry])}
          />
        </>
      }
    >
      <View className="flex-row items-center gap-3">
        <Text variant="caption" tone="secondary" className="flex-1 text-left">
          {getEntryCaption(entry)}
        </Text>
        <Button label="Restore" onPress={onRestore} />
      </View>
      {error && (
        <Notice
          isError
          message={getUserMessage(error)}
          action={{ label: "Try again", onPress: refetch }}
        />
      )}
      {!contents && !error && <Spinner />}
      {contents && contents.length > 0 && (
        <CardSection>
          {contents.slice(0, limit).map(({ id, entityType, text, objectKey, imageUri }) => (
            <View key={id} className="border-border border-t px-3.5 py-2.5">
              {imageUri ? (
                <Image
                  alt="Deleted image"
                  source={{ uri: imageUri }}
                  resizeMode="contain"
                  className="h-48 w-full"
                />
              ) : (
                <Text selectable>{objectKey ? "This image never reached this device." : text}</Text>
              )}
              {entityType === "savedSelection" && (
                <Text variant="caption" tone="secondary">
                  {KIND_LABELS.savedSelection}
                </Text>
              )}
            </View>
          ))}
        </CardSection>
      )}
      {contents && contents.length > limit && (
        <Button variant="text" label="Show more" onPress={() => setLimit(limit * 2)} />
      )}
    </Sheet>
  );
}
