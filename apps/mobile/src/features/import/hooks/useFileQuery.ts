import type { TaskOptions } from "@joinery/core/common/SlicedTask";
import type { PickedDocument } from "@joinery/platform/documentPicker";
import { useQuery } from "@tanstack/react-query";
import { useId, useState } from "react";
import type { RunningTask } from "@/hooks/useTask";
import { goBack } from "@/lib/navigation";

export interface PickedFile extends PickedDocument {
  /** A file that is corrected and picked again keeps its URI, so the URI is no cache key. */
  pickCount: number;
}

interface FileQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  /** Canceling leaves the screen, which aborts the query. */
  readingTask: RunningTask;
}

/** Runs `readFile` once for each pick of `file` and each value of `parameters`. */
export function useFileQuery<Data>(
  file: PickedFile,
  parameters: readonly unknown[],
  readFile: (options: TaskOptions) => Promise<Data>,
): FileQuery<Data> {
  const instanceId = useId();
  const [fraction, setFraction] = useState(0);
  const { data, error } = useQuery({
    queryKey: ["pickedFile", instanceId, file.pickCount, ...parameters],
    queryFn({ signal }): Promise<Data> {
      setFraction(0);
      return readFile({ signal, onProgress: setFraction });
    },
    staleTime: Number.POSITIVE_INFINITY,
    structuralSharing: false,
  });
  return { data, error, readingTask: { fraction, onCancel: () => goBack() } };
}
