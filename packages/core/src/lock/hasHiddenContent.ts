import type { Connection } from "../database/Database";

/** Also counts deleted hidden projects whose text remains in "Replaced by sync". */
export async function hasHiddenContent(connection: Connection): Promise<boolean> {
  const rows = await connection.executeStatement(
    `SELECT 1 FROM projects
     WHERE (is_hidden OR (deleted AND id IN (SELECT id FROM replaced_projects WHERE is_hidden)))
       AND (NOT deleted OR id IN (SELECT project_id FROM replaced_texts))
     LIMIT 1`,
  );
  return rows.length > 0;
}
