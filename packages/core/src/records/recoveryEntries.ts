import { getFieldTimestamp } from "@joinery/shared/mergeRule";
import { ENTITIES, getFieldValue, getProjectId, type SyncRecord } from "@joinery/shared/records";
import { getTableColumns } from "drizzle-orm";
import { splitIntoBatches } from "../common/collections";
import type { Connection, Transaction } from "../database/Database";
import { recoveryEntriesTable } from "../database/schema";
import type { RecordWrite } from "./applyWrite";

export type RecoveryEntry = typeof recoveryEntriesTable.$inferSelect;
export type NewEntry = Omit<RecoveryEntry, "id">;
type EntryContent = Pick<NewEntry, "entityType" | "recordId" | "projectId" | "text" | "fields">;

const ROWS_PER_STATEMENT = 100;
const COLUMNS = Object.entries(getTableColumns(recoveryEntriesTable)).filter(
  ([key]) => key !== "id",
);
const COLUMN_KEYS = COLUMNS.map(([key]) => key as keyof NewEntry);
const COLUMN_NAMES = COLUMNS.map(([, { name }]) => name).join();

/** Returns what a tombstone of `record` lacks: its user text, with the timestamps of that text. */
export function extractEntryContent(record: SyncRecord): EntryContent {
  const { entityType, id } = record;
  const { userTextFields, timestampedFields } = ENTITIES[entityType];
  const fields: Record<string, unknown> = {};
  let text = "";
  for (const field of timestampedFields) {
    if (!userTextFields.includes(field.name)) continue;
    fields[field.timestampName] = getFieldTimestamp(record, field) || undefined;
    if (field.name === userTextFields[0]) text = getFieldValue(record, field.name) as string;
    else fields[field.name] = getFieldValue(record, field.name);
  }
  const projectId = getProjectId(record);
  return { entityType, recordId: id, projectId, text, fields: JSON.stringify(fields) };
}

/** The inverse of `extractEntryContent`. */
export function parseEntryFields(entry: EntryContent): Record<string, unknown> {
  const fields = JSON.parse(entry.fields);
  const [textField] = ENTITIES[entry.entityType].userTextFields;
  if (textField) fields[textField] = entry.text;
  return fields;
}

export function createRestoreWrite(entry: EntryContent, otherFields?: object): RecordWrite {
  const fields = Object.assign(parseEntryFields(entry), otherFields);
  return { entityType: entry.entityType, id: entry.recordId, operation: "restore", fields };
}

/** Returns the entries of `recordIds`, oldest first. */
export async function findRecordEntries(
  connection: Connection,
  recordIds: readonly string[],
): Promise<RecoveryEntry[]> {
  const rows = await connection.executeStatement(
    `SELECT ${COLUMN_NAMES}, id FROM recovery_entries
     WHERE record_id IN (SELECT value FROM json_each(?)) ORDER BY id`,
    [JSON.stringify(recordIds)],
  );
  return rows.map((row) => {
    const entry: Record<string, unknown> = { id: row.at(-1) };
    for (const [index, key] of COLUMN_KEYS.entries()) entry[key] = row[index];
    return entry as RecoveryEntry;
  });
}

export async function insertEntries(
  transaction: Transaction,
  entries: readonly NewEntry[],
): Promise<void> {
  const rowMarkers = `(${COLUMN_KEYS.map(() => "?").join()})`;
  for (const batch of splitIntoBatches(entries, ROWS_PER_STATEMENT)) {
    await transaction.executeStatement(
      `INSERT OR FAIL INTO recovery_entries (${COLUMN_NAMES}) VALUES ${batch.map(() => rowMarkers).join()}`,
      batch.flatMap((entry) => COLUMN_KEYS.map((key) => entry[key])),
    );
  }
}

/** Moves the field timestamps in the entries of `recordIds` back to `timestamp`, if they are later. */
export async function correctEntryTimestamps(
  transaction: Transaction,
  recordIds: readonly string[],
  timestamp: string,
): Promise<void> {
  await transaction.executeStatement(
    `UPDATE recovery_entries SET fields = json_patch(fields, (
       SELECT json_group_object(key, ?) FROM json_each(fields) WHERE key LIKE '%UpdatedAt' AND value > ?
     )) WHERE record_id IN (SELECT value FROM json_each(?))`,
    [timestamp, timestamp, JSON.stringify(recordIds)],
  );
}

export async function deleteEntriesByIds(
  transaction: Transaction,
  ids: readonly number[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction.executeStatement(
    "DELETE FROM recovery_entries WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(ids)],
  );
}
