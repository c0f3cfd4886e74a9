import { ENTITIES, type SyncRecord } from "@joinery/shared/records";
import { shallow } from "zustand/vanilla/shallow";
import type { Transaction } from "../database/Database";
import { groupByEntityType } from "../records/entityRegistry";
import { enqueueTransfers } from "../records/mediaQueue";
import { getAddedObjectKeys } from "../records/mediaReferences";
import type { RecordChange } from "../records/planRecoveryEntries";
import type { RecordRepository } from "../records/RecordRepository";
import { findRecordEntries, parseEntryFields } from "../records/recoveryEntries";
import { dequeueRecords, enqueueRecords } from "../records/syncQueue";
import { updateRecoveryEntries } from "../records/updateRecoveryEntries";
import { type MergeResult, mergeVersions } from "./mergeVersions";

interface MergePlan {
  /** One for each remote record. `current` is `previous` when the row stays as it is. */
  changes: RecordChange[];
  /** Local records that the server has in an equal or later version. */
  supersededRecords: SyncRecord[];
  repairs: SyncRecord[];
}

/** Repairs a revived record whose recovery entry holds later text than the restoring device had. */
async function mergeEntryText(transaction: Transaction, result: MergeResult): Promise<MergeResult> {
  const [entry] = await findRecordEntries(transaction, [result.record.id]);
  if (!entry) return result;
  const merged = mergeVersions({ ...result.record, ...parseEntryFields(entry) }, result.record);
  return merged.outcome === "repair" ? merged : result;
}

async function planMerge(
  transaction: Transaction,
  records: RecordRepository,
  remoteRecords: readonly SyncRecord[],
): Promise<MergePlan> {
  const plan: MergePlan = { changes: [], supersededRecords: [], repairs: [] };
  for (const [entityType, group] of groupByEntityType(remoteRecords)) {
    const localRecords = await records.findRecordMap(transaction, entityType, group);
    // An item's entry becomes an earlier version instead.
    const mergesEntryText = entityType !== "item" && ENTITIES[entityType].userTextFields.length > 0;
    for (const remote of group) {
      const previous = localRecords.get(remote.id);
      let current = remote;
      if (previous) {
        let result = mergeVersions(previous, remote);
        if (mergesEntryText && previous.deleted && !result.record.deleted)
          result = await mergeEntryText(transaction, result);
        const { outcome, record } = result;
        if (outcome === "remote") plan.supersededRecords.push(previous);
        if (outcome === "repair") plan.repairs.push(record);
        current = shallow(previous, record) ? previous : record;
      }
      // A response can hold a record twice: in its page and as the winner over a sent change.
      localRecords.set(current.id, current);
      plan.changes.push({ previous, current, remote });
    }
  }
  return plan;
}

/** Merges `remoteRecords` into the database, and keeps the content that this removes for recovery. */
export async function applyRemoteRecords(
  transaction: Transaction,
  records: RecordRepository,
  remoteRecords: readonly SyncRecord[],
  timestamp: string,
): Promise<void> {
  const { changes, supersededRecords, repairs } = await planMerge(
    transaction,
    records,
    remoteRecords,
  );
  const writes = changes.filter(({ previous, current }) => previous !== current);
  const origin = "remote";
  await records.storeVersions(transaction, writes);
  // It reads from the queue which content had not synced, so it precedes the queue's update.
  await updateRecoveryEntries({ transaction, records, origin, timestamp }, changes);
  await dequeueRecords(transaction, supersededRecords);
  await enqueueRecords(transaction, repairs);
  await enqueueTransfers(transaction, "download", getAddedObjectKeys(writes));
  records.emitAfterCommit(transaction, { records: writes.map(({ current }) => current), origin });
}
