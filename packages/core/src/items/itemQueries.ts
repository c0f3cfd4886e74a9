import type { SqlValue } from "@joinery/platform/sqlDatabase";
import { max } from "drizzle-orm";
import type { Connection } from "../database/Database";
import { PAGE_CONDITION, readRowIdPages } from "../database/readRowIdPages";
import { itemsTable } from "../database/schema";
import { matchLiveItems } from "../projects/projectQueries";
import { LIVE_CHILD_CONDITION } from "../records/RecordRepository";
import type { ProjectItem } from "./projectItem";

type ItemRow = [id: string, text: string, color: number, selected: number, position: string];

/** The order of `compareItems`. */
const DISPLAY_ORDER = "ORDER BY position, id";
/** The characters that one task reads and measures. */
export const PAGE_LENGTH = 1_000_000;

/** Passes the project's live items to `handleItem` in display order, in one task for each page. */
export async function scanProjectItems(
  connection: Connection,
  projectId: string,
  handleItem: (item: ProjectItem) => void,
): Promise<void> {
  const pages = await readRowIdPages(connection, {
    clause: `FROM items WHERE ${LIVE_CHILD_CONDITION}`,
    parameters: [projectId],
    order: DISPLAY_ORDER,
    longColumn: "text",
    pageLength: PAGE_LENGTH,
  });
  for (const rowIds of pages)
    (await readItems(connection, projectId, PAGE_CONDITION, [rowIds])).forEach(handleItem);
}

/** Returns the project's live items in display order: all, or those among `itemIds`. */
export function readProjectItems(
  connection: Connection,
  projectId: string,
  itemIds?: readonly string[],
): Promise<ProjectItem[]> {
  if (!itemIds) return readItems(connection, projectId, LIVE_CHILD_CONDITION, [projectId]);
  const condition = `${LIVE_CHILD_CONDITION} AND id IN (SELECT value FROM json_each(?))`;
  return readItems(connection, projectId, condition, [projectId, JSON.stringify(itemIds)]);
}

async function readItems(
  connection: Connection,
  projectId: string,
  condition: string,
  parameters: SqlValue[],
): Promise<ProjectItem[]> {
  // One JSON value crosses into JavaScript faster than its rows. `quote` keeps every digit of a real.
  const [result] = await connection.executeStatement(
    `SELECT json_group_array(json_array(id, text, color, selected, quote(position)) ${DISPLAY_ORDER})
     FROM items WHERE ${condition}`,
    parameters,
  );
  const rows: ItemRow[] = JSON.parse(result?.[0] as string);
  return rows.map(([id, text, color, selected, position]) => ({
    id,
    projectId,
    text,
    color,
    selected: selected === 1,
    position: Number(position),
  }));
}

/** Returns 0 for a project without items. */
export async function readLastPosition({ orm }: Connection, projectId: string): Promise<number> {
  const [row] = await orm
    .select({ position: max(itemsTable.position) })
    .from(itemsTable)
    .where(matchLiveItems(projectId));
  return row?.position ?? 0;
}
