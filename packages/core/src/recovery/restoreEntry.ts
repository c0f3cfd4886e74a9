import { getProjectId, type SyncRecord } from "@joinery/shared/records";
import { eq } from "drizzle-orm";
import { UserError } from "../common/UserError";
import type { Transaction } from "../database/Database";
import { recoveryEntriesTable } from "../database/schema";
import { MAX_PROJECT_IMAGE_COUNT } from "../images/projectImage";
import type { ItemService } from "../items/ItemService";
import { createUpdate } from "../items/itemWrites";
import { DEFAULT_DELIMITER } from "../projects/delimiters";
import { DEFAULT_PROJECT_TITLE } from "../projects/ProjectService";
import { LIVE_CHILD_CONDITION, type RecordRepository } from "../records/RecordRepository";
import type { RecordWriter } from "../records/RecordWriter";
import { deleteEntriesByIds, type RecoveryEntry } from "../records/recoveryEntries";
import { EPOCH_TIMESTAMP } from "./discardTombstones";
import { findEntry, matchRowEntries, readRecordIds } from "./recoveryQueries";

export interface RestoreDependencies {
  records: RecordRepository;
  recordWriter: RecordWriter;
  items: ItemService;
}

/** Revives a deleted project with everything that was deleted with it. Returns false for a live one. */
async function reviveProject(
  { records, recordWriter }: RestoreDependencies,
  transaction: Transaction,
  id: string,
): Promise<boolean> {
  const [project] = await records.findRecordsByIds(transaction, "project", [id]);
  if (!project?.deleted) return false;
  const entry = await findEntry(transaction, eq(recoveryEntriesTable.recordId, id));
  if (entry) {
    await recordWriter.restoreRecords(
      transaction,
      await readRecordIds(transaction, matchRowEntries(entry)),
    );
  } else {
    // The defaults lose to the values of any device that still has the entry.
    const fields = {
      title: DEFAULT_PROJECT_TITLE,
      titleUpdatedAt: EPOCH_TIMESTAMP,
      delimiter: DEFAULT_DELIMITER,
      delimiterUpdatedAt: EPOCH_TIMESTAMP,
    };
    await recordWriter.saveRecords(transaction, [
      { entityType: "project", id, operation: "restore", fields },
    ]);
  }
  return true;
}

/**
 * A version replaces the item's text, and so does a conflict of a deleted `item`. Any other
 * conflict's text is added, unless the project has it. `item` is the record before the restore.
 */
async function restoreText(
  { records, recordWriter, items }: RestoreDependencies,
  transaction: Transaction,
  { id, recordId, cause, text }: RecoveryEntry,
  item: SyncRecord | undefined,
): Promise<void> {
  if (item?.entityType !== "item")
    throw new Error(`Recovery entry has no item: recordId=${recordId}`);
  await deleteEntriesByIds(transaction, [id]);
  if (cause === "edit" || item.deleted) {
    await recordWriter.saveRecords(transaction, [createUpdate(recordId, { text })]);
    return;
  }
  const condition = `${LIVE_CHILD_CONDITION} AND text = ?`;
  const equalItemIds = await records.findRecordIds(transaction, "item", condition, [
    item.projectId,
    text,
  ]);
  if (equalItemIds.length === 0)
    await items.appendItems(transaction, item.projectId, [{ ...item, text }]);
}

/** Restores the list row of `entry`. Returns the id of the project that holds the result. */
export async function restoreEntry(
  dependencies: RestoreDependencies,
  transaction: Transaction,
  entry: RecoveryEntry,
): Promise<string | null> {
  const { records, recordWriter } = dependencies;
  const [record] = await records.findRecordsByIds(transaction, entry.entityType, [entry.recordId]);
  const projectId = record ? getProjectId(record) : null;
  const isRevived =
    projectId !== null && (await reviveProject(dependencies, transaction, projectId));
  if (entry.actionId === null) await restoreText(dependencies, transaction, entry, record);
  else
    await recordWriter.restoreRecords(
      transaction,
      await readRecordIds(transaction, matchRowEntries(entry)),
    );

  if (record?.entityType === "projectImage" && !isRevived) {
    const images = await records.findLiveProjectRecords(
      transaction,
      "projectImage",
      record.projectId,
    );
    if (images.length > MAX_PROJECT_IMAGE_COUNT)
      throw new UserError(`Limit ${MAX_PROJECT_IMAGE_COUNT} images per project`);
  }
  return projectId;
}
