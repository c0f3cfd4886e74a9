import { formatNumber } from "@joinery/core/common/formatCount";
import { router } from "expo-router";
import { BookOpenTextIcon } from "phosphor-react-native/src/icons/BookOpenText";
import type { ReactNode } from "react";
import { CardRow } from "@/components/CardRow";
import { closeSheet } from "@/components/sheet/sheetStore";
import { useDictionaryEntries } from "../hooks/useDictionaryEntries";

/** Opens the dictionary screen. */
export function DictionaryRow(): ReactNode {
  const entryCount = useDictionaryEntries()?.length;
  return (
    <CardRow
      icon={BookOpenTextIcon}
      title="Pronunciation dictionary"
      value={entryCount ? formatNumber(entryCount) : undefined}
      onPress={() => {
        closeSheet();
        router.navigate("/settings/dictionary");
      }}
    />
  );
}
