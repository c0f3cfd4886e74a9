import type { DictionaryEntry } from "@joinery/core/dictionary/dictionaryEntry";
import { useEffect } from "react";
import { useStore } from "zustand";
import { reportActionError } from "@/lib/runAction";
import { useServices } from "@/lib/services";

/** Returns the entries sorted by term, or undefined while they load. */
export function useDictionaryEntries(): readonly DictionaryEntry[] | undefined {
  const { dictionary } = useServices();
  useEffect(() => {
    dictionary.loadEntries().catch(reportActionError);
  }, [dictionary]);
  return useStore(dictionary.store, (state) => state.entries);
}
