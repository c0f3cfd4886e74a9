import type { SyncRecord } from "@joinery/shared/records";
import { createStore } from "zustand/vanilla";
import type { Connection, Database, Transaction } from "../database/Database";
import type { RecordWrite } from "../records/applyWrite";
import { OptimisticOverlay } from "../records/OptimisticOverlay";
import { getItemText, type RecordRepository } from "../records/RecordRepository";
import { applyItemChanges, type ItemChange } from "./applyItemChanges";
import { PAGE_LENGTH, scanProjectItems } from "./itemQueries";
import type { ProjectItem } from "./projectItem";

/** More changes do not fit in one task. They show at their commit, by a reload of the project. */
export const MAX_INCREMENTAL_CHANGE_COUNT = 10_000;

interface CacheEntry {
  referenceCount: number;
  loadPromise: Promise<void>;
  overlay: OptimisticOverlay<"item", ProjectItem>;
  /** The items in `store`, by id. */
  publishedItems: Map<string, ProjectItem>;
  /** Resolves when the last pending writes that are too many to show have settled. */
  bulkWritePromise?: Promise<void>;
}

export interface ProjectHandle {
  loadPromise: Promise<void>;
  release(): void;
}

function areItemsEqual(first: ProjectItem, second: ProjectItem): boolean {
  return (
    first.text === second.text &&
    first.color === second.color &&
    first.selected === second.selected &&
    first.position === second.position
  );
}

function isSelectionWrite(write: RecordWrite<"item">): boolean {
  return write.operation === "update" && "selected" in write.fields;
}

/** Holds the sorted items of open projects: the committed rows with uncommitted writes applied. */
export class ItemCache {
  readonly store = createStore<Record<string, readonly ProjectItem[] | undefined>>(() => ({}));
  private readonly entries = new Map<string, CacheEntry>();
  private readonly openProjectIds = new Map<ProjectHandle, string>();

  constructor(
    private readonly database: Database,
    records: RecordRepository,
    /** Runs for each item while its page loads, so that subscribers need not do that work in one task. */
    private readonly prepareItem: (item: ProjectItem) => void,
  ) {
    records.addCommitHook((transaction, event) => this.prepareCommit(transaction, event.records));
  }

  /** Keeps the project's items in `store` until every handle is released. */
  openProject(projectId: string): ProjectHandle {
    const handle = this.retainProject(projectId);
    this.openProjectIds.set(handle, projectId);
    const release = (): void => {
      if (this.openProjectIds.delete(handle)) handle.release();
    };
    return { ...handle, release };
  }

  /** Returns the project of each `openProject` handle, oldest first. */
  getOpenProjectIds(): string[] {
    return [...this.openProjectIds.values()];
  }

  private retainProject(projectId: string): ProjectHandle {
    const entry = this.entries.get(projectId) ?? this.createEntry(projectId);
    entry.referenceCount += 1;
    const release = (): void => {
      entry.referenceCount -= 1;
      if (entry.referenceCount > 0) return;
      this.entries.delete(projectId);
      this.store.setState({ [projectId]: undefined });
    };
    return { loadPromise: entry.loadPromise, release };
  }

  /** Runs `operation` once `store` has the project with its pending writes: synchronously, if it has. */
  async runWithItems<Result>(
    projectId: string,
    operation: (items: readonly ProjectItem[]) => Result | Promise<Result>,
  ): Promise<Result> {
    const handle = this.retainProject(projectId);
    try {
      if (!this.store.getState()[projectId]) await handle.loadPromise;
      const bulkWritePromise = this.entries.get(projectId)?.bulkWritePromise;
      if (bulkWritePromise) await bulkWritePromise;
      return await operation(this.store.getState()[projectId] ?? []);
    } finally {
      handle.release();
    }
  }

