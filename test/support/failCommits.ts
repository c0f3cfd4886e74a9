import type { TestApp } from "./createTestDevice";

/** Makes every SQLite commit fail, as on a full disk, until the returned function is called. */
export function failCommits({ sqlDatabase }: Pick<TestApp, "sqlDatabase">) {
  const { executeStatement } = sqlDatabase;
  sqlDatabase.executeStatement = (sql, parameters) =>
    sql === "COMMIT" ? Promise.reject(new Error("SQLITE_FULL")) : executeStatement(sql, parameters);
  return () => {
    sqlDatabase.executeStatement = executeStatement;
  };
}
