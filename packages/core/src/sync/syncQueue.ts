import type { SyncRecord } from "@joinery/shared/records";
import type { Transaction } from "../database/Database";
import { groupByEntityType } from "../records/entityRegistry";

export async function enqueueRecords(
  transaction: Transaction,
  records: readonly SyncRecord[],
): Promise<void> {
  for (const [entityType, group] of groupByEntityType(records)) {
    await transaction.executeStatement(
      "INSERT OR IGNORE INTO sync_queue (entity_type, record_id) SELECT ?, value FROM json_each(?)",
      [entityType, JSON.stringify(group.map(({ id }) => id))],
    );
  }
}
