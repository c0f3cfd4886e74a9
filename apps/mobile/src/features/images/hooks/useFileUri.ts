import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "@/lib/services";

/** Returns undefined during the lookup, and null until sync has downloaded the file. */
export function useFileUri(objectKey: string): string | null | undefined {
  const { fileStorage, mediaDownloads } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      mediaDownloads.subscribe((downloadedKey) => {
        // A refetch would join a first lookup that began before the download ended.
        if (downloadedKey === objectKey)
          void queryClient.resetQueries({ queryKey: ["fileUri", objectKey] });
      }),
    [mediaDownloads, queryClient, objectKey],
  );
  return useQuery({
    queryKey: ["fileUri", objectKey],
    queryFn: () => fileStorage.getFileUri(objectKey),
    gcTime: 0,
  }).data;
}
