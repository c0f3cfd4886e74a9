import { parseImportFile } from "@joinery/core/import/parseImportFile";
import type { PickedDocument } from "@joinery/platform/documentPicker";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useId } from "react";
import { useServices } from "@/lib/services";

/** Reads `file` and returns the text of each of its items. */
export function useParsedFile(
  file: PickedDocument,
  encoding: string | undefined,
): UseQueryResult<string[]> {
  const { fileImport } = useServices();
  // A file that is corrected and picked again keeps its URI, so the URI alone is no cache key.
  const instanceId = useId();
  return useQuery({
    queryKey: ["parsedFile", instanceId, file.uri, encoding],
    queryFn: async () =>
      parseImportFile({
        fileName: file.fileName,
        bytes: await fileImport.readFile(file),
        encoding,
      }),
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
    structuralSharing: false,
  });
}
