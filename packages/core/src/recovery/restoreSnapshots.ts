import { type Item, isLiveItem, type Project, type SyncRecord } from "@joinery/shared/records";
import { groupByKey } from "../common/collections";
import type { Transaction } from "../database/Database";
import type { ItemCache } from "../items/ItemCache";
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
import { EPOCH_TIMESTAMP } from "./discardTombstones";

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

/** False for a live project that the user has unhidden since the backup. */
function shouldHideProject(snapshot: Project, stored: Project | undefined): boolean {
  const getTimestamp = (project: Project): string => project.isHiddenUpdatedAt ?? project.updatedAt;
  return (
    snapshot.isHidden &&
    (!stored || stored.deleted || getTimestamp(snapshot) > getTimestamp(stored))
  );
}

/** Moves an item to the project of `snapshot`. Any move that this device has not seen still wins. */
function createMoveFields(snapshot: Item, stored: Item): Partial<Item> {
  const getTimeMs = (item: Item): number => Date.parse(item.projectIdUpdatedAt ?? EPOCH_TIMESTAMP);
  const timeMs = Math.max(getTimeMs(snapshot), getTimeMs(stored) + 1);
  const { projectId, position } = snapshot;
  return { projectId, position, projectIdUpdatedAt: new Date(timeMs).toISOString() };
}

/**
 * Merges live records of a backup, projects first, without overwriting anything. A missing record is
 * added with its own timestamps, a deleted one is revived, and a differing text becomes a version.
 * What the backup holds as hidden stays hidden.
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
  const hiddenProjectIds = new Set(
    await records.findRecordIds(transaction, "project", "is_hidden", []),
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
      // A moved item returns if its project stays deleted, or if its text is a hidden project's.
      const { projectId } = stored as Item;
      const moveFields =
        isLiveItem(snapshot) &&
        snapshot.projectId !== projectId &&
        (deletedProjectIds.has(projectId) || hiddenProjectIds.has(snapshot.projectId))
          ? createMoveFields(snapshot, stored as Item)
          : {};
      writes.push(createRestoreWrite(extractEntryContent(snapshot), moveFields));
    } else if (isLiveItem(snapshot) && isLiveItem(stored) && snapshot.text !== stored.text) {
      textChanges.push({ previous: snapshot, current: stored });
    }
    if (snapshot.entityType === "project" && shouldHideProject(snapshot, stored as Project)) {
      hiddenProjectIds.add(id);
      writes.push({ entityType: "project", id, operation: "update", fields: { isHidden: true } });
    }
  }
  await recordWriter.saveRecords(transaction, writes, {
    selectReportedRecords: (savedRecords) => selectObservedRecords(savedRecords, itemCache),
  });
  const versionCount = await addVersions(dependencies, transaction, textChanges);
  return { addedCount: snapshots.length - storedRecords.size, revivedCount, versionCount };
}
