import type { TaskOptions } from "../common/SlicedTask";
import type { Database, Transaction } from "../database/Database";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import type { RecordWriter, SavedRecord, SaveOptions } from "../records/RecordWriter";
import type { ItemCache } from "./ItemCache";
import { readLastPosition, readProjectItems } from "./itemQueries";
import {
  createDelete,
  createInsert,
  createRenumberWrites,
  createUndoWrites,
  createUpdate,
  generateWriteBatches,
  type ItemFields,
  type ItemWrite,
  type NewItem,
} from "./itemWrites";
import { getAppendPosition, planPositions } from "./planPositions";
import type { ProjectItem } from "./projectItem";

export type ItemReference = Pick<ProjectItem, "id" | "projectId">;
export type ItemContent = Pick<ProjectItem, "text" | "color">;
export type UndoAction = () => Promise<void>;

interface InsertOptions extends TaskOptions {
  color?: number;
  selected?: boolean;
  /** Inserts after this item instead of at the end. */
  afterItemId?: string;
  /** Gives the first text to this item, and inserts the others after it. */
  replacedItemId?: string;
}

interface ItemServiceDependencies {
  database: Database;
  recordWriter: RecordWriter;
  itemCache: ItemCache;
  projectCatalog: ProjectCatalog;

  appendOffset: number;
  generateId(): string;
}

export class ItemService {
  constructor(private readonly dependencies: ItemServiceDependencies) {}

  /** Adds one item for each of `texts`, all or nothing. */
  addItems(
    projectId: string,
    texts: readonly string[],
    { replacedItemId, afterItemId = replacedItemId, color, selected, ...task }: InsertOptions = {},
  ): Promise<{ itemIds: string[]; undo: UndoAction }> {
    const { itemCache, appendOffset, generateId } = this.dependencies;
    return itemCache.runWithItems(projectId, async (items) => {
      const anchorIndex = items.findIndex(({ id }) => id === afterItemId);
      const replacedIds = replacedItemId && anchorIndex !== -1 ? [replacedItemId] : [];
      const insertCount = Math.max(texts.length - replacedIds.length, 0);
      const plan = planPositions(items, anchorIndex + 1 || items.length, insertCount, appendOffset);
      const itemIds: string[] = [];
      function createWrite(text: string): ItemWrite {
        const offset = itemIds.length - replacedIds.length;
        const id = replacedIds[itemIds.length] ?? generateId();
        itemIds.push(id);
        if (offset < 0) return createUpdate(id, { text });
        return createInsert(id, projectId, plan.getPosition(offset), { text, color, selected });
      }
      const batches = generateWriteBatches(texts, createWrite, task);
      const writes = createRenumberWrites(plan).concat(batches.next().value ?? []);
      const savedRecords = await this.commitWrites(projectId, writes, { laterBatches: batches });
      return { itemIds, undo: this.createUndoAction(projectId, savedRecords, ["text"]) };
    });
  }

  /**
   * Adds items at the end of a project inside `transaction`. The caller checks that it is editable.
   * Passing the previous call's `lastPosition` saves a scan of the project.
   */
  async appendItems(
    transaction: Transaction,
    projectId: string,
    texts: readonly (string | NewItem)[],
    lastPosition?: number,
  ): Promise<{ itemIds: string[]; lastPosition: number }> {
    const { recordWriter, generateId } = this.dependencies;
    const position = await this.readAppendPosition(transaction, projectId, lastPosition);
    const writes = texts.map((text, offset) =>
      createInsert(
        generateId(),
        projectId,
        position + offset,
        typeof text === "string" ? { text } : text,
      ),
    );
    await recordWriter.saveRecords(transaction, writes);
    return { itemIds: writes.map(({ id }) => id), lastPosition: position + texts.length - 1 };
  }

