import { and, eq, max, type SQL, sql } from "drizzle-orm";
import type { Connection } from "../database/Database";
import { itemsTable } from "../database/schema";
import { compareItems, type ProjectItem } from "./projectItem";

type ItemRow = [id: string, text: string, color: number, selected: number, position: number];

export function matchLiveItems(projectId: string): SQL | undefined {
  return and(eq(itemsTable.projectId, projectId), eq(itemsTable.deleted, false));
}

/** Returns the project's live items in display order. */
export async function readProjectItems(
  { orm }: Connection,
  projectId: string,
): Promise<ProjectItem[]> {
  const rows = await orm.values<ItemRow>(
    sql`SELECT id, text, color, selected, position FROM ${itemsTable} WHERE ${matchLiveItems(projectId)}`,
  );
  return rows
    .map(([id, text, color, selected, position]) => ({
      id,
      projectId,
      text,
      color,
      selected: selected === 1,
      position,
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
