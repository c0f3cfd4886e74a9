import type { StoreApi } from "zustand/vanilla";
import type { BaseContext } from "../createBaseServices";
import { createPersistedStore } from "../settings/createPersistedStore";
import { type PreviewSettings, previewSettingsSchema } from "./previewSettings";

export interface PreviewServices {
  previewSettingsStore: StoreApi<PreviewSettings>;
}

export async function createPreviewServices({
  settingsStorage,
}: BaseContext): Promise<PreviewServices> {
  return {
    previewSettingsStore: await createPersistedStore(
      settingsStorage,
      "preview",
      previewSettingsSchema,
    ),
  };
}
