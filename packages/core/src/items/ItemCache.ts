import type { SyncRecord } from "@joinery/shared/records";
import { createStore } from "zustand/vanilla";
import type { Database } from "../database/Database";
import type { RecordWrite } from "../records/applyWrite";
import { OptimisticOverlay } from "../records/OptimisticOverlay";
import type { RecordRepository } from "../records/RecordRepository";
import { readProjectItems } from "./itemQueries";
import { compareItems, type ProjectItem } from "./projectItem";

interface CacheEntry {
  referenceCount: number;
  loadPromise: Promise<void>;
  overlay: OptimisticOverlay<"item", ProjectItem>;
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

/** Hermes sorts in n log n even when the input is ordered, as most inserted items are. */
function insertSorted(
  sortedItems: readonly ProjectItem[],
  insertedItems: ProjectItem[],
): ProjectItem[] {
  if (insertedItems.some((item, index) => compareItems(insertedItems[index - 1] ?? item, item) > 0))
    insertedItems.sort(compareItems);
  const items: ProjectItem[] = [];
  let index = 0;
  for (const insertedItem of insertedItems) {
    for (
      let item = sortedItems[index];
      item && compareItems(item, insertedItem) < 0;
      item = sortedItems[++index]
    )
      items.push(item);
    items.push(insertedItem);
  }
  return items.concat(sortedItems.slice(index));
}

/** Holds the sorted items of open projects: the committed rows with uncommitted writes applied. */
export class ItemCache {
  readonly store = createStore<Record<string, readonly ProjectItem[] | undefined>>(() => ({}));
  private readonly entries = new Map<string, CacheEntry>();
  private readonly openProjectIds = new Map<ProjectHandle, string>();

  constructor(
    private readonly database: Database,
    records: RecordRepository,
  ) {
    records.changes.subscribe((event) => this.applyCommittedRecords(event.records));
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

  /** Runs `operation` with the project loaded. An already loaded project runs it synchronously. */
  async runWithItems<Result>(
    projectId: string,
    operation: (items: readonly ProjectItem[]) => Result | Promise<Result>,
  ): Promise<Result> {
    const handle = this.retainProject(projectId);
    try {
      if (!this.store.getState()[projectId]) await handle.loadPromise;
      return await operation(this.store.getState()[projectId] ?? []);
    } finally {
      handle.release();
    }
  }

  /** Shows `writes` at once. Call the returned function when their transaction has settled. */
  applyPendingWrites(projectId: string, writes: readonly RecordWrite<"item">[]): () => void {
    return this.entries.get(projectId)?.overlay.applyPendingWrites(writes) ?? (() => undefined);
  }

  private createEntry(projectId: string): CacheEntry {
    // The result is applied inside the query, so that no commit falls between the read and the store.
    const loadPromise = this.database.runQuery(async (connection) => {
      const items = await readProjectItems(connection, projectId);
      if (this.entries.get(projectId) !== entry) return;
      for (const item of items) entry.overlay.committedValues.set(item.id, item);
      this.store.setState({ [projectId]: items });
    });
    const entry: CacheEntry = {
      referenceCount: 0,
      loadPromise,
      overlay: new OptimisticOverlay((changedIds) => this.publishItems(projectId, changedIds)),
    };
    this.entries.set(projectId, entry);
    return entry;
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
  private publishItems(projectId: string, changedIds: Iterable<string>): void {
    const entry = this.entries.get(projectId);
    const previousItems = this.store.getState()[projectId];
    if (!entry || !previousItems) return;
    const remainingIds = new Set(changedIds);
    const stationaryItems: ProjectItem[] = [];
    const insertedItems: ProjectItem[] = [];
    for (const previous of previousItems) {
      const current = remainingIds.delete(previous.id)
        ? entry.overlay.resolveValue(previous.id)
        : previous;
      if (!current) continue;
      if (current.position !== previous.position) insertedItems.push(current);
      else stationaryItems.push(areItemsEqual(previous, current) ? previous : current);
    }
    for (const id of remainingIds) {
      const addedItem = entry.overlay.resolveValue(id);
      if (addedItem) insertedItems.push(addedItem);
    }
    const items = insertSorted(stationaryItems, insertedItems);
    const isUnchanged =
      items.length === previousItems.length &&
      items.every((item, index) => item === previousItems[index]);
    if (!isUnchanged) this.store.setState({ [projectId]: items });
  }
}
