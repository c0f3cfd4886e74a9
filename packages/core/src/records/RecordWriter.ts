import {
  type EntityType,
  type Item,
  isLiveItem,
  type RecordOf,
  type SyncRecord,
} from "@joinery/shared/records";
import { removeUnstorableCharacters } from "@joinery/shared/storableText";
import { splitIntoBatches } from "../common/collections";
import type { Transaction } from "../database/Database";
import { applyWrite, getNextTimestamp, type RecordWrite } from "./applyWrite";
import type { CorrectedClock } from "./CorrectedClock";
import { enqueueTransfers } from "./mediaQueue";
import { getAddedObjectKeys } from "./mediaReferences";
import { getTextTimestamp } from "./planRecoveryEntries";
import { RECORDS_PER_BATCH, type RecordRepository } from "./RecordRepository";
import { createRestoreWrite, findRecordEntries } from "./recoveryEntries";
import { appendReplacedTimestamp, enqueueRecords } from "./syncQueue";
import { updateRecoveryEntries } from "./updateRecoveryEntries";

export interface SavedRecord<Type extends EntityType = EntityType> {
  /** The row as the transaction read it; undefined for a new record. */
  previous: RecordOf<Type> | undefined;
  current: RecordOf<Type>;
}

export interface SaveOptions {
  /** The text that an editing session saved last. Replacing it makes no earlier version. */
  sessionText?: string;
  /** Limits what `records.changes` reports, since that stays in memory until the commit. */
  selectReportedRecords?(records: SyncRecord[]): SyncRecord[];
}

function getRecordKey({ entityType, id }: RecordWrite): string {
  return `${entityType}/${id}`;
}

function isTextEdit(saved: SavedRecord): saved is { previous: Item; current: Item } {
  const { previous, current } = saved;
  return (
    previous !== undefined && isLiveItem(current) && current.textUpdatedAt === current.updatedAt
  );
}

/** True for a write that puts content into a project: a creation, a text edit or a move. */
function addsContent(saved: SavedRecord): boolean {
  const { previous, current } = saved;
  const isMove = isLiveItem(current) && current.projectIdUpdatedAt === current.updatedAt;
  return !previous || isMove || isTextEdit(saved);
}

export class RecordWriter {
  constructor(
    private readonly records: RecordRepository,
    private readonly correctedClock: CorrectedClock,
  ) {}

  /**
   * The only local write path for synced entities: sets timestamps, stores the rows, enqueues them
   * and their media objects, and keeps removed content for recovery. Returns one entry for each
   * write that changed something.
   */
  async saveRecords<Write extends RecordWrite>(
    transaction: Transaction,
    writes: readonly Write[],
    options: SaveOptions = {},
  ): Promise<SavedRecord<Write["entityType"]>[]> {
    const { records } = this;
    const timestamp = this.correctedClock.getTimestamp();
    const sessionText = options.sessionText && removeUnstorableCharacters(options.sessionText);
    const batches = splitIntoBatches(writes, RECORDS_PER_BATCH);
    const storedRecords = new Map<string, SyncRecord>();
    // Other devices recognize the deletions of one action by their common timestamp.
    let deletedAt = timestamp;
    for (const batch of batches) {
      for (const [write, previous] of await records.joinRecords(transaction, batch)) {
        storedRecords.set(getRecordKey(write), previous);
        if (write.operation === "delete" && previous.updatedAt >= deletedAt)
          deletedAt = getNextTimestamp(previous, deletedAt);
      }
    }

    const savedRecords: SavedRecord[] = [];
    for (const batch of batches) {
      const savedBatch = batch.flatMap((write) => {
        const key = getRecordKey(write);
        const previous = storedRecords.get(key);
        const current = applyWrite(
          write,
          previous,
          write.operation === "delete" ? deletedAt : timestamp,
        );
        if (!current) return [];
        storedRecords.set(key, current);
        return { previous, current, sessionText };
      });
      await this.storeBatch(transaction, savedBatch);
      savedRecords.push(...savedBatch);
      const changedRecords = savedBatch.map(({ current }) => current);
      const reportedRecords = options.selectReportedRecords?.(changedRecords) ?? changedRecords;
      records.emitAfterCommit(transaction, { records: reportedRecords, origin: "local" });
    }
    const actionId = `${savedRecords[0]?.current.id}/${deletedAt}`;
    await updateRecoveryEntries(
      { transaction, records, origin: "local", timestamp, actionId },
      savedRecords,
    );
    return savedRecords as SavedRecord<Write["entityType"]>[];
  }

  /** The one way to undo a deletion: revives `recordIds` from their recovery entries. */
  async restoreRecords(
    transaction: Transaction,
    recordIds: readonly string[],
  ): Promise<SavedRecord[]> {
    const writes: RecordWrite[] = [];
    for (const batch of splitIntoBatches(recordIds, RECORDS_PER_BATCH)) {
      for (const entry of await findRecordEntries(transaction, batch))
        if (entry.actionId !== null) writes.push(createRestoreWrite(entry));
    }
    return this.saveRecords(transaction, writes);
  }

  private async storeBatch(transaction: Transaction, batch: readonly SavedRecord[]): Promise<void> {
    await this.records.storeVersions(transaction, batch);
    for (const hasNewContent of [true, false]) {
      const group = batch.filter((saved) => addsContent(saved) === hasNewContent);
      await enqueueRecords(
        transaction,
        group.map(({ current }) => current),
        hasNewContent,
      );
    }
    for (const { previous } of batch.filter(isTextEdit))
      await appendReplacedTimestamp(transaction, previous, getTextTimestamp(previous));
    await enqueueTransfers(transaction, "upload", getAddedObjectKeys(batch));
  }
}
