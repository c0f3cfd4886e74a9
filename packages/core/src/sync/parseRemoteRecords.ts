import { type SyncRecord, syncRecordSchema } from "@joinery/shared/records";
import { z } from "zod";

/** Below this count, compiling the schema takes longer than it saves. */
const MIN_COMPILED_CHANGE_COUNT = 100;

let compiledSchema: typeof syncRecordSchema | undefined;

/** Drops unknown fields, and skips records that only a newer version of the app can read. */
export function parseRemoteRecords(changes: readonly unknown[]): SyncRecord[] {
  if (changes.length >= MIN_COMPILED_CHANGE_COUNT) compiledSchema ??= z.compile(syncRecordSchema);
  const schema = compiledSchema ?? syncRecordSchema;
  return changes
    .map((change) => schema.safeParse(change).data)
    .filter((record) => record !== undefined);
}
