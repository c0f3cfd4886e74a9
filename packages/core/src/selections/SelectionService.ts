import { MAX_SELECTION_ITEM_COUNT, MAX_SELECTION_NAME_LENGTH } from "@joinery/shared/limits";
import { formatCount } from "../common/formatCount";
import { compareStrings } from "../common/strings";
import { UserError } from "../common/UserError";
import type { Database } from "../database/Database";
import type { ItemCache } from "../items/ItemCache";
import type { ItemReference, ItemService, UndoAction } from "../items/ItemService";
import type { ProjectItem } from "../items/projectItem";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import type { RecordWrite } from "../records/applyWrite";
import type { CorrectedClock } from "../records/CorrectedClock";
import type { RecordRepository } from "../records/RecordRepository";
import type { RecordWriter } from "../records/RecordWriter";

export const DEFAULT_SELECTION_NAME = "Untitled selection";

export interface NamedSelection {
  id: string;
  projectId: string;
  name: string;
  /** The saved items that the project still holds. */
  itemIds: string[];
}

interface SelectionChange {
  itemCount: number;
  undo: UndoAction;
}

interface SelectionServiceDependencies {
  database: Database;
  records: RecordRepository;
  recordWriter: RecordWriter;
  correctedClock: CorrectedClock;
  projectCatalog: ProjectCatalog;
  itemCache: ItemCache;
  items: ItemService;
  generateId(): string;
}

function normalizeName(name: string): string {
  const trimmedName = name.trim();
  if (trimmedName.length > MAX_SELECTION_NAME_LENGTH)
    throw new UserError(`A name holds up to ${MAX_SELECTION_NAME_LENGTH} characters.`);
  return trimmedName || DEFAULT_SELECTION_NAME;
}

/** Ticks and moves the rows of a view, and stores named sets of ticks. */
export class SelectionService {
  constructor(private readonly dependencies: SelectionServiceDependencies) {}

  /** `itemCount` counts the `rows` that changed. */
  async setRowsSelected(
    projectId: string,
    rows: readonly ProjectItem[],
    selected: boolean,
  ): Promise<SelectionChange> {
    const itemIds = rows.filter((row) => row.selected !== selected).map(({ id }) => id);
    const undo = await this.dependencies.items.setItemsSelected(projectId, itemIds, selected);
    return { itemCount: itemIds.length, undo };
  }

  /** Moves `item` just past the row `neighborId`, and past no hidden row beyond that one. */
  dropItem(item: ItemReference, neighborId: string): Promise<void> {
    return this.dependencies.itemCache.runWithItems(item.projectId, async (items) => {
      const index = items.findIndex(({ id }) => id === neighborId);
      if (index === -1) return;
      const previousItem = items.filter(({ id }) => id !== item.id)[index - 1];
      await this.dependencies.items.moveItem(item, previousItem?.id ?? null);
    });
  }

  getSelectedIds(projectId: string): Promise<string[]> {
    return this.dependencies.itemCache.runWithItems(projectId, (items) =>
      items.filter(({ selected }) => selected).map(({ id }) => id),
    );
  }

  /** Ticks exactly the `itemIds` that the project still holds, which `itemCount` counts. */
  async applySelection(projectId: string, itemIds: readonly string[]): Promise<SelectionChange> {
    const liveIds = await this.findLiveIds(projectId, itemIds);
    const undo = await this.dependencies.items.setSelection(projectId, liveIds);
    return { itemCount: liveIds.length, undo };
  }

  /** Returns the saved selections, oldest first. */
  async readSavedSelections(projectId: string): Promise<NamedSelection[]> {
    const { database, records, projectCatalog } = this.dependencies;
    projectCatalog.getProject(projectId);
    const savedSelections = await database.runQuery((connection) =>
      records.findLiveProjectRecords(connection, "savedSelection", projectId),
    );
    const liveIds = await this.getLiveIds(projectId);
    return savedSelections
      .sort((first, second) =>
        compareStrings(first.createdAt + first.id, second.createdAt + second.id),
      )
      .map(({ id, name, itemIds }) => ({
        id,
        projectId,
        name,
        itemIds: itemIds.filter((itemId) => liveIds.has(itemId)),
      }));
  }

  async saveSelection(projectId: string, name: string, itemIds: readonly string[]): Promise<void> {
    const { correctedClock, generateId } = this.dependencies;
    const liveIds = await this.findLiveIds(projectId, itemIds);
    if (liveIds.length > MAX_SELECTION_ITEM_COUNT) {
      throw new UserError(
        `A saved selection holds up to ${formatCount(MAX_SELECTION_ITEM_COUNT, "item")}.`,
      );
    }
    await this.commitWrite(projectId, {
      entityType: "savedSelection",
      id: generateId(),
      operation: "create",
      fields: {
        projectId,
        name: normalizeName(name),
        itemIds: liveIds,
        createdAt: correctedClock.getTimestamp(),
      },
    });
  }

  async renameSelection({ id, projectId }: NamedSelection, name: string): Promise<void> {
    const fields = { name: normalizeName(name) };
    await this.commitWrite(projectId, {
      entityType: "savedSelection",
      id,
      operation: "update",
      fields,
    });
  }

  async deleteSelection({ id, projectId }: NamedSelection): Promise<UndoAction> {
    const { database, recordWriter } = this.dependencies;
    await this.commitWrite(projectId, { entityType: "savedSelection", id, operation: "delete" });
    return async () => {
      await database.runTransaction((transaction) =>
        recordWriter.restoreRecords(transaction, [id]),
      );
    };
  }

  private getLiveIds(projectId: string): Promise<Set<string>> {
    return this.dependencies.itemCache.runWithItems(
      projectId,
      (items) => new Set(items.map(({ id }) => id)),
    );
  }

  /** Returns the `itemIds` that the project holds, and throws when there are none. */
  private async findLiveIds(projectId: string, itemIds: readonly string[]): Promise<string[]> {
    const liveIds = await this.getLiveIds(projectId);
    const foundIds = itemIds.filter((id) => liveIds.has(id));
    if (foundIds.length === 0) throw new UserError("These items are no longer in this project.");
    return foundIds;
  }

  private async commitWrite(
    projectId: string,
    write: RecordWrite<"savedSelection">,
  ): Promise<void> {
    const { database, recordWriter, projectCatalog } = this.dependencies;
    projectCatalog.assertProjectEditable(projectId);
    await database.runTransaction((transaction) => recordWriter.saveRecords(transaction, [write]));
  }
}
