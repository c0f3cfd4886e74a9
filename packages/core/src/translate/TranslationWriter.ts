import { UserError } from "../common/UserError";
import type { Database } from "../database/Database";
import type { ItemReference, ItemService, UndoAction } from "../items/ItemService";
import { assertItemTextLength, type ProjectItem } from "../items/projectItem";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import type { RecordRepository } from "../records/RecordRepository";
import type { RecordWriter } from "../records/RecordWriter";
import { escapeOutput } from "../templates/escaping";

interface Dependencies {
  database: Database;
  records: RecordRepository;
  recordWriter: RecordWriter;
  projectCatalog: ProjectCatalog;
  items: ItemService;
}

/** The item no longer has the text that the caller expected. Nothing was written. */
export class ItemChangedError extends UserError {
  constructor(readonly currentText: string) {
    super("The item has changed since, so it was left as it is.");
  }
}

/** Writes a chosen translation to its project. */
export class TranslationWriter {
  constructor(private readonly dependencies: Dependencies) {}

  /** Rejects with `ItemChangedError` unless the stored text is still `item.text`; so does the undo. */
  async replaceItemText(item: ProjectItem, text: string): Promise<UndoAction> {
    const savedText = await this.compareAndSetText(item, item.text, text);
    return async () => {
      await this.compareAndSetText(item, savedText, item.text);
    };
  }

  /** Adds `text` directly after `sourceItem`, with its color. */
  addAfterItem(sourceItem: ProjectItem, text: string): ReturnType<ItemService["addItems"]> {
    const { id, projectId, color } = sourceItem;
    return this.dependencies.items.addItems(projectId, [text], { color, afterItemId: id });
  }

  /** Output is already resolved, so every placeholder but its `unfilledTokens` is escaped. */
  addOutputTexts(
    projectId: string,
    texts: readonly string[],
    unfilledTokens?: ReadonlySet<string>,
  ): ReturnType<ItemService["addItems"]> {
    return this.dependencies.items.addItems(
      projectId,
      texts.map((text) => escapeOutput(text, unfilledTokens)),
    );
  }

  /** Compares inside the transaction, so that no pulled edit falls between the check and the write. */
  private compareAndSetText(
    { id, projectId }: ItemReference,
    expectedText: string,
    text: string,
  ): Promise<string> {
    const { database, records, recordWriter, projectCatalog } = this.dependencies;
    projectCatalog.assertProjectEditable(projectId);
    assertItemTextLength(text);
    return database.runTransaction(async (transaction) => {
      const [item] = await records.findRecordsByIds(transaction, "item", [id]);
      if (!item || item.deleted) throw new UserError("This item has been deleted.");
      if (item.text !== expectedText) throw new ItemChangedError(item.text);
      const write = { entityType: "item", id, operation: "update", fields: { text } } as const;
      const [savedRecord] = await recordWriter.saveRecords(transaction, [write]);
      return savedRecord?.current.text ?? item.text;
    });
  }
}
