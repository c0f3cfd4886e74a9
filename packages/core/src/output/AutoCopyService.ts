import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import { EventEmitter } from "../common/EventEmitter";
import type { ItemCache } from "../items/ItemCache";
import type { PlanPolicy } from "../plans/PlanPolicy";
import type { OutputService } from "./OutputService";

export const autoCopySettingsSchema = z.object({ isEnabled: z.boolean().catch(false) });

interface AutoCopyResult {
  projectId: string;
  /** Absent when the output was copied. */
  error?: unknown;
}

interface AutoCopyDependencies {
  arrangementChanges: EventEmitter<string>;
  itemCache: ItemCache;
  output: OutputService;
  planPolicy: PlanPolicy;
}

/** Copies the output after the user changes a project's selection, order or delimiter. */
export class AutoCopyService {
  readonly results = new EventEmitter<AutoCopyResult>();

  constructor(
    readonly store: StoreApi<z.output<typeof autoCopySettingsSchema>>,
    private readonly dependencies: AutoCopyDependencies,
  ) {
    dependencies.arrangementChanges.subscribe((projectId) => {
      if (this.isActive())
        this.copyOutput(projectId).catch((error) => this.results.emit({ projectId, error }));
    });
  }

  /** The setting outlasts an expired plan, and applies again after a renewal. */
  isActive(): boolean {
    return this.store.getState().isEnabled && this.dependencies.planPolicy.isPremium();
  }

  setEnabled(isEnabled: boolean): void {
    if (isEnabled) this.dependencies.planPolicy.assertPremium("autoCopy");
    this.store.setState({ isEnabled });
  }

  /** An empty selection leaves the clipboard unchanged. */
  private copyOutput(projectId: string): Promise<void> {
    const { itemCache, output } = this.dependencies;
    return itemCache.runWithItems(projectId, async (items) => {
      if (!items.some(({ selected, text }) => selected && text !== "")) return;
      await output.sendOutput(projectId, "clipboard");
      this.results.emit({ projectId });
    });
  }
}
