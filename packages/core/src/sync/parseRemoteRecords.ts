import { type SyncRecord, syncRecordSchema } from "@joinery/shared/records";
import { z } from "zod";

let compiledSchema: typeof syncRecordSchema | undefined;

/** Speeds up later parsing. It is too slow on Hermes to share a task with the parsing of a page. */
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
