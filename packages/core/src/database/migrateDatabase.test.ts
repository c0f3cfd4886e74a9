import { openNodeDatabase } from "@joinery/test/support/openNodeDatabase";
import { expect, it, onTestFinished } from "vitest";
import { readCursor } from "../sync/syncCursor";
import { Database } from "./Database";
import { migrateDatabase, readSchemaVersion } from "./migrateDatabase";
import migrations from "./migrations/bundle.json";

const CURRENT_VERSION = migrations.length;

async function createSyncedDatabase() {
  const sqlDatabase = openNodeDatabase();
  const database = new Database(sqlDatabase);
  await migrateDatabase(database, 0);
  await sqlDatabase.executeStatement("INSERT INTO sync_state VALUES ('id', 'email', 'cursor')");
  return database;
}

function appendMigration(statements: string[]) {
  migrations.push(statements);
  onTestFinished(() => void migrations.pop());
}

it("resets the cursor only when it applies a migration", async () => {
  const database = await createSyncedDatabase();
  await migrateDatabase(database, CURRENT_VERSION);
  expect(await database.runQuery(readCursor)).toBe("cursor");
  appendMigration(["ALTER TABLE items ADD note text"]);
  await migrateDatabase(database, CURRENT_VERSION);
  expect(await database.runQuery(readCursor)).toBeNull();
  expect(await readSchemaVersion(database)).toBe(CURRENT_VERSION + 1);
});

it("rolls back a migration that fails", async () => {
  const database = await createSyncedDatabase();
  appendMigration(["DELETE FROM sync_state", "INVALID STATEMENT"]);
  await expect(migrateDatabase(database, CURRENT_VERSION)).rejects.toThrow();
  expect(await database.runQuery(readCursor)).toBe("cursor");
  expect(await readSchemaVersion(database)).toBe(CURRENT_VERSION);
});

it("refuses a database that a newer app wrote", async () => {
  const database = await createSyncedDatabase();
  await expect(migrateDatabase(database, CURRENT_VERSION + 1)).rejects.toThrow("Update the app");
});