  /** Shows `writes` at once. Call the returned function when their transaction has settled. */
  applyPendingWrites(projectId: string, writes: readonly RecordWrite<"item">[]): () => void {
    const entry = this.entries.get(projectId);
    if (!entry) return () => undefined;
    // All and Clear show at once at any size, because their commit takes far longer than their display.
    if (writes.length <= MAX_INCREMENTAL_CHANGE_COUNT || writes.every(isSelectionWrite))
      return entry.overlay.applyPendingWrites(writes);
    let resolvePromise: () => void;
    const promise = new Promise<void>((resolve) => {
      resolvePromise = resolve;
    });
    entry.bulkWritePromise = promise;
    return () => {
      if (entry.bulkWritePromise === promise) entry.bulkWritePromise = undefined;
      resolvePromise();
    };
  }

  private createEntry(projectId: string): CacheEntry {
    // The result is applied inside the query, so that no commit falls between the read and the store.
    const loadPromise = this.database.runQuery(async (connection) => {
      const publishSnapshot = await this.readSnapshot(connection, projectId, entry);
      publishSnapshot();
    });
    const entry: CacheEntry = {
      referenceCount: 0,
      loadPromise,
      overlay: new OptimisticOverlay((changedIds) => this.publishItems(projectId, changedIds)),
      publishedItems: new Map(),
    };
    this.entries.set(projectId, entry);
    return entry;
  }

  /** Returns the function that makes the read rows the committed ones. */
  private async readSnapshot(
    connection: Connection,
    projectId: string,
    entry: CacheEntry,
  ): Promise<() => void> {
    const items: ProjectItem[] = [];
    const committedItems = new Map<string, ProjectItem>();
    const publishedItems = new Map<string, ProjectItem>();
    await scanProjectItems(connection, projectId, (storedItem) => {
      const previous = entry.publishedItems.get(storedItem.id);
      const item = previous && areItemsEqual(previous, storedItem) ? previous : storedItem;
      this.prepareItem(item);
      items.push(item);
      committedItems.set(item.id, item);
      publishedItems.set(item.id, item);
    });
    return () => {
      if (this.entries.get(projectId) !== entry) return;
      entry.overlay.committedValues = committedItems;
      entry.publishedItems = publishedItems;
      this.publishItems(projectId, entry.overlay.getPendingIds(), items);
    };
  }

  private async prepareCommit(
    transaction: Transaction,
    records: readonly SyncRecord[],
  ): Promise<() => void> {
    const isIncremental =
      records.length <= MAX_INCREMENTAL_CHANGE_COUNT &&
      records.reduce((sum, record) => sum + getItemText(record).length, 0) <= PAGE_LENGTH;
    if (isIncremental) return () => this.applyCommittedRecords(records);
    const publishers: (() => void)[] = [];
    for (const projectId of transaction.projectIds) {
      const entry = this.entries.get(projectId);
      if (entry) publishers.push(await this.readSnapshot(transaction, projectId, entry));
    }
    return () => {
      for (const publishSnapshot of publishers) publishSnapshot();
    };
  }

  private applyCommittedRecords(records: readonly SyncRecord[]): void {
    for (const [projectId, { overlay }] of this.entries) {
      const changedIds: string[] = [];
      for (const record of records) {
        if (record.entityType !== "item") continue;
        if (record.projectId === projectId && !record.deleted)
          overlay.committedValues.set(record.id, record);
        else if (!overlay.committedValues.delete(record.id)) continue;
        changedIds.push(record.id);
      }
      if (changedIds.length > 0) this.publishItems(projectId, changedIds);
    }
  }

  /** Recomputes the items in `changedIds`. Unchanged items, and an unchanged list, keep their identity. */
  private publishItems(
    projectId: string,
    changedIds: Iterable<string>,
    baseItems = this.store.getState()[projectId],
  ): void {
    const entry = this.entries.get(projectId);
    if (!entry || !baseItems) return;
    const changes: ItemChange[] = [];
    for (const id of changedIds) {
      const previous = entry.publishedItems.get(id);
      const current = entry.overlay.resolveValue(id);
      if (previous && current ? areItemsEqual(previous, current) : previous === current) continue;
      changes.push({ previous, current });
      if (current) entry.publishedItems.set(id, current);
      else entry.publishedItems.delete(id);
    }
    const items = changes.length > 0 ? applyItemChanges(baseItems, changes) : baseItems;
    if (items !== this.store.getState()[projectId]) this.store.setState({ [projectId]: items });
  }
}
