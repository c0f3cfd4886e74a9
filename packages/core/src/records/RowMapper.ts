import type { SqlValue } from "@joinery/platform/sqlDatabase";
import {
  ENTITIES,
  type EntityType,
  getFieldValue,
  type RecordOf,
  type SyncRecord,
} from "@joinery/shared/records";
import { getTableColumns, getTableName } from "drizzle-orm";
import { ENTITY_REGISTRY } from "./entityRegistry";

/** `insert` is for rows known to be new. It is faster, because it needs no statement journal. */
export type WriteMode = "insert" | "upsert";

function serializeFieldTimestamps(record: SyncRecord): string {
  const timestamps: Record<string, unknown> = {};
  for (const { timestampName } of ENTITIES[record.entityType].timestampedFields)
    timestamps[timestampName] = getFieldValue(record, timestampName);
  return JSON.stringify(timestamps);
}

/**
 * Converts between one entity's records and its table's rows. The statements are built from the
 * Drizzle schema and run directly, because the query builder's cost per value dominates bulk work.
 */
export class RowMapper<Type extends EntityType> {
  readonly selectStatement: string;
  private readonly tableName: string;
  private readonly fieldColumns: { field: string; dataType: string }[];
  private readonly derivedValueGetters: ((record: RecordOf<Type>) => SqlValue)[];
  /** The columns of the record's fields, then `field_timestamps`, then the derived ones. */
  private readonly columnNames: string[];
  private readonly writeStatements: Record<WriteMode, string[]> = { insert: [], upsert: [] };

  constructor(private readonly entityType: Type) {
    const { table, derivedColumns = {} } = ENTITY_REGISTRY[entityType];
    const { fieldTimestamps, ...tableColumns } = getTableColumns(table);
    const columns = Object.entries(tableColumns).map(([field, { name, dataType }]) => ({
      field,
      name,
      dataType,
      getValue: derivedColumns[field],
    }));
    const stored = columns.filter(({ getValue }) => !getValue);
    const derived = columns.filter(({ getValue }) => getValue);
    this.tableName = getTableName(table);
    this.fieldColumns = stored;
    this.derivedValueGetters = derived.flatMap(({ getValue }) => getValue ?? []);
    const selectedNames = [...stored.map(({ name }) => name), "field_timestamps"];
    this.columnNames = [...selectedNames, ...derived.map(({ name }) => name)];
    this.selectStatement = `SELECT ${selectedNames.join()} FROM ${this.tableName}`;
  }

  convertRow(row: readonly SqlValue[]): RecordOf<Type> {
    const record: Record<string, unknown> = { entityType: this.entityType };
    this.fieldColumns.forEach(({ field, dataType }, index) => {
      const value = row[index];
      if (value === null) return;
      if (dataType === "json") record[field] = JSON.parse(value as string);
      else record[field] = dataType === "boolean" ? value === 1 : value;
    });
    const fieldTimestamps = row[this.fieldColumns.length];
    if (fieldTimestamps) Object.assign(record, JSON.parse(fieldTimestamps as string));
    return record as RecordOf<Type>;
  }

  /** Returns the parameters for `createWriteStatement(mode, records.length)`. */
  createParameters(records: readonly RecordOf<Type>[]): SqlValue[] {
    const parameters: SqlValue[] = [];
    for (const record of records) {
      // Counting properties is faster than looking up timestamps that a new record lacks.
      let timestampCount = Object.keys(record).length - 1;
      for (const { field, dataType } of this.fieldColumns) {
        const value = record[field as keyof typeof record];
        if (value !== undefined) timestampCount -= 1;
        if (value === undefined) parameters.push(null);
        else if (dataType === "json") parameters.push(JSON.stringify(value));
        else parameters.push(dataType === "boolean" ? Number(value) : (value as SqlValue));
      }
      parameters.push(timestampCount > 0 ? serializeFieldTimestamps(record) : null);
      for (const getValue of this.derivedValueGetters) parameters.push(getValue(record));
    }
    return parameters;
  }

  /** Returns the same string each time, which a statement cache finds without hashing it again. */
  createWriteStatement(mode: WriteMode, rowCount: number): string {
    const statements = this.writeStatements[mode];
    statements[rowCount] ??= this.buildWriteStatement(mode, rowCount);
    return statements[rowCount];
  }

  private buildWriteStatement(mode: WriteMode, rowCount: number): string {
    const { tableName, columnNames } = this;
    const rowMarkers = `(${columnNames.map(() => "?").join()})`;
    const target = `INTO ${tableName} (${columnNames.join()}) VALUES ${Array(rowCount).fill(rowMarkers).join()}`;
    if (mode === "insert") return `INSERT OR FAIL ${target}`;
    const assignments = columnNames
      .filter((name) => name !== "id")
      .map((name) => `${name}=excluded.${name}`);
    return `INSERT ${target} ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`;
  }
}
