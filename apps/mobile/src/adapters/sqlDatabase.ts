import type { SqlDatabase, SqlValue } from "@joinery/platform/sqlDatabase";
import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";

const MAX_CACHED_STATEMENT_COUNT = 64;

export async function openSqlDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync("joinery.db");
  /** Ordered from least to most recently used. */
  const statements = new Map<string, SQLiteStatement>();

  async function cacheStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    statements.set(sql, statement);
    for (const [cachedSql, cachedStatement] of statements) {
      if (statements.size <= MAX_CACHED_STATEMENT_COUNT) return;
      statements.delete(cachedSql);
      await cachedStatement.finalizeAsync();
    }
  }

  return {
    async executeStatement(sql, parameters = []): Promise<SqlValue[][]> {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.delete(sql);
      let rows: SqlValue[][];
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        rows = await result.getAllAsync();
      } catch (error) {
        // Finalizing a failed statement repeats its error.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
      await cacheStatement(sql, statement);
      return rows;
    },
  };
}
