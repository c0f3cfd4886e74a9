import { and, count, eq, isNotNull, lte, ne, notExists, type SQL, sql, sum } from "drizzle-orm";
import type { NodePgDatabase } from "drizzle-orm/node-postgres";
import { mediaObjectsTable, recordsTable } from "../database/schema";

/** Bounds the memory of one `listReferencedKeys` result. */
const MAX_LISTED_KEY_COUNT = 100_000;

export interface MediaUsage {
  objectCount: number;
  byteCount: number;
}

/** Totals the account's objects, without the one that an upload to `key` replaces. */
export async function readOtherObjectUsage(
  connection: NodePgDatabase,
  accountId: string,
  key: string,
): Promise<MediaUsage> {
  const [row] = await connection
    .select({ objectCount: count(), byteCount: sum(mediaObjectsTable.byteCount) })
    .from(mediaObjectsTable)
    .where(and(eq(mediaObjectsTable.accountId, accountId), ne(mediaObjectsTable.key, key)));
  return { objectCount: row?.objectCount ?? 0, byteCount: Number(row?.byteCount ?? 0) };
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

/** Lists the keys that the account's live records reference, and whether each has an object row. */
export function listReferencedKeys(
  connection: NodePgDatabase,
  accountId: string,
): Promise<{ key: string; hasRow: boolean }[]> {
  const { objectKey } = recordsTable;
  return connection
    .selectDistinctOn([objectKey], {
      key: sql<string>`${objectKey}`,
      hasRow: sql<boolean>`${mediaObjectsTable.key} IS NOT NULL`,
    })
    .from(recordsTable)
    .leftJoin(
      mediaObjectsTable,
      and(eq(mediaObjectsTable.accountId, accountId), eq(mediaObjectsTable.key, objectKey)),
    )
    .where(and(eq(recordsTable.accountId, accountId), isNotNull(objectKey)))
    .orderBy(objectKey)
    .limit(MAX_LISTED_KEY_COUNT);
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
