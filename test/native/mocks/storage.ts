import { DatabaseSync, type StatementSync } from "node:sqlite";
import { isAndroid } from "./nativeModule";

/** SQLiteModule.swift binds every number as REAL, and text up to its first U+0000. */
function convertParameter(value: string | number | null) {
  if (!isAndroid) return typeof value === "string" ? value.split("\0")[0] : value;
  return Number.isInteger(value) ? BigInt(value) : value;
}

/** expo-sqlite's native module, on real SQLite. */
export function createSqliteModule() {
  const database = new DatabaseSync(":memory:");

  class NativeStatement {
    statement: StatementSync | undefined;
    remainingRows: unknown[][] = [];
    async runAsync(_database: unknown, parameters: object) {
      if (!this.statement) throw new Error("Access to closed resource");
      const rows = this.statement.all(...Object.values(parameters).map(convertParameter));
      const [firstRowValues = [], ...remainingRows] = rows;
      this.remainingRows = remainingRows;
      return { firstRowValues };
    }
    async getAllAsync() {
      return this.remainingRows.splice(0);
    }
    async getColumnNamesAsync() {
      return this.statement?.columns().map(({ name }) => name);
    }
    async finalizeAsync() {
      this.statement = undefined;
    }
  }

  class NativeDatabase {
    async initAsync() {
      // The previous process may have ended inside a transaction.
      if (database.isTransaction) database.exec("ROLLBACK");
    }
    async prepareAsync(nativeStatement: NativeStatement, sql: string) {
      nativeStatement.statement = database.prepare(sql);
      nativeStatement.statement.setReturnArrays(true);
    }
  }

  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: "/SQLite",
    ensureDatabasePathExistsAsync: async () => undefined,
  };
}

/** SecureStoreModule.swift. Android's keystore is readable while the screen is locked. */
export function createSecureStoreModule(isScreenLocked: () => boolean) {
  const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
  const entries = new Map<string, { value: string; keychainAccessible?: number }>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    setValueWithKeyAsync: async (value: string, key: string, options: object) =>
      void entries.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key: string) => void entries.delete(key),
    async getValueWithKeyAsync(key: string) {
      const entry = entries.get(key);
      const isProtected = entry && entry.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      if (!isAndroid && isScreenLocked() && isProtected)
        throw new Error("User interaction is not allowed.");
      return entry?.value ?? null;
    },
  };
}

export function createAsyncStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}
