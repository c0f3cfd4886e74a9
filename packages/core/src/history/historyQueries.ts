import { type SQL, sql } from "drizzle-orm";
import type { Connection } from "../database/Database";
import { copyHistoryTable } from "../database/schema";

/** A project that has not synced yet counts as hidden. `DISTINCT` reads only the index. */
const HIDDEN_ITEM_IDS = sql`SELECT id FROM items WHERE project_id IN (
  SELECT DISTINCT project_id FROM items
  WHERE project_id NOT IN (SELECT id FROM projects WHERE NOT is_hidden))`;

/** Matches the entries that have an item in a hidden project. */
export const HAS_HIDDEN_ITEM: SQL = sql`(EXISTS (${HIDDEN_ITEM_IDS})
  AND EXISTS (SELECT 1 FROM json_each(item_ids) WHERE value IN (${HIDDEN_ITEM_IDS})))`;

export async function hasHiddenHistory({ orm }: Connection): Promise<boolean> {
  return (await orm.$count(copyHistoryTable, HAS_HIDDEN_ITEM)) > 0;
}
