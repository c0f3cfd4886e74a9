import type { AppLifecycle } from "@joinery/platform/appLifecycle";
import type { Clock } from "@joinery/platform/clock";
import { and, desc, eq, lt, not, type SQL } from "drizzle-orm";
import type { StoreApi } from "zustand/vanilla";
import { truncateText } from "../common/strings";
import { UserError } from "../common/UserError";
import type { Database } from "../database/Database";
import { copyHistoryTable as table } from "../database/schema";
import type { LockState, ProjectCatalog } from "../projects/ProjectCatalog";
import { unescapePlaceholders } from "../templates/escaping";
import { HAS_HIDDEN_ITEM } from "./historyQueries";

export const MAX_HISTORY_ENTRY_COUNT = 50;
const MAX_EXCERPT_LENGTH = 1_000;
/** About the length that one line of a row shows. */
const MIN_SHARED_PREFIX_LENGTH = 24;

export interface CopiedOutput {
  projectId: string;
  itemIds: readonly string[];
  /** The copied text, with fields and `%{clipboard}` unresolved. */
  template: string;
  isAutomatic?: boolean;
}

export interface HistoryEntry {
  id: number;
  projectId: string;
  copiedAt: string;
  itemCount: number;
  /** The start of the text, on one line. */
  excerpt: string;
  /** For a variation of an adjacent entry, the rest of `excerpt` after their shared start. */
  variation?: string;
}

interface HistoryServiceDependencies {
  database: Database;
  clock: Clock;
  appLifecycle: AppLifecycle;
  lockStore: StoreApi<LockState>;
  projectCatalog: ProjectCatalog;
}

function findVariation(excerpt: string, otherExcerpt = ""): string | undefined {
  let index = 0;
  while (index < excerpt.length && excerpt[index] === otherExcerpt[index]) index += 1;
  if (index < MIN_SHARED_PREFIX_LENGTH) return undefined;
  const partialWord = /\S{0,12}$/u.exec(excerpt.slice(0, index))?.[0] ?? "";
  return `…${partialWord}${excerpt.slice(index)}`;
}

/** Keeps each project's latest distinct copies and shares on this device. */
export class HistoryService {
  /** The entry that the next auto-copy in its project replaces. */
  private replaceableEntryId?: number;

  constructor(private readonly dependencies: HistoryServiceDependencies) {
    // The user leaves the app to paste, so that copy is kept.
    dependencies.appLifecycle.subscribe(() => {
      this.replaceableEntryId = undefined;
    });
  }

  addEntry({ projectId, itemIds, template, isAutomatic }: CopiedOutput): Promise<void> {
    const { database, clock } = this.dependencies;
    const copiedAt = new Date(clock.getTimeMs()).toISOString();
    const excerpt = truncateText(template, MAX_EXCERPT_LENGTH);
    const isInProject = eq(table.projectId, projectId);
    return database.runTransaction(async ({ orm, runAfterCommit }) => {
      if (isAutomatic && this.replaceableEntryId !== undefined)
        await orm.delete(table).where(and(isInProject, eq(table.id, this.replaceableEntryId)));
      const duplicates = await orm
        .delete(table)
        .where(and(isInProject, eq(table.excerpt, excerpt), eq(table.template, template)))
        .returning({ id: table.id });
      await orm
        .insert(table)
        .values({ projectId, copiedAt, itemCount: itemIds.length, excerpt, itemIds, template });
      const keptEntries = await orm
        .select({ id: table.id })
        .from(table)
        .where(isInProject)
        .orderBy(desc(table.id))
        .limit(MAX_HISTORY_ENTRY_COUNT);
      await orm.delete(table).where(and(isInProject, lt(table.id, keptEntries.at(-1)?.id ?? 0)));
      runAfterCommit(() => {
        // An auto-copy that repeats a kept entry must not take that entry with it.
        const isReplaceable = isAutomatic && duplicates.length === 0;
        this.replaceableEntryId = isReplaceable ? keptEntries[0]?.id : undefined;
      });
    });
  }

  /** Returns the visible entries, newest first. */
  async readEntries(projectId: string): Promise<HistoryEntry[]> {
    const { id, copiedAt, itemCount, excerpt } = table;
    const rows = await this.dependencies.database.runQuery(({ orm }) =>
      orm
        .select({ id, copiedAt, itemCount, excerpt })
        .from(table)
        .where(this.matchVisibleEntries(projectId))
        .orderBy(desc(id)),
    );
    return rows
      .map((row) => ({
        ...row,
        projectId,
        excerpt: unescapePlaceholders(row.excerpt).replace(/\s+/g, " "),
      }))
      .map((entry, index, entries) => ({
        ...entry,
        variation:
          findVariation(entry.excerpt, entries[index + 1]?.excerpt) ??
          findVariation(entry.excerpt, entries[index - 1]?.excerpt),
      }));
  }

  async readOutput({ id, projectId }: HistoryEntry): Promise<CopiedOutput> {
    const [row] = await this.dependencies.database.runQuery(({ orm }) =>
      orm
        .select({ itemIds: table.itemIds, template: table.template })
        .from(table)
        .where(and(eq(table.id, id), this.matchVisibleEntries(projectId))),
    );
    if (!row) throw new UserError("This copy is no longer in the history.");
    return { ...row, projectId };
  }

  /** Deletes the visible entries. */
  async clearHistory(projectId: string): Promise<void> {
    await this.dependencies.database.runTransaction(({ orm }) =>
      orm.delete(table).where(this.matchVisibleEntries(projectId)),
    );
  }

  /** Throws for a missing or locked project. */
  private matchVisibleEntries(projectId: string): SQL | undefined {
    const { lockStore, projectCatalog } = this.dependencies;
    projectCatalog.getProject(projectId);
    const { isUnlocked } = lockStore.getState();
    return and(eq(table.projectId, projectId), isUnlocked ? undefined : not(HAS_HIDDEN_ITEM));
  }
}
