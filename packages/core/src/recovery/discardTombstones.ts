import { ENTITIES, ENTITY_TYPES } from "@joinery/shared/records";
import { getTableColumns, getTableName } from "drizzle-orm";
import type { Transaction } from "../database/Database";
import { ENTITY_REGISTRY } from "../records/entityRegistry";

/** Loses to any real timestamp. */
export const EPOCH_TIMESTAMP = new Date(0).toISOString();

/** A hidden project stays hidden if the other account holds an earlier, visible copy. */
const PROJECT_FIELD_TIMESTAMPS = `CASE WHEN is_hidden THEN json_object('isHiddenUpdatedAt',
  coalesce(field_timestamps ->> 'isHiddenUpdatedAt', updated_at)) END`;

/**
 * Keeps local deletions out of another account, after all records were enqueued for it. Recovery
 * entries need their tombstones, so those stay, but leave the queue and lose to any other version.
 * The live children of deleted projects become such tombstones too.
 */
export async function discardTombstones(transaction: Transaction): Promise<void> {
  for (const entityType of ENTITY_TYPES) {
    const { isProjectChild, userTextFields } = ENTITIES[entityType];
    const { table } = ENTITY_REGISTRY[entityType];
    const tableName = getTableName(table);
    const emptyAssignments = Object.entries(getTableColumns(table))
      .filter(([field]) => userTextFields.includes(field))
      .map(([, { name, dataType }]) => `, ${name} = '${dataType === "json" ? "[]" : ""}'`);
    const fieldTimestamps = entityType === "project" ? PROJECT_FIELD_TIMESTAMPS : "NULL";
    await transaction.executeStatement(
      `UPDATE ${tableName}
       SET deleted = 1, updated_at = ?, field_timestamps = ${fieldTimestamps} ${emptyAssignments.join("")}
       WHERE deleted ${isProjectChild ? "OR project_id IN (SELECT id FROM projects WHERE deleted)" : ""}`,
      [EPOCH_TIMESTAMP],
    );
    await transaction.executeStatement(
      `DELETE FROM sync_queue WHERE entity_type = ? AND record_id IN (SELECT id FROM ${tableName} WHERE deleted)`,
      [entityType],
    );
  }
}
