import { containsSearchTerms, parseSearchTerms } from "@joinery/core/common/searchTerms";
import { BookOpenTextIcon } from "phosphor-react-native/src/icons/BookOpenText";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useState } from "react";
import { FlatList, View } from "react-native";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { CardSegment } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { COLUMN_CLASSES, Screen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { openSheet } from "@/components/sheet/sheetStore";
import { TextField, VERBATIM_INPUT_PROPS } from "@/components/TextField";
import { useDictionaryEntries } from "../hooks/useDictionaryEntries";
import { EntryRow } from "./EntryRow";
import { EntrySheet } from "./EntrySheet";

const MIN_ENTRY_COUNT_FOR_SEARCH = 10;

const NO_ENTRIES_STATE = {
  icon: BookOpenTextIcon,
  title: "Teach the voice your words",
  description:
    "Add a term and how to say it, such as “SQL” read as “sequel”. Your text stays as written.",
};
const NO_MATCHES_STATE = {
  icon: MagnifyingGlassIcon,
  title: "No matching terms",
  description: "Check the spelling, or add the term.",
};

export function DictionaryScreen(): ReactNode {
  const entries = useDictionaryEntries();
  const [query, setQuery] = useState("");
  const searchTerms = parseSearchTerms(query);
  const listedEntries =
    entries?.filter(({ term, reading }) =>
      containsSearchTerms(`${term} ${reading}`, searchTerms),
    ) ?? [];
  const emptyState = searchTerms.length > 0 ? NO_MATCHES_STATE : NO_ENTRIES_STATE;

  return (
    <Screen title="Pronunciation dictionary" parentHref="/settings">
      {(query !== "" || (entries?.length ?? 0) >= MIN_ENTRY_COUNT_FOR_SEARCH) && (
        <View className={`${COLUMN_CLASSES} pb-2`}>
          <TextField
            {...VERBATIM_INPUT_PROPS}
            label="Search terms"
            isLabelHidden
            icon={MagnifyingGlassIcon}
            placeholder="Search terms"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <FlatList
        data={listedEntries}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName={`${COLUMN_CLASSES} grow pt-1 pb-4`}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === listedEntries.length - 1}>
            <EntryRow entry={item} />
          </CardSegment>
        )}
        ListEmptyComponent={entries ? <EmptyState {...emptyState} /> : <Spinner />}
      />
      <BottomBar label="Dictionary actions">
        <Button icon={PlusIcon} label="Add term" onPress={() => openSheet(<EntrySheet />)} />
      </BottomBar>
    </Screen>
  );
}
