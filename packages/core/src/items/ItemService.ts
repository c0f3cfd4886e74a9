import type { EventEmitter } from "../common/EventEmitter";
import type { Database, Transaction } from "../database/Database";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import type { RecordFields, RecordWrite } from "../records/applyWrite";
import type { RecordWriter, SavedRecord } from "../records/RecordWriter";
import type { ItemCache } from "./ItemCache";
import { readLastPosition } from "./itemQueries";
import { type PositionPlan, planPositions } from "./planPositions";
import { assertItemTextLength, type ProjectItem } from "./projectItem";

export type ItemReference = Pick<ProjectItem, "id" | "projectId">;
export type ItemContent = Pick<ProjectItem, "text" | "color">;
export type UndoAction = () => Promise<void>;
type ItemWrite = RecordWrite<"item">;

interface InsertOptions {
  color?: number;
  selected?: boolean;
  /** Inserts after this item instead of at the end. */
  afterItemId?: string;
  /** Inserts in the position of this item and deletes it. */
  replacedItemId?: string;
}

interface ItemServiceDependencies {
  database: Database;
  recordWriter: RecordWriter;
  itemCache: ItemCache;
  projectCatalog: ProjectCatalog;
  arrangementChanges: EventEmitter<string>;
  generateId(): string;
}

function createUpdate(
  id: string,
  fields: Partial<RecordFields<"item">>,
  revive = false,
): ItemWrite {
  return { entityType: "item", id, operation: "update", fields, revive };
}

function createDelete(id: string): ItemWrite {
  return { entityType: "item", id, operation: "delete" };
}

function createRenumberWrites(plan: PositionPlan): ItemWrite[] {
  return plan.renumberedItems.map(({ id, position }) => createUpdate(id, { position }));
}

/** Returns the writes that revert the creations and deletions in `savedRecords`. */
function createUndoWrites(savedRecords: readonly SavedRecord<"item">[]): ItemWrite[] {
  return savedRecords.flatMap(({ previous, current }): ItemWrite[] => {
    if (!previous) return [createDelete(current.id)];
    return current.deleted
      ? [
          {
            entityType: "item",
            id: current.id,
            operation: "restore",
            fields: { text: previous.text },
          },
        ]
      : [];
  });
}

export class ItemService {
  constructor(private readonly dependencies: ItemServiceDependencies) {}

  /** Adds one item for each of `texts`, all or nothing. */
  addItems(
    projectId: string,
    texts: readonly string[],
    options: InsertOptions = {},
  ): Promise<{ itemIds: string[]; undo: UndoAction }> {
    const { replacedItemId, afterItemId = replacedItemId } = options;
    return this.dependencies.itemCache.runWithItems(projectId, async (items) => {
      const index = items.findIndex(({ id }) => id === afterItemId) + 1 || items.length;
      const plan = planPositions(items, index, texts.length);
      const creations = this.createItemWrites(projectId, texts, plan.getPosition, options);
      const deletions = replacedItemId ? [createDelete(replacedItemId)] : [];
      const savedRecords = await this.commitWrites(projectId, [
        ...createRenumberWrites(plan),
        ...creations,
        ...deletions,
      ]);
      return {
        itemIds: creations.map(({ id }) => id),
        undo: this.createUndoAction(projectId, savedRecords),
      };
    });
  }

  /** Adds items at the end of a project inside `transaction`. The caller checks that it is editable. */
  async appendItems(
    transaction: Transaction,
    projectId: string,
    texts: readonly string[],
    lastPosition?: number,
  ): Promise<number> {
    const firstPosition = (lastPosition ?? (await readLastPosition(transaction, projectId))) + 1;
    const writes = this.createItemWrites(projectId, texts, (offset) => firstPosition + offset);
    await this.dependencies.recordWriter.saveRecords(transaction, writes);
    return firstPosition + texts.length - 1;
  }

  /** Writing text revives an item that sync deleted meanwhile, so that the text is not lost. */
  async updateItem({ id, projectId }: ItemReference, content: Partial<ItemContent>): Promise<void> {
    if (content.text !== undefined) assertItemTextLength(content.text);
    await this.commitWrites(projectId, [createUpdate(id, content, content.text !== undefined)]);
  }

