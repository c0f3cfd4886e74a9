import { createLogger } from "@joinery/server/common/createLogger";
import { Database } from "@joinery/server/database/Database";
import { migrateDatabase } from "@joinery/server/database/migrateDatabase";
import { createPostgresSyncRepository } from "@joinery/server/sync/createPostgresSyncRepository";
import { createTestDatabase } from "./createTestDatabase";
import { createSyncService, type SyncBackend, type SyncBackendOptions } from "./SyncBackend";

/** Table names, in foreign-key order, with the column that holds the account id. */
const SYNC_TABLES = [
  ["accounts", "id"],
  ["write_batches", "account_id"],
  ["records", "account_id"],
];

/** Runs the production sync service and repository on a database of their own. */
export async function createPostgresSyncServer(
  options: SyncBackendOptions = {},
): Promise<SyncBackend<string[]>> {
  const testDatabase = await createTestDatabase();
  await migrateDatabase(testDatabase.url);
  const database = new Database(testDatabase.url, createLogger("silent"), 4);
  const syncService = createSyncService(createPostgresSyncRepository(database), options);

  return {
    async handleSync(accountId, request) {
      const { rows } = await database.pool.query(
        `WITH created AS (INSERT INTO accounts (id, email) VALUES ($1, $2) ON CONFLICT DO NOTHING)
         SELECT newest_time_us FROM accounts WHERE id = $1`,
        [accountId, `${accountId}@example.com`],
      );
      const newestTimeUs = Number(rows[0]?.newest_time_us ?? 0);
      return JSON.parse(await syncService.handleRequest({ accountId, newestTimeUs }, request));
    },
    async takeSnapshot(accountId) {
      const subqueries = SYNC_TABLES.map(
        ([table, column]) => `(SELECT json_agg(${table})::text FROM ${table} WHERE ${column} = $1)`,
      );
      const { rows } = await database.pool.query(`SELECT ARRAY[${subqueries}] AS tables`, [
        accountId,
      ]);
      return rows[0].tables;
    },
    restoreSnapshot: (accountId, snapshot) =>
      database.runTransaction(async ({ $client: client }) => {
        for (const [index, [table, column]] of SYNC_TABLES.entries()) {
          await client.query(`DELETE FROM ${table} WHERE ${column} = $1`, [accountId]);
          await client.query(
            `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
            [snapshot[index]],
          );
        }
      }),
    async stop() {
      await database.close();
      await testDatabase.drop();
    },
  };
}
