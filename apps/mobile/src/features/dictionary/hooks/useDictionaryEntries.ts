import type { DictionaryEntry } from "@joinery/core/dictionary/dictionaryEntry";
import { useEffect } from "react";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { reportActionError } from "@/lib/runAction";
import { useServices } from "@/lib/services";

/** Returns the entries sorted by term, or undefined while they load. */
export function useDictionaryEntries(): readonly DictionaryEntry[] | undefined {
  const { dictionary } = useServices();
  const { data, error } = useLiveQuery({
    queryKey: ["dictionaryEntries"],
    queryFn: () => dictionary.loadEntries(),
    tableNames: ["dict_entries"],
  });
  useEffect(() => {
    if (error) reportActionError(error);
  }, [error]);
  return data;
}
