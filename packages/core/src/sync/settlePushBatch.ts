import type { SyncRecord } from "@joinery/shared/records";
import type { SyncResponse } from "@joinery/shared/syncPayloads";
import type { Transaction } from "../database/Database";
import type { RecordRepository } from "../records/RecordRepository";
import type { PushEntry } from "./readPushBatch";
import { findOrphanedItems, saveReplacedTexts } from "./replacedTexts/replacedTextWrites";
import {
  dequeueSequences,
  findQueuedSequences,
  markEntriesRejected,
  type RejectionReason,
} from "./syncQueue";

function correctTimestamps(record: SyncRecord, timestamp: string): SyncRecord {
  const corrected = { ...record, updatedAt: timestamp };
  if (corrected.entityType === "item" && corrected.textUpdatedAt > timestamp)
    corrected.textUpdatedAt = timestamp;
  return corrected;
}

/** Skips a record that was written after it was sent, since the sent copy is stale. */
async function correctFutureRecords(
  transaction: Transaction,
  records: RecordRepository,
  entries: readonly PushEntry[],
  timestamp: string,
): Promise<void> {
  if (entries.length === 0) return;
  const sequences = entries.map(({ sequence }) => sequence);
  const unchangedSequences = await findQueuedSequences(transaction, sequences);
  const correctedRecords = entries
    .filter(({ sequence }) => unchangedSequences.has(sequence))
    .map(({ record }) => correctTimestamps(record, timestamp));
  await records.upsertRecords(transaction, correctedRecords, "remote");
}

/** Updates the queue with the server's answer to `batch`. `timestamp` is the corrected time. */
export async function settlePushBatch(
  transaction: Transaction,
  records: RecordRepository,
  batch: readonly PushEntry[],
  { rejectedChanges, hasMore }: SyncResponse,
  timestamp: string,
): Promise<void> {
  if (batch.length === 0) return;
  const reasons = new Map(
    rejectedChanges.map(({ entityType, id, reason }) => [`${entityType}/${id}`, reason]),
  );
  const acceptedSequences: number[] = [];
  const futureEntries: PushEntry[] = [];
  const rejectedSequences = new Map<RejectionReason, number[]>(
    rejectedChanges.map(({ reason }) => [reason, []]),
  );
  for (const entry of batch) {
    const { record, sequence } = entry;
    const reason = reasons.get(`${record.entityType}/${record.id}`);
    if (!reason) acceptedSequences.push(sequence);
    // A correction that does not move `updatedAt` back would be rejected again, without end.
    else if (reason === "future_timestamp" && timestamp < record.updatedAt)
      futureEntries.push(entry);
    else rejectedSequences.get(reason)?.push(sequence);
  }

  // With `hasMore` the cursor does not cover this batch, so a server restore could lose it unnoticed.
  if (!hasMore) await dequeueSequences(transaction, acceptedSequences);
  await correctFutureRecords(transaction, records, futureEntries, timestamp);
  for (const [reason, sequences] of rejectedSequences)
    await markEntriesRejected(transaction, sequences, reason);

  // An edit can commit just after sync deleted its project.
  const sentRecords = batch.map(({ record }) => record);
  const orphanedItems = await findOrphanedItems(transaction, sentRecords);
  await saveReplacedTexts(transaction, orphanedItems, timestamp);
}
