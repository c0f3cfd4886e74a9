import { z } from "zod";
import type { Connection, Transaction } from "../database/Database";

const identifiedChangeSchema = z.object({ id: z.string() }).catch({ id: "" });

/** Returns how many records the server holds in a version that only a newer app can read. */
export async function countUnreadableRecords(connection: Connection): Promise<number> {
  const [row] = await connection.executeStatement("SELECT count(*) FROM unreadable_records");
  return Number(row?.[0]);
}

export async function addUnreadableRecords(
  transaction: Transaction,
  changes: readonly unknown[],
): Promise<void> {
  if (changes.length === 0) return;
  await transaction.executeStatement(
    "INSERT OR IGNORE INTO unreadable_records (id) SELECT value FROM json_each(?)",
    [JSON.stringify(changes.map((change) => identifiedChangeSchema.parse(change).id))],
  );
}

export async function removeUnreadableRecords(
  transaction: Transaction,
  records: readonly { id: string }[],
): Promise<void> {
  if (records.length === 0 || (await countUnreadableRecords(transaction)) === 0) return;
  await transaction.executeStatement(
    "DELETE FROM unreadable_records WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(records.map(({ id }) => id))],
  );
}

export async function clearUnreadableRecords(transaction: Transaction): Promise<void> {
  await transaction.executeStatement("DELETE FROM unreadable_records");
}
