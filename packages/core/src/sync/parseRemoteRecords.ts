import { type SyncRecord, syncRecordSchema } from "@joinery/shared/records";
import { z } from "zod";

/** Below this count, compiling the schema takes longer than it saves. */
const MIN_COMPILED_CHANGE_COUNT = 100;

let compiledSchema: typeof syncRecordSchema | undefined;

export function compileRecordSchema(): void {
  compiledSchema ??= z.compile(syncRecordSchema);
}

interface ParsedChanges {
  records: SyncRecord[];
  /** Changes that only a newer version of the app can read. */
  unreadableChanges: unknown[];
}

/** Drops unknown fields. */
export function parseRemoteRecords(changes: readonly unknown[]): ParsedChanges {
  if (changes.length >= MIN_COMPILED_CHANGE_COUNT) compileRecordSchema();
  const schema = compiledSchema ?? syncRecordSchema;
  const records: SyncRecord[] = [];
  const unreadableChanges: unknown[] = [];
  for (const change of changes) {
    const record = schema.safeParse(change).data;

    if (record) records.push(record);
    else unreadableChanges.push(change);
  }
  return { records, unreadableChanges };
}
