import type { SqlDatabase, SqlValue } from "@joinery/platform/sqlDatabase";
import type { Table } from "drizzle-orm";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { EventEmitter } from "../common/EventEmitter";
import { Mutex } from "../common/Mutex";
import { UserError } from "../common/UserError";
import type * as schema from "./schema";

export interface Connection extends SqlDatabase {
  orm: SqliteRemoteDatabase;
}

export interface Transaction extends Connection {
  /** Runs `callback` after the last write. Its rejection rolls the transaction back. */
  runBeforeCommit(callback: () => Promise<void>): void;
  /** Runs `callback` after a successful commit and before any other database access. */
  runAfterCommit(callback: () => void): void;
  /** Collects `CommitEvent.projectIds`. */
  projectIds: Set<string>;
}

export type TableName = Extract<(typeof schema)[keyof typeof schema], Table>["_"]["name"];

export interface CommitEvent {
  tableNames: ReadonlySet<string>;
  /** The projects whose own or child records were written. */
  projectIds: ReadonlySet<string>;
}

/** Captures the table that a statement writes. */
const WRITE_TARGET_PATTERN = /\b(?:INTO|UPDATE(?: OR \w+)?|DELETE FROM)\s+["`]?(\w+)/i;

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
  /** Emits after each commit, and after its `runAfterCommit` callbacks. */
  readonly commits = new EventEmitter<CommitEvent>();
  private readonly mutex = new Mutex();
  private readonly connection: Connection;
  private writtenTableNames = new Set<string>();

  constructor(sqlDatabase: SqlDatabase) {
    this.connection = createConnection((sql, parameters) => {
      const tableName = WRITE_TARGET_PATTERN.exec(sql)?.[1];
      if (tableName) this.writtenTableNames.add(tableName);
      return sqlDatabase.executeStatement(sql, parameters);
    });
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
      const beforeCommitCallbacks: (() => Promise<void>)[] = [];
      const afterCommitCallbacks: (() => void)[] = [];
      const projectIds = new Set<string>();
      this.writtenTableNames = new Set();
      let result: Result;
      try {
        await connection.executeStatement("BEGIN IMMEDIATE");
        result = await operation({
          ...connection,
          projectIds,
          runBeforeCommit: (callback) => beforeCommitCallbacks.push(callback),
          runAfterCommit: (callback) => afterCommitCallbacks.push(callback),
        });
        for (const callback of beforeCommitCallbacks) await callback();
        await connection.executeStatement("COMMIT");
      } catch (error) {
        // SQLite has already rolled back after errors such as SQLITE_FULL, so ROLLBACK may fail.
        await connection.executeStatement("ROLLBACK").catch(() => undefined);
        throw error instanceof UserError
          ? error
          : new UserError(WRITE_FAILURE_MESSAGE, { cause: error });
      }
      for (const callback of afterCommitCallbacks) callback();
      this.commits.emit({ tableNames: this.writtenTableNames, projectIds });
      return result;
    });
  }
}
