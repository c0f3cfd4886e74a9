import type { KeyValueStorage } from "@joinery/platform/keyValueStorage";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import type { Logger } from "../common/createLogger";
import { createPersistedStore } from "../settings/createPersistedStore";
import { captureSchema } from "./capture";

const pendingCaptureSchema = captureSchema.extend({
  /** Attempts that began and did not end, because the process did. */
  unfinishedAttemptCount: z.int().optional(),
});

export type PendingCapture = z.output<typeof pendingCaptureSchema>;

const shareJournalSchema = z.object({
  /** Shared content that is not in the warehouse yet, oldest first. */
  pendingCaptures: z.array(pendingCaptureSchema).catch([]),
  /** The hash of the last `IncomingShare.launchKey`. */
  launchKeyHash: z.string().catch(""),
});

export type ShareJournalLoader = () => Promise<StoreApi<z.output<typeof shareJournalSchema>>>;

/** The journal loads on first use. When `storage` is full, it continues in memory. */
export function createShareJournalLoader(
  storage: KeyValueStorage,
  logger: Logger,
): ShareJournalLoader {
  const setItem = (key: string, value: string): Promise<void> =>
    storage.setItem(key, value).catch((error) => logger.warn("Journal write failed", error));
  let journalPromise: ReturnType<ShareJournalLoader> | undefined;
  return () => {
    journalPromise ??= createPersistedStore({ ...storage, setItem }, "shares", shareJournalSchema);
    return journalPromise;
  };
}