  /** The replaced text becomes an earlier version, unless it equals `sessionText`. */
  async updateItem(
    { id, projectId }: ItemReference,
    content: Partial<ItemContent>,
    options?: Pick<SaveOptions, "sessionText">,
  ): Promise<void> {
    await this.commitWrites(projectId, [createUpdate(id, content)], options);
  }

  setItemsSelected(
    projectId: string,
    itemIds: readonly string[],
    selected: boolean,
  ): Promise<UndoAction> {
    return this.commitField(
      projectId,
      "selected",
      itemIds.map((id) => createUpdate(id, { selected })),
    );
  }

  /** Selects exactly those of `selectedIds` that the project holds. */
  setSelection(projectId: string, selectedIds: readonly string[]): Promise<UndoAction> {
    const selection = new Set(selectedIds);
    return this.dependencies.itemCache.runWithItems(projectId, (items) => {
      const writes = items
        .filter(({ id, selected }) => selected !== selection.has(id))
        .map(({ id, selected }) => createUpdate(id, { selected: !selected }));
      return this.commitField(projectId, "selected", writes);
    });
  }

  setItemsColor(projectId: string, itemIds: readonly string[], color: number): Promise<UndoAction> {
    return this.commitField(
      projectId,
      "color",
      this.filterStaleIds(projectId, itemIds).map((id) => createUpdate(id, { color })),
    );
  }

  /** Moves the item directly after `afterItemId`, or to the top when that is null. */
  moveItem({ id, projectId }: ItemReference, afterItemId: string | null): Promise<void> {
    const { itemCache, appendOffset } = this.dependencies;
    return itemCache.runWithItems(projectId, async (items) => {
      const otherItems = items.filter((item) => item.id !== id);
      const index = otherItems.findIndex((item) => item.id === afterItemId) + 1;
      const isMissing = otherItems.length === items.length || (afterItemId !== null && index === 0);
      if (isMissing || items[index]?.id === id) return;
      const plan = planPositions(otherItems, index, 1, appendOffset);
      await this.commitField(projectId, "position", [
        ...createRenumberWrites(plan),
        createUpdate(id, { position: plan.getPosition(0) }),
      ]);
    });
  }

  moveItemToEnd(item: ItemReference): Promise<void> {
    return this.dependencies.itemCache.runWithItems(item.projectId, (items) =>
      this.moveItem(item, items.at(-1)?.id ?? null),
    );
  }

  /** Returns the new item's id. */
  async duplicateItem({ id, projectId, text, color, selected }: ProjectItem): Promise<string> {
    const { itemIds } = await this.addItems(projectId, [text], {
      color,
      selected,
      afterItemId: id,
    });
    return itemIds[0] as string;
  }

  /** Appends copies to the target project, in list order. The source may be read-only. */
  async copyItemsToProject(
    projectId: string,
    itemIds: readonly string[],
    targetProjectId: string,
  ): Promise<UndoAction> {
    const { database, projectCatalog } = this.dependencies;
    projectCatalog.getProject(projectId);
    projectCatalog.assertProjectEditable(targetProjectId);
    const copies = await database.runTransaction(async (transaction) =>
      this.appendItems(
        transaction,
        targetProjectId,
        await readProjectItems(transaction, projectId, itemIds),
      ),
    );
    return async () => void (await this.deleteItems(targetProjectId, copies.itemIds));
  }

