import type { Clock } from "@joinery/platform/clock";
import type { EntityType, RecordOf } from "@joinery/shared/records";
import type { Transaction } from "../database/Database";
import { applyWrite, type RecordWrite } from "./applyWrite";
import { groupByEntityType } from "./entityRegistry";
import { enqueueTransfers } from "./mediaQueue";
import { getAddedObjectKeys } from "./mediaReferences";
import type { RecordRepository } from "./RecordRepository";
import { findOrphanedItems, saveReplacedTexts } from "./replacedTextWrites";
import { enqueueRecords } from "./syncQueue";

export interface SavedRecord<Type extends EntityType = EntityType> {
  /** The row as the transaction read it; undefined for a new record. */
  previous: RecordOf<Type> | undefined;
  current: RecordOf<Type>;
}

export class RecordWriter {
  constructor(
    private readonly records: RecordRepository,
    private readonly correctedClock: Clock,
  ) {}

  /**
   * The only local write path for synced entities: sets timestamps, upserts the rows and enqueues
   * them and their media objects. Returns one entry for each write that changed something.
   */
  async saveRecords<Write extends RecordWrite>(
    transaction: Transaction,
    writes: readonly Write[],
  ): Promise<SavedRecord<Write["entityType"]>[]> {
    const timestamp = new Date(this.correctedClock.getTimeMs()).toISOString();
    const savedRecords: SavedRecord[] = [];
    for (const [entityType, group] of groupByEntityType(writes)) {
      const recordsById = await this.records.findRecordMap(transaction, entityType, group);
      for (const write of group) {
        const previous = recordsById.get(write.id);
        const current = applyWrite(write, previous, timestamp);
        if (!current) continue;
        recordsById.set(write.id, current);
        savedRecords.push({ previous, current });
      }
    }
    const changedRecords = savedRecords.map(({ current }) => current);
    await this.records.storeVersions(transaction, savedRecords, "local");
    await enqueueRecords(transaction, changedRecords);
    await enqueueTransfers(transaction, "upload", getAddedObjectKeys(savedRecords));
    // An edit can commit just after sync deleted its project.
    const orphanedItems = await findOrphanedItems(transaction, changedRecords);
    await saveReplacedTexts(transaction, orphanedItems, timestamp);
    return savedRecords as SavedRecord<Write["entityType"]>[];
  }
}
