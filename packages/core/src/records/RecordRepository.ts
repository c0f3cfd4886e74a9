import type { SqlValue } from "@joinery/platform/sqlDatabase";
import type { EntityType, RecordOf, SyncRecord } from "@joinery/shared/records";
import { getTableColumns, getTableName } from "drizzle-orm";
import { EventEmitter } from "../common/EventEmitter";
import { splitIntoBatches } from "../common/splitIntoBatches";
import type { Connection, Transaction } from "../database/Database";
import { ENTITY_REGISTRY, ENTITY_TYPES, groupByEntityType } from "./entityRegistry";

export interface RecordChangeEvent {
  records: readonly SyncRecord[];
  origin: "local" | "remote";
}

const ROWS_PER_STATEMENT = 100;

/**
 * Reads and writes whole records of any synced entity. The statements are built from the Drizzle
 * schema and run directly, because the query builder's cost per value dominates bulk operations.
 */
export class RecordRepository {
  /** Emits after each commit that wrote records. */
  readonly changes = new EventEmitter<RecordChangeEvent>();

  /** `condition` is a constant SQL expression whose `?` markers take `parameters`. */
  async findRecords<Type extends EntityType>(
    connection: Connection,
    entityType: Type,
    condition: string,
    parameters: SqlValue[] = [],
  ): Promise<RecordOf<Type>[]> {
    const { table, derivedColumns } = ENTITY_REGISTRY[entityType];
    const columns = Object.entries(getTableColumns(table))
      .filter(([field]) => !derivedColumns?.[field])
      .map(([field, { name, dataType }], index) => ({
        field,
        name,
        index,
        isBoolean: dataType === "boolean",
      }));
    const rows = await connection.executeStatement(
      `SELECT ${columns.map(({ name }) => name).join()} FROM ${getTableName(table)} WHERE ${condition}`,
      parameters,
    );
    return rows.map((row) => {
      const record: Record<string, unknown> = { entityType };
      for (const { field, index, isBoolean } of columns)
        record[field] = isBoolean ? row[index] === 1 : row[index];
      return record as RecordOf<Type>;
    });
  }

  /** Includes tombstones. */
  findRecordsByIds<Type extends EntityType>(
    connection: Connection,
    entityType: Type,
    ids: readonly string[],
  ): Promise<RecordOf<Type>[]> {
    return this.findRecords(connection, entityType, "id IN (SELECT value FROM json_each(?))", [
      JSON.stringify(ids),
    ]);
  }

  /** Returns the stored records with the ids of `keys`, by id. Includes tombstones. */
  async findRecordMap(
    connection: Connection,
    entityType: EntityType,
    keys: readonly { id: string }[],
  ): Promise<Map<string, SyncRecord>> {
    const ids = keys.map(({ id }) => id);
    const records = await this.findRecordsByIds(connection, entityType, ids);
    return new Map(records.map((record) => [record.id, record]));
  }

  findLiveProjectRecords<Type extends "item" | "projectImage">(
    connection: Connection,
    entityType: Type,
    projectId: string,
  ): Promise<RecordOf<Type>[]> {
    return this.findRecords(connection, entityType, "project_id = ? AND NOT deleted", [projectId]);
  }

  /** Stores `records` unchanged. Only `RecordWriter` and the sync engine call this. */
  async upsertRecords(
    transaction: Transaction,
    records: readonly SyncRecord[],
    origin: RecordChangeEvent["origin"],
  ): Promise<void> {
    if (records.length === 0) return;
    for (const [entityType, group] of groupByEntityType(records))
      await upsertRows(transaction, entityType, group);
    transaction.runAfterCommit(() => this.changes.emit({ records, origin }));
  }

  /** Deletes every row, leaving no tombstone. `changes` reports each live record as deleted. */
  async deleteAllRecords(transaction: Transaction): Promise<void> {
    const records: SyncRecord[] = [];
    for (const entityType of ENTITY_TYPES) {
      for (const record of await this.findRecords(transaction, entityType, "NOT deleted"))
        records.push({ ...record, deleted: true });
      await transaction.orm.delete(ENTITY_REGISTRY[entityType].table);
    }
    transaction.runAfterCommit(() => this.changes.emit({ records, origin: "remote" }));
  }
}

async function upsertRows<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  records: readonly RecordOf<Type>[],
): Promise<void> {
  const { table, derivedColumns } = ENTITY_REGISTRY[entityType];
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, column]) => column.name);
  const assignments = names
    .filter((name) => name !== "id")
    .map((name) => `${name}=excluded.${name}`);
  const rowMarkers = `(${names.map(() => "?").join()})`;
  const valueGetters = columns.map(
    ([field]) =>
      derivedColumns?.[field] ??
      ((record: Record<string, SqlValue | boolean>) => record[field] ?? null),
  );
  for (const batch of splitIntoBatches(records, ROWS_PER_STATEMENT)) {
    const parameters: SqlValue[] = [];
    for (const record of batch) {
      for (const getValue of valueGetters) {
        const value = getValue(record);
        parameters.push(typeof value === "boolean" ? Number(value) : value);
      }
    }
    await transaction.executeStatement(
      `INSERT INTO ${getTableName(table)} (${names.join()}) VALUES ${batch.map(() => rowMarkers).join()}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
      parameters,
    );
  }
}
