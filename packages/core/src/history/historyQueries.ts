import { type SQL, sql } from "drizzle-orm";
import type { Connection } from "../database/Database";
import { copyHistoryTable } from "../database/schema";

/** Items that moved into a hidden project. A project that has not synced yet counts as hidden. */
const HIDDEN_MOVED_ITEM_IDS = sql`SELECT id FROM items
  WHERE project_id_updated_at IS NOT NULL AND project_id IN (
    SELECT project_id FROM (SELECT DISTINCT project_id FROM items)
    WHERE project_id NOT IN (SELECT id FROM projects WHERE NOT is_hidden))`;

/** Matches the entries that have an item in a hidden project other than their own. */
export const HAS_HIDDEN_ITEM: SQL = sql`(EXISTS (${HIDDEN_MOVED_ITEM_IDS}) AND EXISTS (
  SELECT 1 FROM json_each(item_ids) WHERE value IN (${HIDDEN_MOVED_ITEM_IDS})))`;

export async function hasHiddenHistory({ orm }: Connection): Promise<boolean> {
  const isHidden = sql`project_id IN (SELECT id FROM projects WHERE is_hidden) OR ${HAS_HIDDEN_ITEM}`;
  return (await orm.$count(copyHistoryTable, isHidden)) > 0;
}
