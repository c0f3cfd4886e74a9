import { createStore } from "zustand/vanilla";
import { compareStrings } from "../common/compareStrings";
import { UserError } from "../common/UserError";
import type { BaseContext } from "../createBaseServices";
import type { RecordWrite } from "../records/applyWrite";
import {
  createEntrySchema,
  type DictionaryEntry,
  type DictionaryFields,
  foldCase,
} from "./dictionaryEntry";

type Dependencies = Pick<BaseContext, "database" | "records" | "recordWriter" | "generateId">;

export class DictionaryService {
  /** Live entries, sorted by term. Undefined until `loadEntries` has run. */
  readonly store = createStore<{ entries?: readonly DictionaryEntry[] }>(() => ({}));

  constructor(private readonly dependencies: Dependencies) {
    dependencies.records.changes.subscribe(({ records }) => {
      const { entries } = this.store.getState();
      if (!entries) return;
      const changedEntries = records.filter((record) => record.entityType === "dictEntry");
      if (changedEntries.length > 0) this.publishEntries([...entries, ...changedEntries]);
    });
  }

  /** Reads the database on the first call only. */
  async loadEntries(): Promise<readonly DictionaryEntry[]> {
    const { database, records } = this.dependencies;
    return (
      this.store.getState().entries ??
      database.runQuery(async (connection) =>
        this.publishEntries(await records.findRecords(connection, "dictEntry", "NOT deleted")),
      )
    );
  }

  /** Returns the loaded entries, except the one with `excludedId`. */
  getEntries(excludedId?: string): DictionaryEntry[] {
    return this.store.getState().entries?.filter(({ id }) => id !== excludedId) ?? [];
  }

  /** Creates an entry, or replaces the one with `id`, even if sync has deleted it meanwhile. */
  async saveEntry(input: DictionaryFields, id = this.dependencies.generateId()): Promise<void> {
    await this.loadEntries();
    const { data: fields, error } = createEntrySchema(this.getEntries(id)).safeParse(input);
    if (error) throw new UserError(error.issues[0]?.message ?? error.message);
    await this.saveWrite({ entityType: "dictEntry", id, operation: "create", fields });
  }

  /** Resolves to a function that undoes the delete. */
  async deleteEntry(entry: DictionaryEntry): Promise<() => Promise<void>> {
    await this.saveWrite({ entityType: "dictEntry", id: entry.id, operation: "delete" });
    return () => this.saveEntry(entry, entry.id);
  }

  private async saveWrite(write: RecordWrite<"dictEntry">): Promise<void> {
    const { database, recordWriter } = this.dependencies;
    await database.runTransaction((transaction) => recordWriter.saveRecords(transaction, [write]));
  }

  /** Of several versions with one id, the last wins. */
  private publishEntries(versions: readonly DictionaryEntry[]): DictionaryEntry[] {
    const entries = [...new Map(versions.map((entry) => [entry.id, entry])).values()]
      .filter(({ deleted }) => !deleted)
      .map((entry) => ({ entry, sortKey: `${foldCase(entry.term)}\0${entry.id}` }))
      .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
      .map(({ entry }) => entry);
    this.store.setState({ entries });
    return entries;
  }
}
