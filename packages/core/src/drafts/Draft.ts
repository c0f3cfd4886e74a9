import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { Mutex } from "../common/Mutex";
import { getUserMessage, UserError } from "../common/UserError";
import type { Database } from "../database/Database";
import type { ItemCache } from "../items/ItemCache";
import type { ItemContent, ItemService, UndoAction } from "../items/ItemService";
import { PaywallError } from "../plans/PaywallError";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import type { ProjectService } from "../projects/ProjectService";
import type { RecordRepository } from "../records/RecordRepository";

const contentSchema = z.object({ text: z.string(), color: z.int() });

export const draftSnapshotSchema = z.object({
  kind: z.enum(["item", "title", "delimiter"]),
  projectId: z.string(),
  itemId: z.string().optional(),
  content: contentSchema,
  savedContent: contentSchema,
});

export type DraftSnapshot = z.output<typeof draftSnapshotSchema>;
export type DraftKind = DraftSnapshot["kind"];

interface DraftState extends ItemContent {
  projectId: string;
  /** Undefined for a title or delimiter, and until a new item has been stored. */
  itemId: string | undefined;
  /** The number of sheets that show the draft. */
  openCount: number;
  /** Why the last input was refused. */
  inputError?: string;
  /** Why the content is not stored. */
  saveError?: string;
  /** True when a plan would resolve `saveError`. */
  needsPlan?: boolean;
}

export interface DraftDependencies {
  database: Database;
  records: RecordRepository;
  items: ItemService;
  itemCache: ItemCache;
  projects: ProjectService;
  projectCatalog: ProjectCatalog;
}

/**
 * Text that is saved as it is typed. Changes made during a commit share the next one. Only the user
 * changes the content, so sync never alters text being typed.
 */
export abstract class Draft {
  readonly store: StoreApi<DraftState>;
  protected readonly mutex = new Mutex();
  /** Set once the draft must write nothing more. */
  protected isFinished = false;

  constructor(
    protected readonly dependencies: DraftDependencies,
    readonly kind: DraftKind,
    { projectId, itemId }: Pick<DraftSnapshot, "projectId" | "itemId">,
    protected savedContent: ItemContent,
  ) {
    this.store = createStore<DraftState>(() => ({
      ...savedContent,
      projectId,
      itemId,
      openCount: 0,
    }));
  }

  /** Returns the action that reverts what this draft has committed, or null when there is none. */
  abstract createUndoAction(): UndoAction | null;

  /** Commits the content if it differs from `savedContent`, then updates that. */
  protected abstract writeContent(): Promise<void>;

  /** Resolves to undefined when the item has been deleted. */
  protected abstract readStoredText(): Promise<string | undefined>;

  setText(text: string): void {
    this.store.setState({ text, inputError: undefined });
    void this.save();
  }

  /** Resolves to false, with `saveError` set, when the content could not be stored. */
  save(): Promise<boolean> {
    return this.runWrite(() => this.writeContent());
  }

  /** Saves without the user's involvement, so it overwrites no later change. */
  saveIfUnchanged(): Promise<boolean> {
    return this.runWrite(async () => {
      const { projectId, text, saveError } = this.store.getState();
      if (!saveError) return;
      this.dependencies.projectCatalog.assertProjectEditable(projectId);
      const storedText = await this.readStoredText();
      if (storedText !== this.savedContent.text && storedText !== text)
        throw new UserError("The saved text has since been changed or deleted. Retry replaces it.");
      await this.writeContent();
    });
  }

  /** Marks the draft as being edited until the returned function is called. */
  open(): () => Promise<void> {
    this.store.setState(({ openCount }) => ({ openCount: openCount + 1 }));
    return async () => {
      await this.finishEditing();
      this.store.setState(({ openCount }) => ({ openCount: openCount - 1 }));
    };
  }

  /** Drops the content that is not stored. Returns the function that takes this back. */
  discard(): () => void {
    const { saveError } = this.store.getState();
    this.isFinished = true;
    this.store.setState({ saveError: undefined });
    return () => {
      this.isFinished = false;
      this.store.setState({ saveError });
    };
  }

  createSnapshot(): DraftSnapshot {
    const { projectId, itemId, text, color } = this.store.getState();
    const { kind, savedContent } = this;
    return { kind, projectId, itemId, content: { text, color }, savedContent };
  }

  /** Resolves when the last write of the session has settled. */
  protected finishEditing(): Promise<unknown> {
    return this.mutex.runExclusive(async () => undefined);
  }

  protected runWrite(write: () => Promise<void>): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      if (this.isFinished) return true;
      try {
        await write();
      } catch (error) {
        const needsPlan = error instanceof PaywallError;
        if (!this.isFinished) this.store.setState({ saveError: getUserMessage(error), needsPlan });
        return false;
      }
      if (this.store.getState().saveError) this.store.setState({ saveError: undefined });
      return true;
    });
  }
}

/** A project's title or custom delimiter. */
export class ProjectFieldDraft extends Draft {
  constructor(
    dependencies: DraftDependencies,
    override readonly kind: "title" | "delimiter",
    private readonly projectId: string,
    private readonly initialText: string,
  ) {
    super(dependencies, kind, { projectId }, { text: initialText, color: 0 });
  }

  createUndoAction(): UndoAction | null {
    if (this.savedContent.text === this.initialText) return null;
    return () => this.writeText(this.initialText);
  }

  protected async writeContent(): Promise<void> {
    const { text, color } = this.store.getState();
    if (text === this.savedContent.text) return;
    await this.writeText(text);
    // The service trims a title. After a lock, the stored one is out of reach.
    this.savedContent = { text: (await this.readStoredText()) ?? text, color };
  }

  protected async readStoredText(): Promise<string | undefined> {
    const { entriesById } = this.dependencies.projectCatalog.store.getState();
    return entriesById.get(this.projectId)?.project[this.kind];
  }

  private writeText(text: string): Promise<void> {
    const { projects } = this.dependencies;
    return this.kind === "title"
      ? projects.renameProject(this.projectId, text)
      : projects.setDelimiter(this.projectId, text);
  }
}
