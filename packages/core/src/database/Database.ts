import type { SqlDatabase, SqlValue } from "@joinery/platform/sqlDatabase";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { Mutex } from "../common/Mutex";
import { UserError } from "../common/UserError";

export interface Connection extends SqlDatabase {
  orm: SqliteRemoteDatabase;
}

export interface Transaction extends Connection {
  /** Runs `callback` after a successful commit and before any other database access. */
  runAfterCommit(callback: () => void): void;
}

const WRITE_FAILURE_MESSAGE =
  "Couldn't save. Check that this device has free storage, then try again.";

function createConnection(executeStatement: SqlDatabase["executeStatement"]): Connection {
  const orm = drizzle(async (sql, parameters, method) => {
    const rows = await executeStatement(sql, parameters);
    return { rows: method === "get" ? (rows[0] as SqlValue[]) : rows };
  });
  return { executeStatement, orm };
}

/**
 * Serializes access to the single SQLite connection: a concurrent statement would otherwise join
 * an open transaction. A callback must use its argument, since a nested call deadlocks.
 */
export class Database {
  private readonly mutex = new Mutex();
  private readonly connection: Connection;

  constructor(sqlDatabase: SqlDatabase) {
    this.connection = createConnection((sql, parameters) =>
      sqlDatabase.executeStatement(sql, parameters),
    );
  }

  runQuery<Result>(query: (connection: Connection) => PromiseLike<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => query(this.connection));
  }

  /** Rolls back on any error. Errors other than `UserError` become the `cause` of one. */
  runTransaction<Result>(
    operation: (transaction: Transaction) => PromiseLike<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const { connection } = this;
      const callbacks: (() => void)[] = [];
      let result: Result;
      try {
        await connection.executeStatement("BEGIN IMMEDIATE");
        result = await operation({
          ...connection,
          runAfterCommit: (callback) => callbacks.push(callback),
        });
        await connection.executeStatement("COMMIT");
      } catch (error) {
        // SQLite has already rolled back after errors such as SQLITE_FULL, so ROLLBACK may fail.
        await connection.executeStatement("ROLLBACK").catch(() => undefined);
        throw error instanceof UserError
          ? error
          : new UserError(WRITE_FAILURE_MESSAGE, { cause: error });
      }
      for (const callback of callbacks) callback();
      return result;
    });
  }
}
