import type { FileStorage } from "@joinery/platform/fileStorage";
import type { SyncRecord } from "@joinery/shared/records";
import { and, eq, lt, type SQL } from "drizzle-orm";
import type { StoreApi } from "zustand/vanilla";
import { UserError } from "../common/UserError";
import type { Connection, Database, Transaction } from "../database/Database";
import { recoveryEntriesTable } from "../database/schema";
import type { LockState, ProjectCatalog } from "../projects/ProjectCatalog";
import type { CorrectedClock } from "../records/CorrectedClock";
import type { RecoveryEntry } from "../records/recoveryEntries";
import {
  deleteRows,
  type EntryContent,
  type EntrySummary,
  findEntry,
  matchAccessibleEntries,
  matchRowEntries,
  matchUnviewedConflicts,
  type RecoveryList,
  readContents,
  readSummaries,
} from "./recoveryQueries";
import { type RestoreDependencies, restoreEntry } from "./restoreEntry";
import {
  restoreSnapshots,
  type SnapshotCounts,
  type SnapshotDependencies,
} from "./restoreSnapshots";

export const RETENTION_DAY_COUNT = 30;
const RETENTION_MS = RETENTION_DAY_COUNT * 24 * 60 * 60 * 1000;

export interface RestoreResult {
  /** Null for a dictionary entry. */
  projectId: string | null;
  /** The titles of the projects that the restore made read-only, the restored one included. */
  readOnlyTitles: string[];
}

interface RecoveryDependencies extends RestoreDependencies, SnapshotDependencies {
  database: Database;
  projectCatalog: ProjectCatalog;
  lockStore: StoreApi<LockState>;
  correctedClock: CorrectedClock;
  fileStorage: FileStorage;
}

/** Recently deleted, Earlier versions and Replaced by sync. No method consults the plan. */
export class RecoveryService {
  constructor(private readonly dependencies: RecoveryDependencies) {}

  listEntries(list: RecoveryList): Promise<EntrySummary[]> {
    return this.dependencies.database.runQuery((connection) =>
      readSummaries(connection, list, this.getAccess()),
    );
  }

  /** Returns the first `limit` records of a row in full, or none once the row is gone. */
  async readEntry(
    entryId: number,
    limit = -1,
  ): Promise<(EntryContent & { imageUri: string | null })[]> {
    const { database, fileStorage } = this.dependencies;
    const contents = await database.runQuery(async (connection) => {
      const entry = await this.findAccessibleEntry(connection, entryId);
      return entry
        ? readContents(connection, and(matchRowEntries(entry), this.getAccess()), limit)
        : [];
    });
    return Promise.all(
      contents.map(async (content) => ({
        ...content,
        imageUri: content.objectKey && (await fileStorage.getFileUri(content.objectKey)),
      })),
    );
  }

  /** Returns a row's texts as stored, one item to a line. */
  async readEntryText(entryId: number): Promise<string> {
    const contents = await this.readEntry(entryId);
    return contents
      .filter(({ entityType }) => entityType === contents[0]?.entityType)
      .map(({ text }) => text)
      .join("\n");
  }

  async restoreEntry(entryId: number): Promise<RestoreResult> {
    const { database, projectCatalog } = this.dependencies;
    const { entriesById } = projectCatalog.store.getState();
    const projectId = await database.runTransaction(async (transaction) => {
      const entry = await this.findAccessibleEntry(transaction, entryId);
      if (!entry) throw new UserError("This has already been restored or removed.");
      return restoreEntry(this.dependencies, transaction, entry);
    });
    const readOnlyTitles = projectCatalog.store
      .getState()
      .entries.filter(
        ({ project, isReadOnly }) => isReadOnly && !entriesById.get(project.id)?.isReadOnly,
      )
      .map(({ project }) => project.title);
    return { projectId, readOnlyTitles };
  }

  restoreSnapshots(
    transaction: Transaction,
    snapshots: readonly SyncRecord[],
  ): Promise<SnapshotCounts> {
    return restoreSnapshots(this.dependencies, transaction, snapshots);
  }

  /** Deletes rows permanently. Emptying a list passes the displayed rows, so no other is deleted. */
  deleteEntries(entryIds: readonly number[]): Promise<void> {
    return this.dependencies.database.runTransaction((transaction) =>
      deleteRows(transaction, entryIds, this.getAccess()),
    );
  }

  countUnviewedConflicts(): Promise<number> {
    return this.dependencies.database.runQuery(({ orm }) =>
      orm.$count(recoveryEntriesTable, matchUnviewedConflicts(this.getAccess())),
    );
  }

  async markConflictsViewed(): Promise<void> {
    const { database, correctedClock } = this.dependencies;
    if ((await this.countUnviewedConflicts()) === 0) return;
    await database.runTransaction(({ orm }) =>
      orm
        .update(recoveryEntriesTable)
        .set({ viewedAt: correctedClock.getTimestamp() })
        .where(matchUnviewedConflicts(this.getAccess())),
    );
  }

  async deleteExpiredEntries(): Promise<void> {
    await this.dependencies.database.runTransaction(({ orm }) =>
      orm
        .delete(recoveryEntriesTable)
        .where(lt(recoveryEntriesTable.createdAt, this.getExpiryTimestamp())),
    );
  }

  private findAccessibleEntry(
    connection: Connection,
    entryId: number,
  ): Promise<RecoveryEntry | undefined> {
    return findEntry(connection, and(eq(recoveryEntriesTable.id, entryId), this.getAccess()));
  }

  private getAccess(): SQL | undefined {
    const { isUnlocked } = this.dependencies.lockStore.getState();
    return matchAccessibleEntries(isUnlocked, this.getExpiryTimestamp());
  }

  private getExpiryTimestamp(): string {
    return new Date(this.dependencies.correctedClock.getTimeMs() - RETENTION_MS).toISOString();
  }
}
