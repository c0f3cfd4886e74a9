import { computeSearchText } from "../common/foldText";
import { UserError } from "../common/UserError";
import type { Database, Transaction } from "./Database";
import migrations from "./migrations/bundle.json";

const CONNECTION_PRAGMAS = [
  // It must precede WAL. Larger pages speed up bulk work, but each small commit writes whole pages.
  "page_size = 16384",
  "journal_mode = WAL",
  "synchronous = FULL",
  // A multi-row statement would otherwise write its statement journal to a temporary file.
  "temp_store = MEMORY",
  // At most 64 MB, which holds about 100,000 items with their indexes.
  "cache_size = -64000",
];

const ITEMS_PER_BATCH = 500;

/** Returns the number of applied migrations, which is 0 for a new database. */
export async function readSchemaVersion(database: Database): Promise<number> {
  const rows = await database.runQuery((connection) =>
    connection.executeStatement("PRAGMA user_version"),
  );
  return Number(rows[0]?.[0]);
}

/** Visits only non-ASCII texts, whose length in bytes and in characters differs. */
async function recomputeSearchTexts(transaction: Transaction): Promise<void> {
  for (let lastRowId: number | undefined = 0; lastRowId !== undefined;) {
    const rows = (await transaction.executeStatement(
      `SELECT rowid, text FROM items
       WHERE rowid > ? AND length(text) != length(CAST(text AS BLOB)) ORDER BY rowid LIMIT ?`,
      [lastRowId, ITEMS_PER_BATCH],
    )) as [rowId: number, text: string][];
    await transaction.executeStatement(
      "UPDATE items SET search_text = value ->> 1 FROM json_each(?) WHERE items.rowid = value ->> 0",
      [JSON.stringify(rows.map(([rowId, text]) => [rowId, computeSearchText(text)]))],
    );
    lastRowId = rows.at(-1)?.[0];
  }
}

/** Applies the migrations after `schemaVersion` in one transaction. */
export async function migrateDatabase(database: Database, schemaVersion: number): Promise<void> {
  if (schemaVersion > migrations.length) {
    throw new UserError(
      "Your projects were saved by a newer version of Joinery. Update the app to open them.",
    );
  }
  await database.runQuery(async (connection) => {
    for (const pragma of CONNECTION_PRAGMAS) await connection.executeStatement(`PRAGMA ${pragma}`);
  });
  if (schemaVersion === migrations.length) return;
  await database.runTransaction(async (transaction) => {
    for (const statement of migrations.slice(schemaVersion).flat())
      await transaction.executeStatement(statement);
    await recomputeSearchTexts(transaction);
    // The previous version skipped fields and entity types that it did not know, so pull them again.
    await transaction.executeStatement("UPDATE sync_state SET cursor = NULL");
    await transaction.executeStatement(`PRAGMA user_version = ${migrations.length}`);
  });
}
