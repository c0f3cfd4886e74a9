import { desc, eq, getTableColumns, lt } from "drizzle-orm";
import { createStore } from "zustand/vanilla";
import { compareStrings } from "../common/compareStrings";
import { UserError } from "../common/UserError";
import type { Connection, Transaction } from "../database/Database";
import { warehouseEntriesTable as table } from "../database/schema";
import { createEntry, type WarehouseEntry, type WarehouseRow } from "./warehouseEntry";

const PAGE_SIZE = 20;

export interface WarehouseState {
  /** The loaded entries, newest first. */
  entries: readonly WarehouseEntry[];
  /** False once every entry is loaded. */
  hasMore: boolean;
}

/** Reads and writes the warehouse table, and keeps its loaded pages current in `store`. */
export class WarehouseRepository {
  readonly store = createStore<WarehouseState>(() => ({ entries: [], hasMore: true }));
  /** The smallest id that a page has returned. */
  private cursor: string | undefined;

  /** Ids sort by time, so a page is one range of the primary key. */
  async loadNextPage({ orm }: Connection): Promise<void> {
    if (!this.store.getState().hasMore) return;
    const { text: _text, ...entryColumns } = getTableColumns(table);
    const page = await orm
      .select(entryColumns)
      .from(table)
      .where(this.cursor ? lt(table.id, this.cursor) : undefined)
      .orderBy(desc(table.id))
      .limit(PAGE_SIZE);
    this.cursor = page.at(-1)?.id;
    this.store.setState(({ entries }) => ({
      entries: [...entries, ...page.map(createEntry)],
      hasMore: page.length === PAGE_SIZE,
    }));
  }

  async readRow({ orm }: Connection, id: string): Promise<WarehouseRow> {
    const [row] = await orm.select().from(table).where(eq(table.id, id));
    if (!row) throw new UserError("This entry is no longer in the warehouse.");
    return row;
  }

  /** Does nothing when a row has the same id. */
  async insertRow(transaction: Transaction, row: WarehouseRow): Promise<void> {
    const insertedRows = await transaction.orm
      .insert(table)
      .values(row)
      .onConflictDoNothing()
      .returning({ id: table.id });
    const isInLoadedRange =
      !this.store.getState().hasMore || (this.cursor !== undefined && row.id >= this.cursor);
    if (insertedRows.length === 0 || !isInLoadedRange) return;
    transaction.runAfterCommit(() =>
      this.store.setState(({ entries }) => ({
        entries: [createEntry(row), ...entries].sort((first, second) =>
          compareStrings(second.id, first.id),
        ),
      })),
    );
  }

  /** Returns the deleted row. */
  async deleteRow(transaction: Transaction, id: string): Promise<WarehouseRow> {
    const row = await this.readRow(transaction, id);
    await transaction.orm.delete(table).where(eq(table.id, id));
    transaction.runAfterCommit(() =>
      this.store.setState(({ entries }) => ({
        entries: entries.filter((entry) => entry.id !== id),
      })),
    );
    return row;
  }
}
