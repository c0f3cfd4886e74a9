import type { SyncRecord } from "@joinery/shared/records";
import { shallow } from "zustand/vanilla/shallow";
import type { Transaction } from "../database/Database";
import { groupByEntityType } from "../records/entityRegistry";
import { enqueueTransfers } from "../records/mediaQueue";
import { getAddedObjectKeys } from "../records/mediaReferences";
import type { RecordChange } from "../records/planRecoveryEntries";
import type { RecordRepository } from "../records/RecordRepository";
import { dequeueRecords, enqueueRecords } from "../records/syncQueue";
import { updateRecoveryEntries } from "../records/updateRecoveryEntries";
import { mergeVersions } from "./mergeVersions";

interface MergePlan {
  /** One for each remote record. `current` is `previous` when the row stays as it is. */
  changes: RecordChange[];
  /** Local records that the server has in an equal or later version. */
  supersededRecords: SyncRecord[];
  repairs: SyncRecord[];
}

async function planMerge(
  transaction: Transaction,
  records: RecordRepository,
  remoteRecords: readonly SyncRecord[],
): Promise<MergePlan> {
  const plan: MergePlan = { changes: [], supersededRecords: [], repairs: [] };
  for (const [entityType, group] of groupByEntityType(remoteRecords)) {
    const localRecords = await records.findRecordMap(transaction, entityType, group);
    for (const remote of group) {
      const previous = localRecords.get(remote.id);
      let current = remote;
      if (previous) {
        const { outcome, record } = mergeVersions(previous, remote);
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
