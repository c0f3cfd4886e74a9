import type { SqlValue } from "@joinery/platform/sqlDatabase";
import { ENTITY_TYPES, type SyncRecord } from "@joinery/shared/records";
import { getTableName } from "drizzle-orm";
import type { Connection, Transaction } from "../database/Database";
import type { syncQueueTable } from "../database/schema";
import { ENTITY_REGISTRY, groupByEntityType } from "./entityRegistry";

export type RejectionReason = NonNullable<typeof syncQueueTable.$inferSelect.rejectionReason>;
type RecordKey = Pick<SyncRecord, "entityType" | "id">;

interface QueueEntry extends RecordKey {
  sequence: number;
}

interface RejectedEntry extends RecordKey {
  reason: RejectionReason;
}

/** Its parameter is a JSON array of sequences. */
const SEQUENCE_CONDITION = "sequence IN (SELECT value FROM json_each(?))";

/** Its parameters are an entity type and a JSON array of ids. */
const KEY_CONDITION = "entity_type = ? AND record_id IN (SELECT value FROM json_each(?))";

/** Bounds `replaced_timestamps` to the first timestamp and about the last hundred. */
const MAX_RECENT_TIMESTAMPS_LENGTH = 2400;

/** Runs `statement` once per entity type, with the type and a JSON array of ids as parameters. */
async function executeForKeys(
  connection: Connection,
  statement: string,
  keys: readonly RecordKey[],
): Promise<SqlValue[][]> {
  let rows: SqlValue[][] = [];
  for (const [entityType, group] of groupByEntityType(keys)) {
    const ids = JSON.stringify(group.map(({ id }) => id));
    rows = rows.concat(await connection.executeStatement(statement, [entityType, ids]));
  }
  return rows;
}

/** `keyQuery` selects `entity_type` and `record_id`. */
function createEnqueueStatement(keyQuery: string, hasNewContent = false): string {
  return `INSERT OR REPLACE INTO sync_queue (entity_type, record_id, replaced_timestamps)
    SELECT entity_type, record_id, coalesce(replaced_timestamps, ${hasNewContent ? "''" : "NULL"})
    FROM (${keyQuery}) LEFT JOIN sync_queue USING (entity_type, record_id)`;
}

/** Replaces any existing entry, which assigns a new `sequence` and clears its rejection. */
export async function enqueueRecords(
  transaction: Transaction,
  keys: readonly RecordKey[],
  hasNewContent = false,
): Promise<void> {
  const keyQuery = "SELECT ? AS entity_type, value AS record_id FROM json_each(?)";
  await executeForKeys(transaction, createEnqueueStatement(keyQuery, hasNewContent), keys);
}

/** Keeps the creation order, so that a project's rows are also adjacent on devices that pull them. */
export async function enqueueAllRecords(transaction: Transaction): Promise<void> {
  for (const entityType of ENTITY_TYPES) {
    const tableName = getTableName(ENTITY_REGISTRY[entityType].table);
    const keyQuery = `SELECT ? AS entity_type, id AS record_id, rowid AS row_id FROM ${tableName}`;
    await transaction.executeStatement(`${createEnqueueStatement(keyQuery)} ORDER BY row_id`, [
      entityType,
    ]);
  }
}

export async function appendReplacedTimestamp(
  transaction: Transaction,
  { entityType, id }: RecordKey,
  timestamp: string,
): Promise<void> {
  await transaction.executeStatement(
    `UPDATE sync_queue SET replaced_timestamps = substr(replaced_timestamps, 1, ${timestamp.length})
       || substr(substr(replaced_timestamps, ${timestamp.length + 1}), -${MAX_RECENT_TIMESTAMPS_LENGTH}) || ?
     WHERE entity_type = ? AND record_id = ?`,
    [timestamp, entityType, id],
  );
}

/** Returns the values that are not null, by record id. */
export async function readReplacedTimestamps(
  connection: Connection,
  keys: readonly RecordKey[],
): Promise<Map<string, string>> {
  const statement = `SELECT record_id, replaced_timestamps FROM sync_queue
    WHERE ${KEY_CONDITION} AND replaced_timestamps IS NOT NULL`;
  return new Map((await executeForKeys(connection, statement, keys)) as [string, string][]);
}

export async function dequeueRecords(
  transaction: Transaction,
  keys: readonly RecordKey[],
): Promise<void> {
  await executeForKeys(transaction, `DELETE FROM sync_queue WHERE ${KEY_CONDITION}`, keys);
}

/** A record that was written after its entry was read has another sequence, so it stays queued. */
export async function dequeueSequences(
  transaction: Transaction,
  sequences: readonly number[],
): Promise<void> {
  await transaction.executeStatement(`DELETE FROM sync_queue WHERE ${SEQUENCE_CONDITION}`, [
    JSON.stringify(sequences),
  ]);
}

/** Returns those of `sequences` whose records are unchanged since the entries were read. */
export async function findQueuedSequences(
  connection: Connection,
  sequences: readonly number[],
): Promise<Set<number>> {
  const rows = await connection.executeStatement(
    `SELECT sequence FROM sync_queue WHERE ${SEQUENCE_CONDITION}`,
    [JSON.stringify(sequences)],
  );
  return new Set(rows.flat() as number[]);
}

/** Returns the oldest entries after `afterSequence` that the server has not rejected. */
export async function readSendableEntries(
  connection: Connection,
  afterSequence: number,
  limit: number,
): Promise<QueueEntry[]> {
  const rows = await connection.executeStatement(
    `SELECT sequence, entity_type, record_id FROM sync_queue
     WHERE sequence > ? AND rejection_reason IS NULL ORDER BY sequence LIMIT ?`,
    [afterSequence, limit],
  );
  return rows.map(([sequence, entityType, id]) => ({ sequence, entityType, id }) as QueueEntry);
}

export async function markEntriesRejected(
  transaction: Transaction,
  sequences: readonly number[],
  reason: RejectionReason,
): Promise<void> {
  await transaction.executeStatement(
    `UPDATE sync_queue SET rejection_reason = ? WHERE ${SEQUENCE_CONDITION}`,
    [reason, JSON.stringify(sequences)],
  );
}

export async function clearRejections(connection: Connection): Promise<void> {
  await connection.executeStatement(
    "UPDATE sync_queue SET rejection_reason = NULL WHERE rejection_reason IS NOT NULL",
  );
}

export async function readRejectedEntries(
  connection: Connection,
  limit: number,
): Promise<RejectedEntry[]> {
  const rows = await connection.executeStatement(
    `SELECT entity_type, record_id, rejection_reason FROM sync_queue
     WHERE rejection_reason IS NOT NULL LIMIT ?`,
    [limit],
  );
  return rows.map(([entityType, id, reason]) => ({ entityType, id, reason }) as RejectedEntry);
}

export async function countQueuedRecords(connection: Connection): Promise<number> {
  const [row] = await connection.executeStatement("SELECT count(*) FROM sync_queue");
  return Number(row?.[0]);
}
