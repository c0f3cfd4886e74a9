import type { StorableImage } from "@joinery/platform/imageEncoder";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { RecordRepository } from "../records/RecordRepository";

export const PHOTO_MODES = ["prompt", "poem", "story", "custom"] as const;

const draftSchema = z.object({
  prompt: z.string(),
  photoMode: z.enum(PHOTO_MODES),
  /** Null until a provider has answered. */
  result: z.string().nullable(),
});

export const composeDraftsSchema = z.record(z.string(), draftSchema.optional()).catch({});

export type PhotoMode = (typeof PHOTO_MODES)[number];
export type ComposeDraft = z.output<typeof draftSchema>;

const EMPTY_DRAFT: ComposeDraft = { prompt: "", photoMode: "prompt", result: null };

/** Each project's unfinished composition. Its text survives a relaunch, and its photo does not. */
export class ComposeDrafts {
  readonly photoStore = createStore<Record<string, StorableImage | undefined>>(() => ({}));

  constructor(
    readonly store: StoreApi<z.output<typeof composeDraftsSchema>>,
    records: RecordRepository,
  ) {
    records.changes.subscribe((event) => {
      for (const { entityType, id, deleted } of event.records)
        if (entityType === "project" && deleted) this.removeDraft(id);
    });
  }

  getDraft(projectId: string): ComposeDraft {
    return this.store.getState()[projectId] ?? EMPTY_DRAFT;
  }

  updateDraft(projectId: string, fields: Partial<ComposeDraft>): void {
    this.store.setState({ [projectId]: { ...this.getDraft(projectId), ...fields } });
  }

  getPhoto(projectId: string): StorableImage | undefined {
    return this.photoStore.getState()[projectId];
  }

  setPhoto(projectId: string, photo: StorableImage | undefined): void {
    this.photoStore.setState({ [projectId]: photo });
  }

  /** Returns a function that restores the draft, unless the user has started another by then. */
  removeDraft(projectId: string): () => void {
    const draft = this.store.getState()[projectId];
    const photo = this.getPhoto(projectId);
    if (draft) this.store.setState({ [projectId]: undefined });
    if (photo) this.setPhoto(projectId, undefined);
    return () => {
      if (this.store.getState()[projectId] || this.getPhoto(projectId)) return;
      this.store.setState({ [projectId]: draft });
      this.setPhoto(projectId, photo);
    };
  }
}
