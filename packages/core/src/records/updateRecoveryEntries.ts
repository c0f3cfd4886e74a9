import { getProjectId, PROJECT_CHILD_TYPES, type SyncRecord } from "@joinery/shared/records";
import { groupByKey, splitIntoBatches } from "../common/collections";
import type { Transaction } from "../database/Database";
import {
  type ChangeContext,
  canAffectEntries,
  planRecoveryEntries,
  type RecordChange,
} from "./planRecoveryEntries";
import { LIVE_CHILD_CONDITION, RECORDS_PER_BATCH, type RecordRepository } from "./RecordRepository";
import {
  deleteEntriesByIds,
  findRecordEntries,
  insertEntries,
  type NewEntry,
} from "./recoveryEntries";
import { readReplacedTimestamps } from "./syncQueue";

/** The inner query hides the entry's own `id`, so that `id` is the record's. */
const HAS_ACTION_CONDITION = `EXISTS (
  SELECT 1 FROM (SELECT record_id FROM recovery_entries WHERE action_id IS NOT NULL) WHERE record_id = id
)`;

interface WriteContext extends Pick<ChangeContext, "origin" | "timestamp"> {
  transaction: Transaction;
  records: RecordRepository;
  /** Identifies a local action. */
  actionId?: string;
}

/** The tombstones of one action on another device share their project and deletion time. */
function getRemoteActionId(record: SyncRecord): string {
  return `${getProjectId(record) ?? record.id}/${record.deletedUpdatedAt ?? record.updatedAt}`;
}

function getLiveParentId(record: SyncRecord): string {
  return "projectId" in record && !record.deleted ? record.projectId : "";
}

async function readProjectDeletions(
  transaction: Transaction,
  changes: readonly RecordChange[],
): Promise<Map<unknown, ChangeContext["projectDeletion"]>> {
  const projectIds = new Set(changes.map(({ current }) => getLiveParentId(current)));
  projectIds.delete("");
  if (projectIds.size === 0) return new Map();
  const rows = await transaction.executeStatement(
    `SELECT projects.id, coalesce(action_id, projects.id), origin
     FROM projects LEFT JOIN recovery_entries ON record_id = projects.id
     WHERE deleted AND projects.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...projectIds])],
  );
  return new Map(
    rows.map(([id, actionId, origin]) => [
      id,
      { actionId: String(actionId), isLocal: origin === "local" },
    ]),
  );
}

async function updateBatch(
  { transaction, origin, timestamp, actionId }: WriteContext,
  batch: readonly RecordChange[],
  isRelevant = canAffectEntries,
): Promise<void> {
  const projectDeletions = await readProjectDeletions(transaction, batch);
  const changes = batch.filter(
    (change) =>
      isRelevant(change) ||
      (change.previous !== change.current && projectDeletions.has(getLiveParentId(change.current))),
  );
  if (changes.length === 0) return;
  const changedRecords = changes.map(({ current }) => current);
  const replacedTimestamps = await readReplacedTimestamps(transaction, changedRecords);
  const storedEntries = await findRecordEntries(
    transaction,
    changedRecords.map(({ id }) => id),
  );
  const entriesById: Map<string, readonly NewEntry[]> = groupByKey(
    storedEntries,
    ({ recordId }) => recordId,
  );
  for (const change of changes) {
    const { current } = change;
    const context = {
      origin,
      timestamp,
      actionId: actionId ?? getRemoteActionId(current),
      projectDeletion: projectDeletions.get(getLiveParentId(current)),
      replacedTimestamps: replacedTimestamps.get(current.id),
    };
    entriesById.set(
      current.id,
      planRecoveryEntries(entriesById.get(current.id) ?? [], change, context),
    );
  }
  const addedEntries = new Set([...entriesById.values()].flat());
  const removedEntries = storedEntries.filter((entry) => !addedEntries.delete(entry));
  await deleteEntriesByIds(
    transaction,
    removedEntries.map(({ id }) => id),
  );
  await insertEntries(transaction, [...addedEntries]);
}

/** A project's live children leave the app and return with it, although their rows do not change. */
async function updateChildren(context: WriteContext, project: SyncRecord): Promise<void> {
  const { transaction, records } = context;
  for (const entityType of PROJECT_CHILD_TYPES) {
    const ids = await records.findRecordIds(
      transaction,
      entityType,
      `${LIVE_CHILD_CONDITION} AND ${HAS_ACTION_CONDITION} != ?`,
      [project.id, Number(project.deleted)],
    );
    for (const batch of splitIntoBatches(ids, RECORDS_PER_BATCH)) {
      const children = await records.findRecordsByIds(transaction, entityType, batch);
      const changes = children.map((child) => ({ previous: child, current: child }));
      await updateBatch(context, changes, () => true);
    }
  }
}

/** Keeps the content that the stored `changes` removed, and drops entries whose content returned. */
export async function updateRecoveryEntries(
  context: WriteContext,
  changes: readonly RecordChange[],
): Promise<void> {
  const groups = groupByKey(changes, ({ current }) => current.entityType === "project");
  const projectChanges = groups.get(true) ?? [];
  // Children join the action of their project's entry, so that is written first.
  await updateBatch(context, projectChanges);
  for (const batch of splitIntoBatches(groups.get(false) ?? [], RECORDS_PER_BATCH))
    await updateBatch(context, batch);
  for (const { previous, current } of projectChanges) {
    if (current.deleted === (previous?.deleted ?? false)) continue;
    await updateChildren(context, current);
    if (current.deleted)
      await context.transaction.executeStatement("DELETE FROM copy_history WHERE project_id = ?", [
        current.id,
      ]);
  }
}
