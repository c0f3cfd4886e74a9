import type { Connection, Transaction } from "../database/Database";
import { enqueueAllUploads } from "../records/mediaQueue";
import { enqueueAllRecords } from "../records/syncQueue";

export async function readCursor(connection: Connection): Promise<string | null> {
  const [row] = await connection.executeStatement("SELECT cursor FROM sync_state");
  return (row?.[0] ?? null) as string | null;
}

export async function writeCursor(transaction: Transaction, cursor: string | null): Promise<void> {
  await transaction.executeStatement("UPDATE sync_state SET cursor = ?", [cursor]);
}

/** Makes the next run pull everything and offer every local record and media object. */
export async function resetSyncProgress(transaction: Transaction): Promise<void> {
  await enqueueAllRecords(transaction);
  await enqueueAllUploads(transaction);
  await writeCursor(transaction, null);
}
