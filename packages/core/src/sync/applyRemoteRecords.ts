import { type Item, isLiveItem, type Project, type SyncRecord } from "@joinery/shared/records";
import { shallow } from "zustand/vanilla/shallow";
import type { Transaction } from "../database/Database";
import { groupByEntityType } from "../records/entityRegistry";
import { enqueueTransfers } from "../records/mediaQueue";
import { getAddedObjectKeys } from "../records/mediaReferences";
import type { RecordRepository } from "../records/RecordRepository";
import type { SavedRecord } from "../records/RecordWriter";
import {
  findOrphanedItems,
  saveReplacedProject,
  saveReplacedTexts,
} from "../records/replacedTextWrites";
import { dequeueRecords, enqueueRecords } from "../records/syncQueue";
import { mergeVersions } from "./mergeVersions";

interface MergePlan {
  writes: SavedRecord[];
  /** Local records that the server has in an equal or later version. */
  supersededRecords: SyncRecord[];
  repairs: SyncRecord[];
  replacedItems: Item[];
}

async function planMerge(
  transaction: Transaction,
  records: RecordRepository,
  remoteRecords: readonly SyncRecord[],
): Promise<MergePlan> {
  const plan: MergePlan = {
    writes: [],
    supersededRecords: [],
    repairs: [],
    replacedItems: [],
  };
  for (const [entityType, group] of groupByEntityType(remoteRecords)) {
    const localRecords = await records.findRecordMap(transaction, entityType, group);
    for (const remote of group) {
      const local = localRecords.get(remote.id);
      let current = remote;
      if (local) {
        const { outcome, record } = mergeVersions(local, remote);
        const text = isLiveItem(record) ? record.text : "";
        plan.replacedItems.push(
          ...[local, remote].filter(isLiveItem).filter((item) => item.text !== text),
        );
        if (outcome === "remote") plan.supersededRecords.push(local);
        if (outcome === "repair") plan.repairs.push(record);
        if (shallow(local, record)) continue;
        current = record;
      }
      // A response can hold a record twice: in its page and as the winner over a sent change.
      localRecords.set(current.id, current);
      plan.writes.push({ previous: local, current });
    }
  }
  return plan;
}

/** Returns the last live version of each project that `writes` deletes. */
function getDeletedProjects(writes: readonly SavedRecord[]): Project[] {
  return writes
    .filter(({ current }) => current.deleted)
    .flatMap(({ previous }) =>
      previous?.entityType === "project" && !previous.deleted ? [previous] : [],
    );
}

/** Merges `remoteRecords` into the database and keeps a copy of each text that this displaces. */
export async function applyRemoteRecords(
  transaction: Transaction,
  records: RecordRepository,
  remoteRecords: readonly SyncRecord[],
  timestamp: string,
): Promise<void> {
  const plan = await planMerge(transaction, records, remoteRecords);
  const changedRecords = plan.writes.map(({ current }) => current);
  await records.storeVersions(transaction, plan.writes, "remote");
  await dequeueRecords(transaction, plan.supersededRecords);
  await enqueueRecords(transaction, plan.repairs);
  await enqueueTransfers(transaction, "download", getAddedObjectKeys(plan.writes));

  const orphanedItems = await findOrphanedItems(transaction, changedRecords);
  await saveReplacedTexts(transaction, [...plan.replacedItems, ...orphanedItems], timestamp);
  for (const project of getDeletedProjects(plan.writes)) {
    const items = await records.findLiveProjectRecords(transaction, "item", project.id);
    await saveReplacedTexts(transaction, items, timestamp);
    await saveReplacedProject(transaction, project);
  }
}
