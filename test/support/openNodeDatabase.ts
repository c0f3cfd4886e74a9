import { DatabaseSync, type StatementSync } from "node:sqlite";
import type { SqlDatabase, SqlValue } from "@joinery/platform/sqlDatabase";

/** Opens real SQLite through `node:sqlite`. Like the app's adapter, it reuses prepared statements. */
export function openNodeDatabase(path = ":memory:"): SqlDatabase & { close(): void } {
  const database = new DatabaseSync(path);
  const statements = new Map<string, StatementSync>();
  return {
    async executeStatement(sql, parameters = []) {
      let statement = statements.get(sql);
      if (!statement) {
        statement = database.prepare(sql);
        statement.setReturnArrays(true);
        statements.set(sql, statement);
      }
      return statement.all(...parameters) as unknown as SqlValue[][];
    },
    close: () => database.close(),
  };
}