  async setItemsSelected(
    projectId: string,
    itemIds: readonly string[],
    selected: boolean,
  ): Promise<void> {
    await this.commitArrangement(
      projectId,
      itemIds.map((id) => createUpdate(id, { selected })),
    );
  }

  /** Moves the item directly after `afterItemId`, or to the top when that is null. */
  moveItem({ id, projectId }: ItemReference, afterItemId: string | null): Promise<void> {
    return this.dependencies.itemCache.runWithItems(projectId, async (items) => {
      const otherItems = items.filter((item) => item.id !== id);
      const index = otherItems.findIndex((item) => item.id === afterItemId) + 1;
      const isAnchorMissing = afterItemId !== null && index === 0;
      if (isAnchorMissing || items[index]?.id === id) return;
      const plan = planPositions(otherItems, index, 1);
      await this.commitArrangement(projectId, [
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

  async duplicateItem({ id, projectId, text, color, selected }: ProjectItem): Promise<void> {
    await this.addItems(projectId, [text], {
      color,
      selected,
      afterItemId: id,
    });
  }

  /**
   * Deletes the item and creates a copy at the end of the target project. A new id keeps a stale
   * device's write from moving the item back, and gives both projects a change event.
   */
  async moveItemToProject(item: ItemReference, targetProjectId: string): Promise<UndoAction> {
    const { database, projectCatalog, recordWriter } = this.dependencies;
    projectCatalog.assertProjectEditable(item.projectId);
    projectCatalog.assertProjectEditable(targetProjectId);
    const savedRecords = await database.runTransaction(async (transaction) => {
      const [deletion] = await recordWriter.saveRecords(transaction, [createDelete(item.id)]);
      if (!deletion?.previous) return [];
      const position = (await readLastPosition(transaction, targetProjectId)) + 1;
      const writes = this.createItemWrites(
        targetProjectId,
        [deletion.previous.text],
        () => position,
        deletion.previous,
      );
      return [deletion, ...(await recordWriter.saveRecords(transaction, writes))];
    });
    return this.createUndoAction(item.projectId, savedRecords);
  }

  async deleteItem({ id, projectId }: ItemReference): Promise<UndoAction> {
    return this.createUndoAction(projectId, await this.commitWrites(projectId, [createDelete(id)]));
  }

  private createItemWrites(
    projectId: string,
    texts: readonly string[],
    getPosition: PositionPlan["getPosition"],
    { color = 0, selected = true }: InsertOptions = {},
  ): ItemWrite[] {
    return texts.map((text, offset) => {
      assertItemTextLength(text);
      const fields = {
        projectId,
        text,
        color,
        selected,
        position: getPosition(offset),
      };
      return {
        entityType: "item",
        id: this.dependencies.generateId(),
        operation: "create",
        fields,
      };
    });
  }

  private createUndoAction(
    projectId: string,
    savedRecords: readonly SavedRecord<"item">[],
  ): UndoAction {
    return async () => {
      await this.commitWrites(projectId, createUndoWrites(savedRecords));
    };
  }

  private async commitArrangement(projectId: string, writes: readonly ItemWrite[]): Promise<void> {
    const savedRecords = await this.commitWrites(projectId, writes);
    if (savedRecords.length > 0) this.dependencies.arrangementChanges.emit(projectId);
  }

  /** Shows `writes` in the open project at once, and reverts them if the commit fails. */
  private async commitWrites(
    projectId: string,
    writes: readonly ItemWrite[],
  ): Promise<SavedRecord<"item">[]> {
    const { database, recordWriter, itemCache, projectCatalog } = this.dependencies;
    projectCatalog.assertProjectEditable(projectId);
    const settleWrites = itemCache.applyPendingWrites(projectId, writes);
    try {
      return await database.runTransaction((transaction) =>
        recordWriter.saveRecords(transaction, writes),
      );
    } finally {
      settleWrites();
    }
  }
}
