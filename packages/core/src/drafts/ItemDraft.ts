import { MAX_DELIMITER_LENGTH } from "@joinery/shared/limits";
import type { TaskOptions } from "../common/SlicedTask";
import { getUserMessage } from "../common/UserError";
import type { ItemContent, UndoAction } from "../items/ItemService";
import { assertItemTextLength } from "../items/projectItem";
import { SPLITTERS, type SplitMode } from "../items/splitText";
import { DEFAULT_DELIMITER } from "../projects/delimiters";
import { Draft, type DraftDependencies } from "./Draft";

/** An existing item, or a new one when `id` is absent. */
export interface InitialItem extends ItemContent {
  id?: string;
  projectId: string;
}

export class ItemDraft extends Draft {
  /** The text that this session committed last, which needs no earlier version. */
  private sessionText: string | undefined;

  constructor(
    dependencies: DraftDependencies,
    private readonly initialItem: InitialItem,
  ) {
    const { id: itemId, projectId, text, color } = initialItem;
    super(dependencies, "item", { projectId, itemId }, { text, color });
  }

  isNewItem(): boolean {
    return this.initialItem.id === undefined;
  }

  /** Keeps the current text when `text` is over the length limit. */
  override setText(text: string): void {
    try {
      assertItemTextLength(text);
      super.setText(text);
    } catch (error) {
      this.store.setState({ inputError: getUserMessage(error) });
    }
  }

  setColor(color: number): void {
    this.store.setState({ color });
    void this.save();
  }

  createUndoAction(): UndoAction | null {
    const { items } = this.dependencies;
    const { itemId, projectId, text } = this.store.getState();
    if (!itemId) return null;
    const reference = { id: itemId, projectId };
    if (this.isNewItem())
      return text.trim() === "" ? null : async () => void (await items.deleteItem(reference));
    const revertedFields = findChangedFields(this.savedContent, this.initialItem);
    return revertedFields && (() => items.updateItem(reference, revertedFields));
  }

  /** Replaces the item with its parts. Resolves to null when it has been split already. */
  splitItem(mode: SplitMode, options?: TaskOptions): Promise<UndoAction | null> {
    const { items, itemCache } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      if (this.isFinished) return null;
      await this.writeContent();
      const { projectId, itemId, text, color } = this.store.getState();
      const { texts, delimiter } = SPLITTERS[mode](text);
      const projectItems = await itemCache.runWithItems(projectId, (loadedItems) => loadedItems);
      const undoDelimiter = projectItems.length === 1 && (await this.adoptDelimiter(delimiter));
      const selected = projectItems.find(({ id }) => id === itemId)?.selected;
      const { undo } = await items
        .addItems(projectId, texts, { ...options, color, selected, replacedItemId: itemId })
        .catch(async (error) => {
          if (undoDelimiter) await undoDelimiter();
          throw error;
        });
      this.isFinished = true;
      this.store.setState({ saveError: undefined });
      return undoDelimiter ? () => undo().then(undoDelimiter) : undo;
    });
  }

  /** Deletes a new item that has no text. */
  discardIfBlank(): Promise<unknown> {
    if (!this.isNewItem() || this.store.getState().text.trim() !== "") return super.finishEditing();
    return this.runWrite(async () => {
      const { itemId: id, projectId } = this.store.getState();
      if (!id) return;
      await this.dependencies.items.deleteItem({ id, projectId });
      this.isFinished = true;
    });
  }

  protected override finishEditing(): Promise<unknown> {
    return this.discardIfBlank();
  }

  protected async writeContent(): Promise<void> {
    const { items } = this.dependencies;
    const { projectId, itemId, text, color } = this.store.getState();
    const changedFields = findChangedFields(this.savedContent, { text, color });
    if (!changedFields || (!itemId && text.trim() === "")) return;
    if (itemId) {
      const { sessionText } = this;
      await items.updateItem({ id: itemId, projectId }, changedFields, { sessionText });
    } else {
      const { itemIds } = await items.addItems(projectId, [text], { color });
      this.store.setState({ itemId: itemIds[0] });
    }
    this.savedContent = { text, color };
    this.sessionText = changedFields.text ?? this.sessionText;
  }

  protected async readStoredText(): Promise<string | undefined> {
    const { database, records } = this.dependencies;
    const { itemId } = this.store.getState();
    if (!itemId) return this.savedContent.text;
    const [item] = await database.runQuery((connection) =>
      records.findRecordsByIds(connection, "item", [itemId]),
    );
    return item?.deleted ? undefined : item?.text;
  }

  /** Lets a new project join the parts into the text that was split. A chosen delimiter stays. */
  private async adoptDelimiter(separator: string): Promise<UndoAction | null> {
    const { projects, projectCatalog } = this.dependencies;
    const { projectId } = this.store.getState();
    if (projectCatalog.getProject(projectId).delimiter !== DEFAULT_DELIMITER) return null;
    const delimiter = separator.replaceAll("\n", "\\n").replaceAll("\t", "\\t");
    await projects.setDelimiter(
      projectId,
      delimiter.length > MAX_DELIMITER_LENGTH ? separator.trim() : delimiter,
    );
    return () => projects.setDelimiter(projectId, DEFAULT_DELIMITER);
  }
}

/** Only changed fields are written, so that a recolor does not overwrite text that sync brought. */
function findChangedFields(
  previous: ItemContent,
  { text, color }: ItemContent,
): Partial<ItemContent> | null {
  const fields = {
    ...(text !== previous.text && { text }),
    ...(color !== previous.color && { color }),
  };
  return Object.keys(fields).length > 0 ? fields : null;
}
