import { type Item, isLiveItem, type SyncRecord } from "@joinery/shared/records";
import { groupByKey } from "../common/collections";
import type { Transaction } from "../database/Database";
import type { ItemCache } from "../items/ItemCache";
import { createUpdate } from "../items/itemWrites";
import type { RecordWrite } from "../records/applyWrite";
import type { CorrectedClock } from "../records/CorrectedClock";
import type { RecordRepository } from "../records/RecordRepository";
import type { RecordWriter } from "../records/RecordWriter";
import {
  createRestoreWrite,
  extractEntryContent,
  findRecordEntries,
} from "../records/recoveryEntries";
import { updateRecoveryEntries } from "../records/updateRecoveryEntries";

export interface SnapshotDependencies {
  records: RecordRepository;
  recordWriter: RecordWriter;
  itemCache: ItemCache;
  correctedClock: CorrectedClock;
}

export interface SnapshotCounts {
  addedCount: number;
  revivedCount: number;
  /** Texts that differ from their item's and became earlier versions. */
  versionCount: number;
}

/** Of a project that is not loaded, subscribers need only the newest item. */
function selectObservedRecords(records: readonly SyncRecord[], itemCache: ItemCache): SyncRecord[] {
  const loadedItems = itemCache.store.getState();
  const observedRecords = new Map<unknown, SyncRecord>();
  for (const record of records) {
    const key = isLiveItem(record) && !loadedItems[record.projectId] ? record.projectId : record;
    if (record.updatedAt > (observedRecords.get(key)?.updatedAt ?? ""))
      observedRecords.set(key, record);
  }
  return [...observedRecords.values()];
}

/** Keeps each `previous` text that its item has no entry for. Returns their number. */
async function addVersions(
  { records, correctedClock }: SnapshotDependencies,
  transaction: Transaction,
  changes: readonly { previous: Item; current: Item }[],
): Promise<number> {
  if (changes.length === 0) return 0;
  const entries = await findRecordEntries(
    transaction,
    changes.map(({ current }) => current.id),
  );
  const entriesById = groupByKey(entries, ({ recordId }) => recordId);
  const newChanges = changes.filter(
    ({ previous: { id, text } }) =>
      text.trim() !== "" && !entriesById.get(id)?.some((entry) => entry.text === text),
  );
  const timestamp = correctedClock.getTimestamp();
  await updateRecoveryEntries({ transaction, records, origin: "local", timestamp }, newChanges);
  return newChanges.length;
}

/**
 * Merges live records of a backup, projects first, without overwriting anything. A missing record is
 * added with its own timestamps, a deleted one is revived, and a differing text becomes a version.
 */
export async function restoreSnapshots(
  dependencies: SnapshotDependencies,
  transaction: Transaction,
  snapshots: readonly SyncRecord[],
): Promise<SnapshotCounts> {
  const { records, recordWriter, itemCache } = dependencies;
  const storedRecords = new Map(await records.joinRecords(transaction, snapshots));
  const deletedProjectIds = new Set(
    await records.findRecordIds(transaction, "project", "deleted AND NOT is_hidden", []),
  );
  const writes: RecordWrite[] = [];
  const textChanges: { previous: Item; current: Item }[] = [];
  let revivedCount = 0;
  for (const snapshot of snapshots) {
    const { entityType, id } = snapshot;
    const stored = storedRecords.get(snapshot);
    deletedProjectIds.delete(id);
    if (!stored) {
      writes.push({ entityType, id, operation: "insert", fields: snapshot } as RecordWrite);
    } else if (stored.deleted) {
      revivedCount += 1;
      writes.push(createRestoreWrite(extractEntryContent(snapshot)));
      if (snapshot.entityType === "project" && snapshot.isHidden)
        writes.push({ entityType: "project", id, operation: "update", fields: { isHidden: true } });
      // The item has moved to a project that stays deleted.
      if (isLiveItem(snapshot) && deletedProjectIds.has((stored as Item).projectId))
        writes.push(
          createUpdate(id, { projectId: snapshot.projectId, position: snapshot.position }),
        );
    } else if (isLiveItem(snapshot) && isLiveItem(stored) && snapshot.text !== stored.text) {
      textChanges.push({ previous: snapshot, current: stored });
    }
  }
  await recordWriter.saveRecords(transaction, writes, {
    selectReportedRecords: (savedRecords) => selectObservedRecords(savedRecords, itemCache),
  });
  const versionCount = await addVersions(dependencies, transaction, textChanges);
  return { addedCount: snapshots.length - storedRecords.size, revivedCount, versionCount };
}
