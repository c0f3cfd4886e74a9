import type { SqlValue } from "@joinery/platform/sqlDatabase";
import type { Connection } from "./Database";

/** What a row counts for, apart from its `longColumn`. */
const FIXED_ROW_LENGTH = 250;

interface PageQuery {
  /** A FROM clause with its condition. */
  clause: string;
  parameters: SqlValue[];
  /** An ORDER BY clause. */
  order: string;
  /** The one column whose length has no small limit. */
  longColumn: string;
  /** Pages are bounded in characters, because one item holds up to 100,000. */
  pageLength: number;
}

/** Its parameter is one result of `readRowIdPages`. */
export const PAGE_CONDITION = "rowid IN (SELECT value FROM json_each(?))";

/** Divides rows into pages that each fit in one task. Returns a JSON array of rowids for each. */
export async function readRowIdPages(
  connection: Connection,
  { clause, parameters, order, longColumn, pageLength }: PageQuery,
): Promise<SqlValue[]> {
  const rowLength = `${FIXED_ROW_LENGTH} + length(${longColumn})`;
  const rows = await connection.executeStatement(
    `SELECT json_group_array(row_id) FROM (
      SELECT rowid AS row_id, sum(${rowLength}) OVER (${order}) / ${pageLength} AS page ${clause}
    ) GROUP BY page ORDER BY page`,
    parameters,
  );
  return rows.flat();
}
