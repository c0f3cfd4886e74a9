import type { SyncRecord } from "@joinery/shared/records";
import { createStore } from "zustand/vanilla";
import type { Database } from "../database/Database";
import type { RecordWrite } from "../records/applyWrite";
import type { RecordRepository } from "../records/RecordRepository";
import { readProjectItems } from "./itemQueries";
import { compareItems, type ProjectItem } from "./projectItem";

interface CacheEntry {
  referenceCount: number;
  loadPromise: Promise<void>;
  /** Undefined until `loadPromise` resolves. */
  committedItems?: Map<string, ProjectItem>;
  /** Batches of uncommitted writes by item id, oldest first. */
  pendingBatches: Set<Map<string, RecordWrite<"item">>>;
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

function resolveItem(entry: CacheEntry, id: string): ProjectItem | undefined {
  let item = entry.committedItems?.get(id);
  for (const batch of entry.pendingBatches) {
    const write = batch.get(id);
    if (write?.operation === "create") item = { id, ...write.fields };
    else if (write?.operation === "delete") item = undefined;
    else if (write && item) item = { ...item, ...write.fields };
  }
  return item;
}

/** Holds the sorted items of open projects: the committed rows with uncommitted writes applied. */
export class ItemCache {
  readonly store = createStore<Record<string, readonly ProjectItem[] | undefined>>(() => ({}));
  private readonly entries = new Map<string, CacheEntry>();

  constructor(
    private readonly database: Database,
    records: RecordRepository,
  ) {
    records.changes.subscribe((event) => this.applyCommittedRecords(event.records));
  }

  /** Keeps the project's items in `store` until every handle is released. */
  openProject(projectId: string): ProjectHandle {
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

  /** Runs `operation` with the project open. An already loaded project runs it synchronously. */
  async runWithItems<Result>(
    projectId: string,
    operation: (items: readonly ProjectItem[]) => Result | Promise<Result>,
  ): Promise<Result> {
    const handle = this.openProject(projectId);
    try {
      if (!this.store.getState()[projectId]) await handle.loadPromise;
      return await operation(this.store.getState()[projectId] ?? []);
    } finally {
      handle.release();
    }
  }

  /** Shows `writes` at once. Call the returned function when their transaction has settled. */
  applyPendingWrites(projectId: string, writes: readonly RecordWrite<"item">[]): () => void {
    const entry = this.entries.get(projectId);
    const batch = new Map(writes.map((write) => [write.id, write]));
    entry?.pendingBatches.add(batch);
    this.publishItems(projectId, batch.keys());
    return () => {
      entry?.pendingBatches.delete(batch);
      this.publishItems(projectId, batch.keys());
    };
  }

  private createEntry(projectId: string): CacheEntry {
    // The result is applied inside the query, so that no commit falls between the read and the store.
    const loadPromise = this.database.runQuery(async (connection) => {
      const items = await readProjectItems(connection, projectId);
      if (this.entries.get(projectId) !== entry) return;
      entry.committedItems = new Map(items.map((item) => [item.id, item]));
      this.store.setState({ [projectId]: items });
    });
    const entry: CacheEntry = {
      referenceCount: 0,
      loadPromise,
      pendingBatches: new Set(),
    };
    this.entries.set(projectId, entry);
    return entry;
  }

  private applyCommittedRecords(records: readonly SyncRecord[]): void {
    for (const [projectId, { committedItems }] of this.entries) {
      if (!committedItems) continue;
      const changedIds: string[] = [];
      for (const record of records) {
        if (record.entityType !== "item") continue;
        if (record.projectId === projectId && !record.deleted)
          committedItems.set(record.id, record);
        else if (!committedItems.delete(record.id)) continue;
        changedIds.push(record.id);
      }
      if (changedIds.length > 0) this.publishItems(projectId, changedIds);
    }
  }

  /** Recomputes the items in `changedIds`. Unchanged items, and an unchanged list, keep their identity. */
  private publishItems(projectId: string, changedIds: Iterable<string>): void {
    const entry = this.entries.get(projectId);
    const previousItems = this.store.getState()[projectId];
    if (!entry || !previousItems) return;
    const remainingIds = new Set(changedIds);
    const items: ProjectItem[] = [];
    let needsSort = false;
    for (const previous of previousItems) {
      const current = remainingIds.delete(previous.id) ? resolveItem(entry, previous.id) : previous;
      if (!current) continue;
      items.push(areItemsEqual(previous, current) ? previous : current);
      needsSort ||= current.position !== previous.position;
    }
    for (const id of remainingIds) {
      const addedItem = resolveItem(entry, id);
      if (!addedItem) continue;
      items.push(addedItem);
      needsSort = true;
    }
    if (
      items.length === previousItems.length &&
      items.every((item, index) => item === previousItems[index])
    )
      return;
    this.store.setState({
      [projectId]: needsSort ? items.sort(compareItems) : items,
    });
  }
}
