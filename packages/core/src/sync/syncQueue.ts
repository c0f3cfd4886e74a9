import type { EntityType, SyncRecord } from "@joinery/shared/records";
import { count, getTableName, inArray, isNotNull, type SQL, sql } from "drizzle-orm";
import type { Connection, Transaction } from "../database/Database";
import { syncQueueTable } from "../database/schema";
import { selectJsonValues } from "../database/selectJsonValues";
import { ENTITY_REGISTRY, ENTITY_TYPES, groupByEntityType } from "../records/entityRegistry";

export type RejectionReason = NonNullable<typeof syncQueueTable.$inferSelect.rejectionReason>;
export type RecordKey = Pick<SyncRecord, "entityType" | "id">;

export interface QueueEntry extends RecordKey {
  sequence: number;
}

function matchSequences(sequences: readonly number[]): SQL {
  return inArray(syncQueueTable.sequence, selectJsonValues(sequences));
}

/** Runs `statement` once per entity type, with the type and a JSON array of ids as parameters. */
async function executeForKeys(
  transaction: Transaction,
  statement: string,
  keys: readonly RecordKey[],
): Promise<void> {
  for (const [entityType, group] of groupByEntityType(keys)) {
    const ids = JSON.stringify(group.map(({ id }) => id));
    await transaction.executeStatement(statement, [entityType, ids]);
  }
}

/** Replaces any existing entry, which assigns a new `sequence` and clears its rejection. */
export function enqueueRecords(
  transaction: Transaction,
  keys: readonly RecordKey[],
): Promise<void> {
  return executeForKeys(
    transaction,
    "INSERT OR REPLACE INTO sync_queue (entity_type, record_id) SELECT ?, value FROM json_each(?)",
    keys,
  );
}

export async function enqueueAllRecords(transaction: Transaction): Promise<void> {
  for (const entityType of ENTITY_TYPES) {
    await transaction.executeStatement(
      `INSERT OR REPLACE INTO sync_queue (entity_type, record_id)
       SELECT ?, id FROM ${getTableName(ENTITY_REGISTRY[entityType].table)}`,
      [entityType],
    );
  }
}

export function dequeueRecords(
  transaction: Transaction,
  keys: readonly RecordKey[],
): Promise<void> {
  return executeForKeys(
    transaction,
    "DELETE FROM sync_queue WHERE entity_type = ? AND record_id IN (SELECT value FROM json_each(?))",
    keys,
  );
}

/** A record that was written after its entry was read has another sequence, so it stays queued. */
export async function dequeueSequences(
  { orm }: Transaction,
  sequences: readonly number[],
): Promise<void> {
  await orm.delete(syncQueueTable).where(matchSequences(sequences));
}

/** Returns those of `sequences` whose records are unchanged since the entries were read. */
export async function findQueuedSequences(
  { orm }: Connection,
  sequences: readonly number[],
): Promise<Set<number>> {
  const rows = await orm
    .select({ sequence: syncQueueTable.sequence })
    .from(syncQueueTable)
    .where(matchSequences(sequences));
  return new Set(rows.map(({ sequence }) => sequence));
}

/** Returns the oldest entries after `afterSequence` that the server has not rejected. */
export async function readSendableEntries(
  { orm }: Connection,
  afterSequence: number,
  limit: number,
): Promise<QueueEntry[]> {
  const rows = await orm.values<[number, EntityType, string]>(
    sql`SELECT sequence, entity_type, record_id FROM sync_queue
        WHERE sequence > ${afterSequence} AND rejection_reason IS NULL
        ORDER BY sequence LIMIT ${limit}`,
  );
  return rows.map(([sequence, entityType, id]) => ({ sequence, entityType, id }));
}

export async function markEntriesRejected(
  { orm }: Transaction,
  sequences: readonly number[],
  rejectionReason: RejectionReason,
): Promise<void> {
  await orm.update(syncQueueTable).set({ rejectionReason }).where(matchSequences(sequences));
}

export async function clearRejections({ orm }: Connection): Promise<void> {
  await orm
    .update(syncQueueTable)
    .set({ rejectionReason: null })
    .where(isNotNull(syncQueueTable.rejectionReason));
}

export function readRejectedEntries(
  { orm }: Connection,
  limit: number,
): Promise<(RecordKey & { reason: RejectionReason })[]> {
  const { entityType, recordId, rejectionReason } = syncQueueTable;
  return orm
    .select({ entityType, id: recordId, reason: sql<RejectionReason>`${rejectionReason}` })
    .from(syncQueueTable)
    .where(isNotNull(rejectionReason))
    .limit(limit);
}

export async function countQueuedRecords({ orm }: Connection): Promise<number> {
  const [row] = await orm.select({ recordCount: count() }).from(syncQueueTable);
  return row?.recordCount ?? 0;
}
