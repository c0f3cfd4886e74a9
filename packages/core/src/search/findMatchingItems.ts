import { sql } from "drizzle-orm";
import type { Connection } from "../database/Database";
import type { ProjectItem } from "../items/projectItem";

export type MatchingItem = Pick<ProjectItem, "id" | "projectId" | "text">;

interface ItemSearch {
  /** Folded terms; at least one. */
  terms: readonly string[];
  projectIds: readonly string[];
  limit: number;
}

/** Returns the live items that contain every term, in the order of `projectIds`, then of the list. */
export async function findMatchingItems(
  { orm }: Connection,
  { terms, projectIds, limit }: ItemSearch,
): Promise<MatchingItem[]> {
  const termConditions = terms.map(
    (term) => sql`instr(coalesce(search_text, lower(text)), ${term})`,
  );
  // CROSS JOIN fixes the join order: one sequential scan reads each page of `items` once, whereas
  // the project index reads a page again for every project that has a row in it.
  const rows = await orm.values<[id: string, projectId: string, text: string]>(sql`
    WITH ranked_projects AS MATERIALIZED (
      SELECT CAST(value AS TEXT) AS project_id, key AS project_rank
      FROM json_each(${JSON.stringify(projectIds)})
    )
    SELECT id, project_id, text
    FROM items NOT INDEXED CROSS JOIN ranked_projects USING (project_id)
    WHERE ${sql.join(termConditions, sql` AND `)} AND NOT deleted
    ORDER BY project_rank, position, id
    LIMIT ${limit}`);
  return rows.map(([id, projectId, text]) => ({ id, projectId, text }));
}