  /** The items keep their ids, so that an edit on another device follows them. */
  async moveItemsToProject(
    projectId: string,
    itemIds: readonly string[],
    targetProjectId: string,
  ): Promise<UndoAction> {
    const { database, projectCatalog, recordWriter } = this.dependencies;
    projectCatalog.assertProjectEditable(projectId);
    projectCatalog.assertProjectEditable(targetProjectId);
    const savedRecords = await database.runTransaction(async (transaction) => {
      const position = await this.readAppendPosition(transaction, targetProjectId);
      const writes = (await readProjectItems(transaction, projectId, itemIds)).map(
        ({ id }, offset) =>
          createUpdate(id, { projectId: targetProjectId, position: position + offset }),
      );
      return recordWriter.saveRecords(transaction, writes);
    });
    return () =>
      database.runTransaction(async (transaction) => {
        projectCatalog.getProject(targetProjectId);
        projectCatalog.assertProjectEditable(projectId);
        // Sync may have moved an item on, to a project that is locked.
        const remainingItems = await readProjectItems(transaction, targetProjectId, itemIds);
        const remainingIds = new Set(remainingItems.map(({ id }) => id));
        const remainingRecords = savedRecords.filter(({ current }) => remainingIds.has(current.id));
        const writes = createUndoWrites(remainingRecords, ["projectId", "position"]);
        await recordWriter.saveRecords(transaction, writes);
      });
  }

  moveItemToProject(
    { id, projectId }: ItemReference,
    targetProjectId: string,
  ): Promise<UndoAction> {
    return this.moveItemsToProject(projectId, [id], targetProjectId);
  }

  /** Undo restores the items from Recently deleted, where they stay if it fails. */
  async deleteItems(projectId: string, itemIds: readonly string[]): Promise<UndoAction> {
    const { database, projectCatalog, recordWriter } = this.dependencies;
    const deletedIds = this.filterStaleIds(projectId, itemIds);
    await this.commitWrites(projectId, deletedIds.map(createDelete));
    return () =>
      database.runTransaction(async (transaction) => {
        projectCatalog.getProject(projectId);
        await recordWriter.restoreRecords(transaction, deletedIds);
      });
  }

  deleteItem({ id, projectId }: ItemReference): Promise<UndoAction> {
    return this.deleteItems(projectId, [id]);
  }

  /** Sync may have moved or deleted an item since a sheet of the open project listed it. */
  private filterStaleIds(projectId: string, itemIds: readonly string[]): readonly string[] {
    const items = this.dependencies.itemCache.store.getState()[projectId];
    if (!items) return itemIds;
    const listedIds = new Set(itemIds);
    return items.filter(({ id }) => listedIds.has(id)).map(({ id }) => id);
  }

  private async readAppendPosition(
    transaction: Transaction,
    projectId: string,
    lastPosition?: number,
  ): Promise<number> {
    const position = lastPosition ?? (await readLastPosition(transaction, projectId));
    return getAppendPosition(position, this.dependencies.appendOffset);
  }

  private createUndoAction(
    projectId: string,
    savedRecords: readonly SavedRecord<"item">[],
    fieldNames: readonly (keyof ItemFields)[],
  ): UndoAction {
    return async () => {
      await this.commitWrites(projectId, createUndoWrites(savedRecords, fieldNames));
    };
  }

  private async commitField(
    projectId: string,
    fieldName: keyof ItemFields,
    writes: readonly ItemWrite[],
  ): Promise<UndoAction> {
    const savedRecords = await this.commitWrites(projectId, writes);

    return this.createUndoAction(projectId, savedRecords, [fieldName]);
  }

  /**
   * Shows `writes` in the open project at once, and reverts them if the commit fails.
   * `laterBatches` join the transaction, and show after its commit.
   */
  private async commitWrites(
    projectId: string,
    writes: readonly ItemWrite[],
    { laterBatches = [], ...options }: SaveOptions & { laterBatches?: Iterable<ItemWrite[]> } = {},
  ): Promise<SavedRecord<"item">[]> {
    const { database, recordWriter, itemCache, projectCatalog } = this.dependencies;
    projectCatalog.assertProjectEditable(projectId);
    const settleWrites = itemCache.applyPendingWrites(projectId, writes);
    try {
      return await database.runTransaction(async (transaction) => {
        const savedRecords = await recordWriter.saveRecords(transaction, writes, options);
        for (const batch of laterBatches)
          savedRecords.push(...(await recordWriter.saveRecords(transaction, batch)));
        return savedRecords;
      });
    } finally {
      settleWrites();
    }
  }
}
