import type { BaseDependencies } from "@joinery/core/createBaseServices";
import type { TranslateEngine } from "@joinery/platform/translateEngine";
import { ProviderFailure } from "@joinery/shared/providers/ProviderFailure";
import { createFakeTranslateEngine } from "../providers/createFakeProviders";

/** Downloads a pack the first time a language is used, which needs a connection, and then works offline. */
export function createFakeOnDeviceEngine(
  { settingsStorage, networkStatus }: Pick<BaseDependencies, "settingsStorage" | "networkStatus">,
  getDownloadDurationMs: () => number,
): TranslateEngine {
  return {
    async translateText(request): Promise<string> {
      const storageKey = `dev.language-pack.${request.targetLanguage}`;
      if (!(await settingsStorage.getItem(storageKey))) {
        if (!networkStatus.isOnline()) throw new ProviderFailure("download_failed");
        request.onProgress?.("downloading");
        await new Promise((resolve) => setTimeout(resolve, getDownloadDurationMs()));
        await settingsStorage.setItem(storageKey, "installed");
        request.onProgress?.("translating");
      }
      return createFakeTranslateEngine("onDevice").translateText(request);
    },
  };
}
