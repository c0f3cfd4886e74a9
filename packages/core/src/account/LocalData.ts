import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { StoreApi } from "zustand/vanilla";
import type { Database } from "../database/Database";
import * as schema from "../database/schema";
import type { DraftService } from "../drafts/DraftService";
import { hasHiddenHistory } from "../history/historyQueries";
import type { LockState } from "../projects/ProjectCatalog";
import { type UnlockPurpose, UnlockRequiredError } from "../projects/UnlockRequiredError";
import { readRecordObjectKeys } from "../records/mediaReferences";
import type { RecordRepository } from "../records/RecordRepository";
import { discardTombstones } from "../recovery/discardTombstones";
import { countConflictEntries, hasHiddenEntries } from "../recovery/recoveryQueries";
import type { SessionManager } from "../session/SessionManager";
import type { DataOwner } from "../session/session";
import { writePasscodeRecord } from "../settings/passcodeRecord";
import type { SecretStorage } from "../settings/SecretStorage";
import type { MediaGarbageCollector } from "../sync/media/MediaGarbageCollector";
import { readQueueSummary } from "../sync/readQueueSummary";
import { resetSyncProgress } from "../sync/syncCursor";
import type { SyncMetadata } from "../sync/syncMetadata";

/** Derived from the schema, so that it includes each new table. No account holds the warehouse. */
const REMOVED_TABLES = Object.values<SQLiteTable>(schema).filter(
  (table) => table !== schema.warehouseEntriesTable,
);

/** What removing the local data would lose. */
export interface RemovalSummary {
  /** True only after a sync that succeeded just now and left no change waiting. */
  isSynced: boolean;
  unsyncedChangeCount: number;
  /** Entries of "Replaced by sync", which exist on this device only. */
  conflictCount: number;
  unsavedDraftCount: number;
  /** True when the account holds all of the work. */
  isLossless: boolean;
}

export interface HiddenContentSources {
  database: Database;
  drafts: DraftService;
}

interface LocalDataDependencies extends HiddenContentSources {
  records: RecordRepository;
  sessions: SessionManager;
  secretStorage: SecretStorage;
  garbageCollector: MediaGarbageCollector;
  metadataStore: StoreApi<SyncMetadata>;
  lockStore: StoreApi<LockState>;
}

/** Also true for text that remains of a deleted hidden project. */
export function hasHiddenContent({ database, drafts }: HiddenContentSources): Promise<boolean> {
  return database.runQuery(async (connection) => {
    const rows = await connection.executeStatement(
      `SELECT 1 FROM projects
       WHERE is_hidden AND (NOT deleted OR id IN (SELECT value FROM json_each(?))) LIMIT 1`,
      [JSON.stringify(drafts.getProjectIds())],
    );
    return rows.length > 0 || (await hasHiddenEntries(connection)) || hasHiddenHistory(connection);
  });
}

/** Everything on the device that belongs to one account, or to none yet. */
export class LocalData {
  constructor(private readonly dependencies: LocalDataDependencies) {}

  async isUnlockRequired(): Promise<boolean> {
    return (
      !this.dependencies.lockStore.getState().isUnlocked && hasHiddenContent(this.dependencies)
    );
  }

  /** Call before `removeAll` or `assignOwner`. */
  async assertUnlocked(purpose: UnlockPurpose): Promise<void> {
    if (await this.isUnlockRequired())
      throw new UnlockRequiredError("Unlock your hidden projects first.", purpose);
  }

  readSummary(hasJustSynced: boolean): Promise<RemovalSummary> {
    const { database, records, drafts } = this.dependencies;
    return database.runQuery(async (connection) => {
      const unsyncedChangeCount = (await readQueueSummary(connection, records)).waitingCount;
      const isSynced = hasJustSynced && unsyncedChangeCount === 0;
      const conflictCount = await countConflictEntries(connection);
      const unsavedDraftCount = drafts.getProjectIds().length;
      const isLossless = isSynced && conflictCount + unsavedDraftCount === 0;
      return { isSynced, unsyncedChangeCount, conflictCount, unsavedDraftCount, isLossless };
    });
  }

  /** Keeps the data, and queues it for `nextOwner`. */
  async assignOwner(nextOwner: DataOwner | null): Promise<void> {
    const { database, sessions, metadataStore, lockStore, secretStorage } = this.dependencies;
    const owner = sessions.getOwner();
    const isOtherAddress = owner && nextOwner && owner.email !== nextOwner.email;
    // A passcode that the next owner has not entered must not open their hidden projects.
    if (isOtherAddress && !lockStore.getState().isUnlocked)
      await writePasscodeRecord(secretStorage, null);
    await database.runTransaction(async (transaction) => {
      await sessions.changeOwner(transaction, nextOwner);
      if (nextOwner) await resetSyncProgress(transaction);
      // Another address's account can hold live copies of the same records.
      if (isOtherAddress) await discardTombstones(transaction);
    });
    metadataStore.setState({ lastSyncAt: null });
  }

  /** Writes no tombstone, so the previous account keeps its copy. */
  async removeAll(nextOwner: DataOwner | null): Promise<void> {
    const { database, records, sessions, garbageCollector, metadataStore } = this.dependencies;
    // First, so that an interruption cannot leave the passcode or a draft to the next owner.
    await writePasscodeRecord(this.dependencies.secretStorage, null);
    await this.dependencies.drafts.removeAll();
    const objectKeys = await database.runTransaction(async (transaction) => {
      const recordObjectKeys = await readRecordObjectKeys(transaction);
      await records.deleteAllRecords(transaction);
      for (const table of REMOVED_TABLES) await transaction.orm.delete(table);
      await sessions.changeOwner(transaction, nextOwner);
      return recordObjectKeys;
    });
    metadataStore.setState({ lastSyncAt: null });
    await garbageCollector.deleteUnreferencedFiles(objectKeys);
  }
}
