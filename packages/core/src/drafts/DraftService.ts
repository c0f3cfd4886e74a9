import type { AppLifecycle } from "@joinery/platform/appLifecycle";
import type { KeyValueStorage } from "@joinery/platform/keyValueStorage";
import type { LogSink } from "@joinery/platform/logSink";
import type { Project, SyncRecord } from "@joinery/shared/records";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createLogger, type Logger } from "../common/createLogger";
import type { PlanPolicy } from "../plans/PlanPolicy";
import type { LockState } from "../projects/ProjectCatalog";
import {
  type Draft,
  type DraftDependencies,
  draftSnapshotSchema,
  ProjectFieldDraft,
} from "./Draft";
import { type InitialItem, ItemDraft } from "./ItemDraft";

const STORAGE_KEY = "drafts";

interface DraftServiceDependencies extends DraftDependencies {
  appLifecycle: AppLifecycle;
  lockStore: StoreApi<LockState>;
  logSink: LogSink;
  planPolicy: PlanPolicy;
  settingsStorage: KeyValueStorage;
}

interface DraftServiceState {
  /** True while a sheet shows a draft. */
  isEditing: boolean;
  /** Increases when the result of `readUnsavedDrafts` may have changed without a commit. */
  revision: number;
}

/**
 * Keeps the drafts that could not be saved, and retries them. They are stored outside SQLite, which
 * may be what refused them.
 */
export class DraftService {
  readonly store = createStore<DraftServiceState>(() => ({ isEditing: false, revision: 0 }));
  private readonly openDrafts = new Set<Draft>();
  private readonly unsavedDrafts = new Set<Draft>();
  private readonly logger: Logger;

  constructor(private readonly dependencies: DraftServiceDependencies) {
    const { appLifecycle, lockStore, planPolicy, records, logSink } = dependencies;
    this.logger = createLogger(logSink, "drafts");
    appLifecycle.subscribe((isForeground) => isForeground && this.retryDrafts());
    lockStore.subscribe(({ isUnlocked }) => isUnlocked && this.retryDrafts());
    planPolicy.store.subscribe(
      ({ plan }, previous) => plan !== previous.plan && this.retryDrafts(),
    );
    records.changes.subscribe((event) => this.followRecords(event.records));
  }

  /** Restores the drafts of the last launch and retries them. */
  async loadDrafts(): Promise<void> {
    try {
      const json = await this.dependencies.settingsStorage.getItem(STORAGE_KEY);
      for (const snapshot of draftSnapshotSchema.array().parse(JSON.parse(json ?? "[]"))) {
        const { kind, projectId, itemId, content, savedContent } = snapshot;
        const draft =
          kind === "item"
            ? new ItemDraft(this.dependencies, { ...savedContent, projectId, id: itemId })
            : new ProjectFieldDraft(this.dependencies, kind, projectId, savedContent.text);
        this.trackDraft(draft).store.setState({ ...content, saveError: "Not saved yet." });
      }
    } catch (error) {
      this.logger.warn("Could not read the stored drafts", error);
    }
    await this.retryDrafts();
  }

  /** Resumes the item's unsaved draft, if it has one. */
  createItemDraft(item: InitialItem): ItemDraft {
    for (const draft of this.unsavedDrafts)
      if (item.id && draft instanceof ItemDraft && draft.store.getState().itemId === item.id)
        return draft;
    return this.trackDraft(new ItemDraft(this.dependencies, item));
  }

  /** Resumes the unsaved draft of the title or delimiter, if it has one. */
  createProjectDraft(project: Project, kind: ProjectFieldDraft["kind"]): Draft {
    for (const draft of this.unsavedDrafts)
      if (draft.kind === kind && draft.store.getState().projectId === project.id) return draft;
    return this.trackDraft(
      new ProjectFieldDraft(this.dependencies, kind, project.id, project[kind]),
    );
  }

  /** Leaves out open drafts and, while the app is locked, those of hidden projects, deleted or not. */
  async readUnsavedDrafts(): Promise<Draft[]> {
    const { database, records, lockStore } = this.dependencies;
    if (this.unsavedDrafts.size === 0) return [];
    const projects = await database.runQuery((connection) =>
      records.findRecordsByIds(connection, "project", this.getProjectIds()),
    );
    const visibleIds = projects.filter(({ isHidden }) => !isHidden).map(({ id }) => id);
    return [...this.unsavedDrafts].filter(
      (draft) =>
        !this.openDrafts.has(draft) &&
        (lockStore.getState().isUnlocked || visibleIds.includes(draft.store.getState().projectId)),
    );
  }

  /** Returns the projects that have an unsaved draft, locked ones included. */
  getProjectIds(): string[] {
    return Array.from(this.unsavedDrafts, (draft) => draft.store.getState().projectId);
  }

  async removeAll(): Promise<void> {
    for (const draft of [...this.unsavedDrafts, ...this.openDrafts]) draft.discard();
    await this.dependencies.settingsStorage.removeItem(STORAGE_KEY);
  }

  async retryDrafts(): Promise<void> {
    // In sequence, so that new items are added in the order in which they were typed.
    for (const draft of [...this.unsavedDrafts]) await draft.saveIfUnchanged();
  }

  /** A draft follows its item to another project, and is retried when a project returns. */
  private followRecords(records: readonly SyncRecord[]): void {
    for (const { store } of new Set([...this.unsavedDrafts, ...this.openDrafts])) {
      const { itemId, projectId } = store.getState();
      const record = records.find(({ id }) => id === itemId);
      if (record?.entityType === "item" && record.projectId !== projectId)
        store.setState({ projectId: record.projectId });
    }
    if (this.unsavedDrafts.size > 0 && records.some(({ entityType }) => entityType === "project"))
      void this.retryDrafts();
  }

  private trackDraft<Tracked extends Draft>(draft: Tracked): Tracked {
    draft.store.subscribe(({ openCount, saveError }, previous) => {
      const isOrWasUnsaved = Boolean(saveError ?? previous.saveError);
      if (!isOrWasUnsaved && openCount === previous.openCount) return;
      this.openDrafts[openCount > 0 ? "add" : "delete"](draft);
      this.unsavedDrafts[saveError ? "add" : "delete"](draft);
      this.store.setState(({ revision }) => ({
        isEditing: this.openDrafts.size > 0,
        revision: revision + Number(isOrWasUnsaved),
      }));
      if (isOrWasUnsaved) this.persistDrafts();
    });
    return draft;
  }

  /** On a full disk this fails too, and the drafts stay in memory only. */
  private persistDrafts(): void {
    const snapshots = Array.from(this.unsavedDrafts, (draft) => draft.createSnapshot());
    this.dependencies.settingsStorage
      .setItem(STORAGE_KEY, JSON.stringify(snapshots))
      .catch((error) => this.logger.warn("Could not store the drafts", error));
  }
}
