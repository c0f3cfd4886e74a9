import type { SqlValue } from "@joinery/platform/sqlDatabase";
import type { EntityType, RecordOf } from "@joinery/shared/records";
import { getTableColumns, getTableName } from "drizzle-orm";
import { ENTITY_REGISTRY } from "./entityRegistry";

/** `insert` is for rows known to be new. It is faster, because it needs no statement journal. */
export type WriteMode = "insert" | "upsert";

/**
 * Converts between one entity's records and its table's rows. The statements are built from the
 * Drizzle schema and run directly, because the query builder's cost per value dominates bulk work.
 */
export class RowMapper<Type extends EntityType> {
  readonly selectStatement: string;
  private readonly tableName: string;
  private readonly fieldColumns: { field: string; isBoolean: boolean }[];
  private readonly derivedValueGetters: ((record: RecordOf<Type>) => SqlValue)[];
  /** The columns of the record's fields, then the derived ones. */
  private readonly columnNames: string[];

  constructor(private readonly entityType: Type) {
    const { table, derivedColumns = {} } = ENTITY_REGISTRY[entityType];
    const columns = Object.entries(getTableColumns(table)).map(([field, { name, dataType }]) => ({
      field,
      name,
      isBoolean: dataType === "boolean",
      getValue: derivedColumns[field],
    }));
    const stored = columns.filter(({ getValue }) => !getValue);
    const derived = columns.filter(({ getValue }) => getValue);
    this.tableName = getTableName(table);
    this.fieldColumns = stored;
    this.derivedValueGetters = derived.flatMap(({ getValue }) => getValue ?? []);
    this.columnNames = [...stored, ...derived].map(({ name }) => name);
    this.selectStatement = `SELECT ${stored.map(({ name }) => name).join()} FROM ${this.tableName}`;
  }

  convertRow(row: readonly SqlValue[]): RecordOf<Type> {
    const record: Record<string, unknown> = { entityType: this.entityType };
    this.fieldColumns.forEach(({ field, isBoolean }, index) => {
      record[field] = isBoolean ? row[index] === 1 : row[index];
    });
    return record as RecordOf<Type>;
  }

  /** Returns the parameters for `createWriteStatement(mode, records.length)`. */
  createParameters(records: readonly RecordOf<Type>[]): SqlValue[] {
    const parameters: SqlValue[] = [];
    for (const record of records) {
      for (const { field, isBoolean } of this.fieldColumns) {
        const value = record[field as keyof typeof record];
        parameters.push(isBoolean ? Number(value) : (value as SqlValue));
      }
      for (const getValue of this.derivedValueGetters) parameters.push(getValue(record));
    }
    return parameters;
  }

  createWriteStatement(mode: WriteMode, rowCount: number): string {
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
