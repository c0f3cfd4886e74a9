import { compareStrings } from "../common/strings";
import { UserError } from "../common/UserError";
import type { Database } from "../database/Database";
import type { RecordWrite } from "../records/applyWrite";
import type { RecordRepository } from "../records/RecordRepository";
import type { RecordWriter } from "../records/RecordWriter";
import {
  createEntrySchema,
  type DictionaryEntry,
  type DictionaryFields,
  foldCase,
} from "./dictionaryEntry";

interface Dependencies {
  database: Database;
  records: RecordRepository;
  recordWriter: RecordWriter;
  generateId(): string;
}

export class DictionaryService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Returns the live entries, sorted by term. */
  async loadEntries(): Promise<readonly DictionaryEntry[]> {
    const { database, records } = this.dependencies;
    const entries = await database.runQuery((connection) =>
      records.findRecords(connection, "dictEntry", "NOT deleted"),
    );
    return entries
      .map((entry) => ({ entry, sortKey: `${foldCase(entry.term)}\0${entry.id}` }))
      .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
      .map(({ entry }) => entry);
  }

  /** Creates an entry, or replaces the one with `id`, even if sync has deleted it meanwhile. */
  async saveEntry(input: DictionaryFields, id = this.dependencies.generateId()): Promise<void> {
    const { data: fields, error } = createEntrySchema(await this.loadEntries(), id).safeParse(
      input,
    );
    if (error) throw new UserError(error.issues[0]?.message ?? error.message);
    await this.saveWrite({ entityType: "dictEntry", id, operation: "create", fields });
  }

  /** Resolves to a function that undoes the delete. */
  async deleteEntry(entry: DictionaryEntry): Promise<() => Promise<void>> {
    await this.saveWrite({ entityType: "dictEntry", id: entry.id, operation: "delete" });
    const { database, recordWriter } = this.dependencies;
    return async () => {
      await database.runTransaction((transaction) =>
        recordWriter.restoreRecords(transaction, [entry.id]),
      );
    };
  }

  private async saveWrite(write: RecordWrite<"dictEntry">): Promise<void> {
    const { database, recordWriter } = this.dependencies;
    await database.runTransaction((transaction) => recordWriter.saveRecords(transaction, [write]));
  }
}
