import { eq, sql } from "drizzle-orm";
import type { Connection, Transaction } from "../database/Database";
import { mediaTransfersTable } from "../database/schema";
import { SELECT_LIVE_OBJECT_KEYS } from "./mediaReferences";

export type MediaTransfer = typeof mediaTransfersTable.$inferSelect;

/** An upload replaces a queued transfer of the same object. A download never does. */
export async function enqueueTransfers(
  transaction: Transaction,
  direction: MediaTransfer["direction"],
  objectKeys: readonly string[],
): Promise<void> {
  if (objectKeys.length === 0) return;
  await transaction.executeStatement(
    `INSERT OR ${direction === "upload" ? "REPLACE" : "IGNORE"}
     INTO media_transfers (direction, object_key) SELECT ?, value FROM json_each(?)`,
    [direction, JSON.stringify(objectKeys)],
  );
}

export async function enqueueAllUploads(transaction: Transaction): Promise<void> {
  await transaction.executeStatement(
    `INSERT OR REPLACE INTO media_transfers (direction, object_key)
     SELECT 'upload', object_key FROM (${SELECT_LIVE_OBJECT_KEYS})`,
  );
}

/** Returns the queued transfers, oldest first. `isReferenced` is false once no live record needs one. */
export async function readTransfers({
  orm,
}: Connection): Promise<(MediaTransfer & { isReferenced: boolean })[]> {
  const rows = await orm.values<[number, string, MediaTransfer["direction"], number]>(
    sql.raw(`SELECT sequence, object_key, direction, object_key IN (${SELECT_LIVE_OBJECT_KEYS})
             FROM media_transfers ORDER BY sequence`),
  );
  return rows.map(([sequence, objectKey, direction, isReferenced]) => ({
    sequence,
    objectKey,
    direction,
    isReferenced: isReferenced === 1,
  }));
}

export async function dequeueTransfer({ orm }: Transaction, sequence: number): Promise<void> {
  await orm.delete(mediaTransfersTable).where(eq(mediaTransfersTable.sequence, sequence));
}

export async function countTransfers(
  connection: Connection,
): Promise<{ uploadCount: number; downloadCount: number }> {
  // The unary plus makes the queue the outer loop, so that an empty queue reads no records.
  const [row] = await connection.executeStatement(
    `SELECT total(direction = 'upload'), total(direction = 'download')
     FROM media_transfers WHERE +object_key IN (${SELECT_LIVE_OBJECT_KEYS})`,
  );
  return { uploadCount: Number(row?.[0]), downloadCount: Number(row?.[1]) };
}
