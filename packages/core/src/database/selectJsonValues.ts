import { type SQL, sql } from "drizzle-orm";

/** Returns a subquery for `IN` that binds `values` as one parameter, however many there are. */
export function selectJsonValues(values: readonly (string | number)[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
