import { z } from "zod";

/** Values that are safe to lose. They stay out of SQLite, so that an empty sync commits nothing. */
export const syncMetadataSchema = z.object({
  lastSyncAt: z.string().nullable().catch(null),
  clockOffsetMs: z.int().catch(0),
  /** Files that the next launch deletes if they are still unreferenced. */
  markedObjectKeys: z.array(z.string()).catch([]),
});

export type SyncMetadata = z.output<typeof syncMetadataSchema>;
