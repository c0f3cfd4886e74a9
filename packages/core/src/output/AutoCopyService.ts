import { getProjectId, type SyncRecord } from "@joinery/shared/records";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import { EventEmitter } from "../common/EventEmitter";
import type { DraftService } from "../drafts/DraftService";
import type { ItemCache } from "../items/ItemCache";
import type { PlanPolicy } from "../plans/PlanPolicy";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import type { RecordRepository } from "../records/RecordRepository";
import type { OutputService, ProjectContent } from "./OutputService";

export const autoCopySettingsSchema = z.object({ isEnabled: z.boolean().catch(false) });

interface AutoCopyResult {
  projectId: string;
  /** Absent when the output was copied. */
  error?: unknown;
}

interface AutoCopyDependencies {
  drafts: DraftService;
  itemCache: ItemCache;
  output: OutputService;
  planPolicy: PlanPolicy;
  projectCatalog: ProjectCatalog;
  records: RecordRepository;
}

/** Copies an open project's output after a local write changes it, once no draft is being edited. */
export class AutoCopyService {
  readonly results = new EventEmitter<AutoCopyResult>();
  /** Each loaded project as it was when it opened, or after the last local write. */
  private readonly baselinesByProjectId = new Map<string, ProjectContent>();
  /** Their baselines are outdated. The cache cannot replace them, as it may show a pending write. */
  private readonly syncedProjectIds = new Set<string>();
  private changedProjectId: string | undefined;

  constructor(
    readonly store: StoreApi<z.output<typeof autoCopySettingsSchema>>,
    private readonly dependencies: AutoCopyDependencies,
  ) {
    const { itemCache, records, drafts } = dependencies;
    itemCache.store.subscribe((itemsByProjectId, previous) => {
      for (const [projectId, items] of Object.entries(itemsByProjectId))
        if (!items !== !previous[projectId]) this.updateBaseline(projectId);
    });
    records.changes.subscribe((event) => {
      const projectIds = this.findAffectedProjectIds(event.records);
      if (event.origin === "remote") {
        for (const projectId of projectIds) this.syncedProjectIds.add(projectId);
        return;
      }
      // Of two open projects that a move changes, the one opened last is on screen.
      this.changedProjectId = projectIds.at(-1) ?? this.changedProjectId;
      this.copyChangedProject();
    });
    drafts.store.subscribe(() => this.copyChangedProject());
  }

  /** The setting outlasts an expired plan, and applies again after a renewal. */
  isActive(): boolean {
    return this.store.getState().isEnabled && this.dependencies.planPolicy.isPremium();
  }

  setEnabled(isEnabled: boolean): void {
    if (isEnabled) this.dependencies.planPolicy.assertPremium("autoCopy");
    this.store.setState({ isEnabled });
  }

  private findAffectedProjectIds(records: readonly SyncRecord[]): string[] {
    return this.dependencies.itemCache.getOpenProjectIds().filter((projectId) => {
      if (records.some((record) => getProjectId(record) === projectId)) return true;
      // A moved item's record names only the project that it entered.
      const movedRecords = records.filter((record) => "projectIdUpdatedAt" in record);
      const movedIds = new Set(movedRecords.map(({ id }) => id));
      return this.baselinesByProjectId.get(projectId)?.items.some(({ id }) => movedIds.has(id));
    });
  }

  private copyChangedProject(): void {
    const { drafts, output } = this.dependencies;
    const projectId = this.changedProjectId;
    if (!projectId || drafts.store.getState().isEditing) return;
    this.changedProjectId = undefined;
    const baseline = this.baselinesByProjectId.get(projectId);
    const isOutdated = this.syncedProjectIds.has(projectId);
    this.updateBaseline(projectId);
    if (!this.baselinesByProjectId.has(projectId) || !this.isActive()) return;
    output.copyChangedOutput(projectId, isOutdated ? undefined : baseline).then(
      (isCopied) => isCopied && this.results.emit({ projectId }),
      (error) => this.results.emit({ projectId, error }),
    );
  }

  /** A closed, deleted or locked project has no baseline. */
  private updateBaseline(projectId: string): void {
    const { itemCache, projectCatalog } = this.dependencies;
    this.syncedProjectIds.delete(projectId);
    const items = itemCache.store.getState()[projectId];
    const project = projectCatalog.store.getState().entriesById.get(projectId)?.project;
    if (items && project) this.baselinesByProjectId.set(projectId, { project, items });
    else this.baselinesByProjectId.delete(projectId);
  }
}
