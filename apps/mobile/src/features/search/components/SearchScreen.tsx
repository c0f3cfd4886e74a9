import { MAX_QUERY_LENGTH } from "@joinery/core/search/SearchService";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { type TextInput, View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "@/components/IconButton";
import { COLUMN_CLASSES, Screen } from "@/components/Screen";
import { TextField, VERBATIM_INPUT_PROPS } from "@/components/TextField";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { SearchResultList } from "./SearchResultList";

/** A query typed while unlocked may quote hidden text, so the next lock clears it. */
function useQueryText(): [string, (text: string) => void] {
  const { lockStore } = useServices();
  const isUnlocked = useStore(lockStore, (state) => state.isUnlocked);
  const [query, setQuery] = useState({ text: "", isPrivate: false });
  if (query.isPrivate && !isUnlocked) setQuery({ text: "", isPrivate: false });
  return [query.text, (text) => setQuery({ text, isPrivate: isUnlocked })];
}

export function SearchScreen(): ReactNode {
  const { search } = useServices();
  const [query, setQuery] = useQueryText();
  const inputRef = useRef<TextInput>(null);

  useEffect(() => void runAction(() => search.preloadItems()), [search]);

  function clearQuery(): void {
    setQuery("");
    inputRef.current?.focus();
  }

  return (
    <Screen title="Search">
      <View className={`${COLUMN_CLASSES} pb-1`}>
        <TextField
          {...VERBATIM_INPUT_PROPS}
          ref={inputRef}
          label="Search all projects"
          placeholder="Search all projects"
          isLabelHidden
          icon={MagnifyingGlassIcon}
          autoFocus
          maxLength={MAX_QUERY_LENGTH}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
          trailing={
            query !== "" && (
              <IconButton icon={XIcon} label="Clear search" tone="secondary" onPress={clearQuery} />
            )
          }
        />
      </View>
      <SearchResultList query={query.trim()} />
    </Screen>
  );
}
