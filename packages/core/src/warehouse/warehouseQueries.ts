import { desc, eq, getTableColumns } from "drizzle-orm";
import { UserError } from "../common/UserError";
import type { Connection, Transaction } from "../database/Database";
import { warehouseEntriesTable as table } from "../database/schema";
import { createEntry, type WarehouseEntry, type WarehouseRow } from "./warehouseEntry";

export interface WarehouseListing {
  /** Newest first. */
  entries: WarehouseEntry[];
  hasMore: boolean;
}

/** Ids sort by time, so the newest entries are one range of the primary key. */
export async function readEntries({ orm }: Connection, limit: number): Promise<WarehouseListing> {
  const { text: _text, ...entryColumns } = getTableColumns(table);
  const rows = await orm
    .select(entryColumns)
    .from(table)
    .orderBy(desc(table.id))
    .limit(limit + 1);
  return { entries: rows.slice(0, limit).map(createEntry), hasMore: rows.length > limit };
}

export async function readRow({ orm }: Connection, id: string): Promise<WarehouseRow> {
  const [row] = await orm.select().from(table).where(eq(table.id, id));
  if (!row) throw new UserError("This entry is no longer in the warehouse.");
  return row;
}

/** Does nothing when a row has the same id. */
export async function insertRow({ orm }: Transaction, row: WarehouseRow): Promise<void> {
  await orm.insert(table).values(row).onConflictDoNothing();
}

/** Returns the deleted row. */
export async function deleteRow(transaction: Transaction, id: string): Promise<WarehouseRow> {
  const row = await readRow(transaction, id);
  await transaction.orm.delete(table).where(eq(table.id, id));
  return row;
}
