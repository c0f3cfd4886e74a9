import { UserError } from "@joinery/core/common/UserError";
import type { SqlDatabase } from "@joinery/platform/sqlDatabase";
import { testHooks } from "../testHooks";

/** Long enough for a reloading page to release the lock. */
const LOCK_TIMEOUT_MS = 3_000;

let hasTabLock = false;

/** Takes a Web Lock that lasts until the tab closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request("joinery-database", { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        hasTabLock = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() =>
        reject(new UserError("Joinery is open in another tab. Close that tab, then try again.")),
      );
  });
}

/** Opens the real database, which only one tab can hold, and lets a test make its commits fail. */
export async function openBrowserDatabase(
  openSqlDatabase: () => Promise<SqlDatabase>,
): Promise<SqlDatabase> {
  if (!hasTabLock) await acquireTabLock();
  const database = await openSqlDatabase();
  return {
    executeStatement: (sql, parameters) =>
      testHooks.isStorageFull && sql === "COMMIT"
        ? Promise.reject(new Error("SQLITE_FULL: injected by testHooks.isStorageFull"))
        : database.executeStatement(sql, parameters),
  };
}
