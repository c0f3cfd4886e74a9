import { createNextVersion, getFieldTimestamp } from "@joinery/shared/mergeRule";
import { ENTITIES, type SyncRecord } from "@joinery/shared/records";
import type { RejectedChange, SyncResponse } from "@joinery/shared/syncPayloads";
import { groupByKey } from "../common/collections";
import type { Transaction } from "../database/Database";
import type { RecordRepository } from "../records/RecordRepository";
import { correctEntryTimestamps } from "../records/recoveryEntries";
import {
  dequeueSequences,
  enqueueRecords,
  findQueuedSequences,
  markEntriesRejected,
} from "../records/syncQueue";
import type { PushEntry } from "./readPushBatch";

export interface ResponseContext {
  transaction: Transaction;
  records: RecordRepository;
  /** The corrected time. */
  timestamp: string;
  /** The records whose timestamps this run has already corrected. */
  correctedRecordIds: Set<string>;
}

type PushOutcome = RejectedChange["reason"] | "accepted";

function groupByOutcome(
  batch: readonly PushEntry[],
  rejectedChanges: readonly RejectedChange[],
): Map<PushOutcome, readonly PushEntry[]> {
  if (rejectedChanges.length === 0) return new Map([["accepted", batch]]);
  const reasons = new Map(
    rejectedChanges.map(({ entityType, id, reason }) => [`${entityType}/${id}`, reason]),
  );
  return groupByKey(
    batch,
    ({ record }) => reasons.get(`${record.entityType}/${record.id}`) ?? "accepted",
  );
}

function correctTimestamps(record: SyncRecord, timestamp: string): SyncRecord {
  const version = createNextVersion(record, timestamp);
  for (const field of ENTITIES[record.entityType].timestampedFields)
    if (getFieldTimestamp(record, field) > timestamp) version[field.timestampName] = timestamp;
  return version;
}

/**
 * Skips a record that was written after it was sent, since the sent copy is stale. A second
 * rejection waits for the next run: against a stored version that is itself in the future, the
 * correction and the repair write would undo each other without end.
 */
async function correctFutureRecords(
  { transaction, records, timestamp, correctedRecordIds }: ResponseContext,
  entries: readonly PushEntry[],
): Promise<void> {
  const sequences = entries.map(({ sequence }) => sequence);
  const unchangedSequences = await findQueuedSequences(transaction, sequences);
  const correctedRecords = entries
    .filter(({ sequence }) => unchangedSequences.has(sequence))
    .filter(({ record }) => !correctedRecordIds.has(record.id))
    .map(({ record }) => correctTimestamps(record, timestamp));
  const recordIds = correctedRecords.map(({ id }) => id);
  for (const id of recordIds) correctedRecordIds.add(id);
  await correctEntryTimestamps(transaction, recordIds, timestamp);
  await records.upsertRecords(transaction, correctedRecords, "remote");
  await enqueueRecords(transaction, correctedRecords);
}

/** Updates the queue with the server's answer to `batch`. */
export async function settlePushBatch(
  context: ResponseContext,
  batch: readonly PushEntry[],
  { rejectedChanges, hasMore }: SyncResponse,
): Promise<void> {
  const { transaction } = context;
  const getRecord = ({ record }: PushEntry): SyncRecord => record;
  for (const [outcome, entries] of groupByOutcome(batch, rejectedChanges)) {
    const sequences = entries.map(({ sequence }) => sequence);
    if (outcome === "future_timestamp") await correctFutureRecords(context, entries);
    else if (outcome !== "accepted") await markEntriesRejected(transaction, sequences, outcome);
    // The cursor does not cover this batch yet, so a server restore could lose it undetected.
    else if (hasMore) await enqueueRecords(transaction, entries.map(getRecord));
    else await dequeueSequences(transaction, sequences);
  }
}
