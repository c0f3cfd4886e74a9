import { formatCount } from "@joinery/core/common/formatCount";
import { countCharacters, truncateText } from "@joinery/core/common/strings";
import { getUserMessage } from "@joinery/core/common/UserError";
import type { WarehouseEntry } from "@joinery/core/warehouse/warehouseEntry";
import { ArrowBendUpRightIcon } from "phosphor-react-native/src/icons/ArrowBendUpRight";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Spinner } from "@/components/Spinner";
import { Sheet } from "@/components/sheet/Sheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { StoredImage } from "@/features/images/components/StoredImage";
import { copyText } from "@/features/output/copyText";
import { RemainingCopiesLabel } from "@/features/plans/components/PlanLimits";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { MoveEntrySheet } from "./MoveEntrySheet";

const MAX_DISPLAYED_LENGTH = 5_000;

function EntryText({ entryId }: { entryId: string }): ReactNode {
  const { warehouse } = useServices();
  const { data: text, error } = useLiveQuery({
    queryKey: ["warehouseText", entryId],
    queryFn: () => warehouse.readText(entryId),
    tableNames: ["warehouse_entries"],
  });
  if (error) return <Notice isError message={getUserMessage(error)} />;
  if (text === undefined) return <Spinner />;
  return (
    <>
      <Text variant="caption" tone="secondary">
        {formatCount(countCharacters(text), "character")}
        {text.length > MAX_DISPLAYED_LENGTH && " · Only the beginning is shown"}
      </Text>
      <RemainingCopiesLabel />
      <Text>{truncateText(text, MAX_DISPLAYED_LENGTH)}</Text>
    </>
  );
}

export function EntrySheet({ entry }: { entry: WarehouseEntry }): ReactNode {
  const { warehouse, output } = useServices();
  const windowHeight = useWindowDimensions().height;
  const copyEntry = async (): Promise<void> => copyText(output, await warehouse.readText(entry.id));
  return (
    <Sheet
      title={entry.kind === "text" ? "Text" : "Image"}
      actions={
        <>
          {entry.kind === "text" && (
            <IconButton icon={CopyIcon} label="Copy" onPress={() => runAction(copyEntry)} />
          )}
          <IconButton
            icon={ArrowBendUpRightIcon}
            label="Move to project"
            onPress={() => openSheet(<MoveEntrySheet entry={entry} />)}
          />
        </>
      }
    >
      {entry.kind === "text" ? (
        <EntryText entryId={entry.id} />
      ) : (
        <View style={{ height: windowHeight * 0.55 }}>
          <StoredImage objectKey={entry.file.objectKey} label="Saved image" contentFit="contain" />
        </View>
      )}
    </Sheet>
  );
}
