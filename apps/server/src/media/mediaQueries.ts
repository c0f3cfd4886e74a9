import { and, eq, lte, ne, notExists, type SQL, sum } from "drizzle-orm";
import type { NodePgDatabase } from "drizzle-orm/node-postgres";
import { mediaObjectsTable, recordsTable } from "../database/schema";

/** Returns the size of the account's objects, without the one that an upload to `key` replaces. */
export async function sumOtherObjectBytes(
  connection: NodePgDatabase,
  accountId: string,
  key: string,
): Promise<number> {
  const [row] = await connection
    .select({ byteCount: sum(mediaObjectsTable.byteCount) })
    .from(mediaObjectsTable)
    .where(and(eq(mediaObjectsTable.accountId, accountId), ne(mediaObjectsTable.key, key)));
  return Number(row?.byteCount ?? 0);
}

export async function upsertObject(
  connection: NodePgDatabase,
  object: typeof mediaObjectsTable.$inferInsert,
): Promise<void> {
  await connection
    .insert(mediaObjectsTable)
    .values(object)
    .onConflictDoUpdate({
      target: [mediaObjectsTable.accountId, mediaObjectsTable.key],
      set: object,
    });
}

function buildUnreferencedCondition(connection: NodePgDatabase, since: Date): SQL | undefined {
  const liveReferences = connection
    .select({ id: recordsTable.id })
    .from(recordsTable)
    .where(
      and(
        eq(recordsTable.accountId, mediaObjectsTable.accountId),
        eq(recordsTable.objectKey, mediaObjectsTable.key),
      ),
    );
  return and(lte(mediaObjectsTable.lastReferencedAt, since), notExists(liveReferences));
}

export async function findAccountsWithUnreferencedObjects(
  connection: NodePgDatabase,
  since: Date,
): Promise<string[]> {
  const rows = await connection
    .selectDistinct({ accountId: mediaObjectsTable.accountId })
    .from(mediaObjectsTable)
    .where(buildUnreferencedCondition(connection, since));
  return rows.map(({ accountId }) => accountId);
}

/** Returns the keys of the deleted rows. */
export async function deleteUnreferencedObjects(
  connection: NodePgDatabase,
  accountId: string,
  since: Date,
): Promise<string[]> {
  const rows = await connection
    .delete(mediaObjectsTable)
    .where(
      and(
        eq(mediaObjectsTable.accountId, accountId),
        buildUnreferencedCondition(connection, since),
      ),
    )
    .returning({ key: mediaObjectsTable.key });
  return rows.map(({ key }) => key);
}
