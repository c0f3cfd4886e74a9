import { and, count, desc, eq, type SQL, sql } from "drizzle-orm";
import type { Connection } from "../database/Database";
import { itemsTable, projectImagesTable } from "../database/schema";

const EXCERPT_ITEM_COUNT = 8;
const EXCERPT_LENGTH = 120;

export interface ProjectSummary {
  itemCount: number;
  imageCount: number;
  /** The label colors in use, ascending. */
  colors: number[];
  /** The first items on one line, selected ones first. */
  excerpt: string;
}

export function matchLiveItems(projectId: string): SQL | undefined {
  return and(eq(itemsTable.projectId, projectId), eq(itemsTable.deleted, false));
}

/** Returns each live project's id with the latest `updatedAt` of its items. Each is one index seek. */
export function readLastItemUpdates({
  orm,
}: Connection): Promise<[projectId: string, updatedAt: string | null][]> {
  return orm.values(
    sql`SELECT id, (SELECT max(updated_at) FROM items WHERE project_id = projects.id) FROM projects WHERE NOT deleted`,
  );
}

export async function readProjectSummary(
  { orm }: Connection,
  projectId: string,
): Promise<ProjectSummary> {
  const colorGroups = await orm
    .select({ color: itemsTable.color, itemCount: count() })
    .from(itemsTable)
    .where(matchLiveItems(projectId))
    .groupBy(itemsTable.color);
  const firstItems = await orm
    .select({
      text: sql<string>`substr(${itemsTable.text}, 1, ${EXCERPT_LENGTH})`,
    })
    .from(itemsTable)
    .where(matchLiveItems(projectId))
    .orderBy(desc(itemsTable.selected), itemsTable.position, itemsTable.id)
    .limit(EXCERPT_ITEM_COUNT);
  return {
    itemCount: colorGroups.reduce((total, group) => total + group.itemCount, 0),
    imageCount: await orm.$count(
      projectImagesTable,
      and(eq(projectImagesTable.projectId, projectId), eq(projectImagesTable.deleted, false)),
    ),
    colors: colorGroups.map(({ color }) => color).filter((color) => color !== 0),
    excerpt: firstItems
      .map(({ text }) => text)
      .join(" · ")
      .replace(/\s+/g, " "),
  };
}
