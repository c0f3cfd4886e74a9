import { createStore, type StoreApi } from "zustand/vanilla";
import { Mutex } from "../common/Mutex";
import { getUserMessage } from "../common/UserError";
import type { ItemCache } from "../items/ItemCache";
import type { ItemContent, ItemService, UndoAction } from "../items/ItemService";
import { assertItemTextLength } from "../items/projectItem";
import { SPLITTERS, type SplitMode } from "../items/splitText";
import { DEFAULT_DELIMITER } from "../projects/delimiters";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import type { ProjectService } from "../projects/ProjectService";

/** An existing item, or a new one when `id` is absent. */
export interface InitialItem extends ItemContent {
  id?: string;
  projectId: string;
  selected?: boolean;
}

interface DraftState extends ItemContent {
  /** Undefined until a new item has text. */
  itemId: string | undefined;
  /** Why the last input was refused. */
  inputError?: string;
  /** Why the content on screen is not stored. */
  saveError?: string;
}

interface ItemDraftDependencies {
  items: ItemService;
  itemCache: ItemCache;
  projects: ProjectService;
  projectCatalog: ProjectCatalog;
}

/**
 * The content of an open editor. Every change is saved at once, and changes made during a commit
 * share the next one. Only the user changes the draft, so sync never alters text being typed.
 */
export class ItemDraft {
  readonly store: StoreApi<DraftState>;
  private readonly mutex = new Mutex();
  private savedContent: ItemContent;
  /** Set once the item has been split or discarded. */
  private isFinished = false;

  constructor(
    private readonly dependencies: ItemDraftDependencies,
    private readonly initialItem: InitialItem,
  ) {
    this.savedContent = { text: initialItem.text, color: initialItem.color };
    this.store = createStore<DraftState>(() => ({ ...this.savedContent, itemId: initialItem.id }));
  }

  /** Keeps the current text when `text` is over the length limit. */
  setText(text: string): void {
    try {
      assertItemTextLength(text);
    } catch (error) {
      this.store.setState({ inputError: getUserMessage(error) });
      return;
    }
    this.store.setState({ text, inputError: undefined });
    void this.save();
  }

  setColor(color: number): void {
    this.store.setState({ color });
    void this.save();
  }

  /** Resolves to false, with `saveError` set, when the content could not be stored. */
  async save(): Promise<boolean> {
    const saveError = await this.mutex
      .runExclusive(() => this.writeContent())
      .then(() => undefined, getUserMessage);
    if (saveError !== this.store.getState().saveError) this.store.setState({ saveError });
    return saveError === undefined;
  }

  /** Deletes a new item that has no text. */
  discardIfBlank(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { itemId, text } = this.store.getState();
      if (this.initialItem.id || !itemId || text.trim() !== "" || this.isFinished) return;
      this.isFinished = true;
      await this.dependencies.items.deleteItem({
        id: itemId,
        projectId: this.initialItem.projectId,
      });
    });
  }

  /** Returns the action that reverts this editing session, or null when it changed nothing. */
  createUndoAction(): UndoAction | null {
    const { items } = this.dependencies;
    const state = this.store.getState();
    if (!state.itemId) return null;
    const reference = { id: state.itemId, projectId: this.initialItem.projectId };
    if (!this.initialItem.id)
      return state.text.trim() === "" ? null : async () => void (await items.deleteItem(reference));
    const revertedFields = findChangedFields(state, this.initialItem);
    return revertedFields && (() => items.updateItem(reference, revertedFields));
  }

  /** Replaces the item with its parts. Resolves to null when it has been split already. */
  splitItem(mode: SplitMode): Promise<UndoAction | null> {
    const { items, itemCache, projects, projectCatalog } = this.dependencies;
    const { projectId, selected } = this.initialItem;
    return this.mutex.runExclusive(async () => {
      if (this.isFinished) return null;
      await this.writeContent();
      const { itemId, text, color } = this.store.getState();
      const isOnlyItem = await itemCache.runWithItems(projectId, ({ length }) => length === 1);
      const { undo } = await items.addItems(projectId, SPLITTERS[mode](text).texts, {
        color,
        selected,
        replacedItemId: itemId,
      });
      this.isFinished = true;
      // A comma-separated prompt pasted into a new project is joined by commas again.
      const hasDefaultDelimiter =
        projectCatalog.getProject(projectId).delimiter === DEFAULT_DELIMITER;
      if (mode !== "commas" || !isOnlyItem || !hasDefaultDelimiter) return undo;
      await projects.setDelimiter(projectId, ", ");
      return () => undo().then(() => projects.setDelimiter(projectId, DEFAULT_DELIMITER));
    });
  }

  private async writeContent(): Promise<void> {
    const { items } = this.dependencies;
    const { projectId } = this.initialItem;
    const { itemId, text, color } = this.store.getState();
    const changedFields = findChangedFields(this.savedContent, { text, color });
    if (this.isFinished || !changedFields || (!itemId && text.trim() === "")) return;
    if (itemId) await items.updateItem({ id: itemId, projectId }, changedFields);
    else
      this.store.setState({
        itemId: (await items.addItems(projectId, [text], { color })).itemIds[0],
      });
    this.savedContent = { text, color };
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
