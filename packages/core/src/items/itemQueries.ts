import { and, max, sql } from "drizzle-orm";
import type { Connection } from "../database/Database";
import { itemsTable } from "../database/schema";
import { matchLiveItems } from "../projects/projectQueries";
import { compareItems, type ProjectItem } from "./projectItem";

type ItemRow = [id: string, text: string, color: number, selected: number, position: string];

/** Returns the project's live items in display order: all, or those among `itemIds`. */
export async function readProjectItems(
  { orm }: Connection,
  projectId: string,
  itemIds?: readonly string[],
): Promise<ProjectItem[]> {
  const idCondition =
    itemIds && sql`id IN (SELECT value FROM json_each(${JSON.stringify(itemIds)}))`;
  // One JSON value crosses into JavaScript faster than its rows. `quote` keeps every digit of a real.
  const [result] = await orm.values<[string]>(
    sql`SELECT json_group_array(json_array(id, text, color, selected, quote(position)))
      FROM ${itemsTable} WHERE ${and(matchLiveItems(projectId), idCondition)}`,
  );
  const rows: ItemRow[] = JSON.parse(result?.[0] ?? "[]");
  return rows
    .map(([id, text, color, selected, position]) => ({
      id,
      projectId,
      text,
      color,
      selected: selected === 1,
      position: Number(position),
    }))
    .sort(compareItems);
}

/** Returns 0 for a project without items. */
export async function readLastPosition({ orm }: Connection, projectId: string): Promise<number> {
  const [row] = await orm
    .select({ position: max(itemsTable.position) })
    .from(itemsTable)
    .where(matchLiveItems(projectId));
  return row?.position ?? 0;
}
