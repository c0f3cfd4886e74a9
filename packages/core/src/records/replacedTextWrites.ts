import type { Item, Project, SyncRecord } from "@joinery/shared/records";
import { isLiveItem } from "@joinery/shared/records";
import { lt, notInArray } from "drizzle-orm";
import { splitIntoBatches } from "../common/collections";
import type { Connection, Transaction } from "../database/Database";
import { replacedProjectsTable, replacedTextsTable } from "../database/schema";

const ROWS_PER_STATEMENT = 500;

/** Saving the same text of the same item again replaces its entry, which restarts its retention. */
export async function saveReplacedTexts(
  transaction: Transaction,
  items: readonly Item[],
  replacedAt: string,
): Promise<void> {
  for (const batch of splitIntoBatches(items, ROWS_PER_STATEMENT)) {
    await transaction.executeStatement(
      `WITH incoming (item_id, project_id, text) AS (
         SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) GROUP BY 1, 3
       )
       INSERT OR REPLACE INTO replaced_texts (id, item_id, project_id, text, replaced_at)
       SELECT replaced_texts.id, item_id, incoming.project_id, text, ?
       FROM incoming LEFT JOIN replaced_texts USING (item_id, text) WHERE text != ''`,
      [JSON.stringify(batch.map(({ id, projectId, text }) => [id, projectId, text])), replacedAt],
    );
  }
}

/** Keeps the fields that a tombstone loses, so that a restore can revive the project. */
export async function saveReplacedProject(
  { orm }: Transaction,
  { id, title, delimiter, isHidden }: Project,
): Promise<void> {
  const fields = { title, delimiter, isHidden };
  await orm
    .insert(replacedProjectsTable)
    .values({ id, ...fields })
    .onConflictDoUpdate({ target: replacedProjectsTable.id, set: fields });
}

/** Returns the live items among `records` that no list shows, because their project is deleted. */
export async function findOrphanedItems(
  connection: Connection,
  records: readonly SyncRecord[],
): Promise<Item[]> {
  const items = records.filter(isLiveItem);
  if (items.length === 0) return [];
  const rows = await connection.executeStatement(
    "SELECT id FROM projects WHERE deleted AND id IN (SELECT value FROM json_each(?))",
    [JSON.stringify([...new Set(items.map(({ projectId }) => projectId))])],
  );
  const deletedProjectIds = new Set(rows.flat());
  return items.filter(({ projectId }) => deletedProjectIds.has(projectId));
}

export async function deleteReplacedTextsBefore(
  { orm }: Transaction,
  timestamp: string,
): Promise<void> {
  await orm.delete(replacedTextsTable).where(lt(replacedTextsTable.replacedAt, timestamp));
  const projectIds = orm.select({ id: replacedTextsTable.projectId }).from(replacedTextsTable);
  await orm.delete(replacedProjectsTable).where(notInArray(replacedProjectsTable.id, projectIds));
}
