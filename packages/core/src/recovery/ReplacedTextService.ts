import { eq, gte } from "drizzle-orm";
import type { StoreApi } from "zustand/vanilla";
import { UserError } from "../common/UserError";
import type { Database, Transaction } from "../database/Database";
import { replacedTextsTable } from "../database/schema";
import type { ItemService } from "../items/ItemService";
import type { LockState, ProjectCatalog } from "../projects/ProjectCatalog";
import type { CorrectedClock } from "../records/CorrectedClock";
import type { RecordRepository } from "../records/RecordRepository";
import type { RecordWriter } from "../records/RecordWriter";
import { deleteReplacedTextsBefore } from "../records/replacedTextWrites";
import { type ReplacedTextEntry, readReplacedTexts } from "./replacedTextQueries";

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export interface ReplacedTextGroup {
  itemId: string;
  projectTitle: string;
  isProjectDeleted: boolean;
  /** Newest first. */
  versions: { id: number; text: string; replacedAt: string }[];
}

interface ReplacedTextDependencies {
  database: Database;
  records: RecordRepository;
  recordWriter: RecordWriter;
  items: ItemService;
  projectCatalog: ProjectCatalog;
  lockStore: StoreApi<LockState>;
  correctedClock: CorrectedClock;
}

/** The "Replaced by sync" list. */
export class ReplacedTextService {
  constructor(private readonly dependencies: ReplacedTextDependencies) {}

  /** Returns one group per item, most recently replaced first. */
  async listGroups(): Promise<ReplacedTextGroup[]> {
    const { database, lockStore } = this.dependencies;
    const isRetained = gte(replacedTextsTable.replacedAt, this.getExpiryTimestamp());
    const entries = await database.runQuery((connection) =>
      readReplacedTexts(connection, isRetained, lockStore.getState().isUnlocked),
    );
    const groups = new Map<string, ReplacedTextGroup>();
    for (const { id, itemId, text, replacedAt, project } of entries) {
      const group = groups.get(itemId) ?? {
        itemId,
        projectTitle: project.title,
        isProjectDeleted: project.deleted,
        versions: [],
      };
      group.versions.push({ id, text, replacedAt });
      groups.set(itemId, group);
    }
    return [...groups.values()];
  }

  /** Moves the version from the list to a new item in its project. Returns the project's id. */
  restoreText(versionId: number): Promise<string> {
    const { database, items, lockStore, projectCatalog } = this.dependencies;
    const isVersion = eq(replacedTextsTable.id, versionId);
    return database.runTransaction(async (transaction) => {
      const { isUnlocked } = lockStore.getState();
      const [entry] = await readReplacedTexts(transaction, isVersion, isUnlocked);
      if (!entry) throw new UserError("This text is no longer available.");
      const { project, text } = entry;
      if (!project.deleted) projectCatalog.assertProjectEditable(project.id);
      const isTextPresent = project.deleted && (await this.reviveProject(transaction, entry));
      if (!isTextPresent) await items.appendItems(transaction, project.id, [text]);
      await transaction.orm.delete(replacedTextsTable).where(isVersion);
      return project.id;
    });
  }

  deleteExpiredTexts(): Promise<void> {
    return this.dependencies.database.runTransaction((transaction) =>
      deleteReplacedTextsBefore(transaction, this.getExpiryTimestamp()),
    );
  }

  /** Resolves to true when the entry's item outlived the project, and so returns with it. */
  private async reviveProject(
    transaction: Transaction,
    { project, itemId, text }: ReplacedTextEntry,
  ): Promise<boolean> {
    const { records, recordWriter, projectCatalog } = this.dependencies;
    const { id, title, delimiter, isHidden } = project;
    const fields = { title, delimiter, isHidden };
    projectCatalog.assertCanCreateProject();
    await recordWriter.saveRecords(transaction, [
      { entityType: "project", id, operation: "restore", fields },
    ]);
    const [item] = await records.findRecordsByIds(transaction, "item", [itemId]);
    return item?.projectId === id && item.text === text;
  }

  private getExpiryTimestamp(): string {
    return new Date(this.dependencies.correctedClock.getTimeMs() - RETENTION_MS).toISOString();
  }
}
