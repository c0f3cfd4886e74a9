import type { Transaction } from "../database/Database";
import {
  mediaTransfersTable,
  replacedProjectsTable,
  replacedTextsTable,
  syncQueueTable,
} from "../database/schema";
import { readRecordObjectKeys } from "../records/mediaReferences";
import type { RecordRepository } from "../records/RecordRepository";

/**
 * Deletes every synced record without a tombstone, and returns their object keys. The warehouse
 * stays, since no account holds a copy of it.
 */
export async function deleteAccountData(
  transaction: Transaction,
  records: RecordRepository,
): Promise<string[]> {
  const objectKeys = await readRecordObjectKeys(transaction);
  await records.deleteAllRecords(transaction);
  const tables = [syncQueueTable, mediaTransfersTable, replacedTextsTable, replacedProjectsTable];
  for (const table of tables) await transaction.orm.delete(table);
  return objectKeys;
}
