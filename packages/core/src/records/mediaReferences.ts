import type { SyncRecord } from "@joinery/shared/records";
import { getTableColumns, getTableName } from "drizzle-orm";
import type { Connection } from "../database/Database";
import { ENTITY_REGISTRY } from "./entityRegistry";

function selectObjectKeys(condition: string): string {
  return Object.values(ENTITY_REGISTRY)
    .filter(({ table }) => "objectKey" in getTableColumns(table))
    .map(({ table }) => `SELECT object_key FROM ${getTableName(table)} WHERE ${condition}`)
    .join(" UNION ");
}

export const SELECT_LIVE_OBJECT_KEYS = selectObjectKeys("NOT deleted");

/** Returns the object keys that `current` versions reference and their `previous` ones did not. */
export function getAddedObjectKeys(
  changes: readonly { previous: SyncRecord | undefined; current: SyncRecord }[],
): string[] {
  const getLiveKey = (record: SyncRecord | undefined): string | null =>
    record && "objectKey" in record && !record.deleted ? record.objectKey : null;
  const objectKeys: string[] = [];
  for (const { previous, current } of changes) {
    const objectKey = getLiveKey(current);
    if (objectKey && objectKey !== getLiveKey(previous)) objectKeys.push(objectKey);
  }
  return objectKeys;
}

/** Includes the keys of tombstones. */
export async function readRecordObjectKeys(connection: Connection): Promise<string[]> {
  return (await connection.executeStatement(selectObjectKeys("TRUE"))).flat() as string[];
}

/** Returns those of `objectKeys` that no live record, recovery entry or warehouse entry references. */
export async function findUnreferencedKeys(
  connection: Connection,
  objectKeys: readonly string[],
): Promise<string[]> {
  const rows = await connection.executeStatement(
    `SELECT value FROM json_each(?)
     EXCEPT SELECT object_key FROM (${SELECT_LIVE_OBJECT_KEYS})
     EXCEPT SELECT object_key FROM project_images
       WHERE EXISTS (SELECT 1 FROM recovery_entries WHERE record_id = project_images.id)
     EXCEPT SELECT object_key FROM warehouse_entries`,
    [JSON.stringify(objectKeys)],
  );
  return rows.flat() as string[];
}
