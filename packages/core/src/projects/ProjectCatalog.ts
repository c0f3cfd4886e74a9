import type { Project, SyncRecord } from "@joinery/shared/records";
import { createStore, type StoreApi } from "zustand/vanilla";
import { compareStrings } from "../common/strings";
import { UserError } from "../common/UserError";
import type { Database } from "../database/Database";
import { FREE_PROJECT_LIMIT } from "../plans/PaywallError";
import type { PlanPolicy } from "../plans/PlanPolicy";
import { OptimisticOverlay } from "../records/OptimisticOverlay";
import type { RecordRepository } from "../records/RecordRepository";
import { readLastItemUpdates } from "./projectQueries";
import { UnlockRequiredError } from "./UnlockRequiredError";

export interface ProjectEntry {
  project: Project;
  /** The latest `updatedAt` of the project and its items. */
  lastActivityAt: string;
  isReadOnly: boolean;
}

interface ProjectCatalogState {
  /** Live projects by recent activity. Hidden projects are absent while the app is locked. */
  entries: readonly ProjectEntry[];
  entriesById: ReadonlyMap<string, ProjectEntry>;
  hiddenProjectCount: number;
  /** Increases when the app locks, and when a project is hidden in a locked app. */
  concealmentCount: number;
}

export interface LockState {
  isUnlocked: boolean;
}

interface ProjectCatalogDependencies {
  database: Database;
  records: RecordRepository;
  planPolicy: PlanPolicy;
  lockStore: StoreApi<LockState>;
}

/** The one source of which projects exist, which are visible and which are editable. */
export class ProjectCatalog {
  readonly store = createStore<ProjectCatalogState>(() => ({
    entries: [],
    entriesById: new Map(),
    hiddenProjectCount: 0,
    concealmentCount: 0,
  }));
  private readonly overlay = new OptimisticOverlay<"project", Project>(() => this.publishEntries());
  private readonly liveProjects = this.overlay.committedValues;
  /** The latest `updatedAt` of each project's items. */
  private readonly lastItemUpdates = new Map<string, string>();
  /** The projects that stay editable without a plan. */
  private oldestProjectIds: string[] = [];
  private isPremium = false;

  constructor(private readonly dependencies: ProjectCatalogDependencies) {}

  async loadProjects(): Promise<void> {
    const { database, records, planPolicy, lockStore } = this.dependencies;
    await database.runQuery(async (connection) => {
      for (const [projectId, updatedAt] of await readLastItemUpdates(connection)) {
        if (updatedAt) this.lastItemUpdates.set(projectId, updatedAt);
      }
      this.applyRecords(await records.findRecords(connection, "project", "NOT deleted"));
    });
    records.changes.subscribe((event) => this.applyRecords(event.records));
    lockStore.subscribe(({ isUnlocked }) => this.publishEntries(!isUnlocked));
    planPolicy.store.subscribe(() => {
      if (planPolicy.isPremium() !== this.isPremium) this.publishEntries();
    });
  }

  /** Throws the same message for a missing, deleted or locked project. */
  getProject(projectId: string): Project {
    const entry = this.store.getState().entriesById.get(projectId);
    if (entry) return entry.project;
    const ErrorClass = this.liveProjects.has(projectId) ? UnlockRequiredError : UserError;
    throw new ErrorClass("This project is no longer available.");
  }

  assertProjectEditable(projectId: string): void {
    this.getProject(projectId);
    if (!this.oldestProjectIds.includes(projectId))
      this.dependencies.planPolicy.assertPremium("readOnlyProject");
  }

  /** Hidden projects count toward the limit. */
  assertCanCreateProject(projectCount = this.liveProjects.size): void {
    if (projectCount >= FREE_PROJECT_LIMIT)
      this.dependencies.planPolicy.assertPremium("projectLimit");
  }

  /** Shows `fields` at once. Call the returned function when their transaction has settled. */
  applyPendingUpdate(projectId: string, fields: Partial<Project>): () => void {
    return this.overlay.applyPendingWrites([
      { entityType: "project", id: projectId, operation: "update", fields },
    ]);
  }

  private applyRecords(records: readonly SyncRecord[]): void {
    let hasProjectChanges = false;
    let hasItemChanges = false;
    for (const record of records) {
      if (record.entityType === "project") {
        hasProjectChanges = true;
        if (record.deleted) this.liveProjects.delete(record.id);
        else this.liveProjects.set(record.id, record);
      } else if (record.entityType === "item") {
        hasItemChanges = true;
        if (record.updatedAt > (this.lastItemUpdates.get(record.projectId) ?? ""))
          this.lastItemUpdates.set(record.projectId, record.updatedAt);
      }
    }
    if (hasProjectChanges) {
      this.oldestProjectIds = [...this.liveProjects.values()]
        .sort(
          (first, second) =>
            compareStrings(first.createdAt, second.createdAt) ||
            compareStrings(first.id, second.id),
        )
        .slice(0, FREE_PROJECT_LIMIT)
        .map(({ id }) => id);
    }
    if (hasProjectChanges || hasItemChanges) this.publishEntries();
  }

  /** Returns the published entry when it is still current, so that its subscribers do not render. */
  private createEntry(project: Project): ProjectEntry {
    const itemUpdatedAt = this.lastItemUpdates.get(project.id) ?? "";
    const lastActivityAt =
      compareStrings(itemUpdatedAt, project.updatedAt) > 0 ? itemUpdatedAt : project.updatedAt;
    const isReadOnly = !this.isPremium && !this.oldestProjectIds.includes(project.id);
    const published = this.store.getState().entriesById.get(project.id);
    if (
      published?.project === project &&
      published.lastActivityAt === lastActivityAt &&
      published.isReadOnly === isReadOnly
    ) {
      return published;
    }
    return { project, lastActivityAt, isReadOnly };
  }

  private publishEntries(hasLocked = false): void {
    const { isUnlocked } = this.dependencies.lockStore.getState();
    this.isPremium = this.dependencies.planPolicy.isPremium();
    const projects = [...this.liveProjects.keys()].flatMap(
      (id) => this.overlay.resolveValue(id) ?? [],
    );
    const hiddenProjects = projects.filter((project) => project.isHidden);
    const published = this.store.getState();
    const isConcealing =
      hasLocked || (!isUnlocked && hiddenProjects.some(({ id }) => published.entriesById.has(id)));
    const entries = projects
      .filter((project) => isUnlocked || !project.isHidden)
      .map((project) => this.createEntry(project))
      .sort((first, second) => compareStrings(second.lastActivityAt, first.lastActivityAt));
    this.store.setState({
      entries,
      entriesById: new Map(entries.map((entry) => [entry.project.id, entry])),
      hiddenProjectCount: hiddenProjects.length,
      concealmentCount: published.concealmentCount + Number(isConcealing),
    });
  }
}
