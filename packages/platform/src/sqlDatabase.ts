export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlDatabase {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
}
