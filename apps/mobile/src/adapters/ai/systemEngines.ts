import { Mutex } from "@joinery/core/common/Mutex";
import type { TranslateEngine } from "@joinery/platform/translateEngine";
import { ProviderFailure } from "@joinery/shared/providers/ProviderFailure";
import { ResultCode, startActivityAsync } from "expo-intent-launcher";
import { onTranslateSheet } from "expo-translate-text";
import { runNativeTranslation } from "./runNativeTranslation";

const PROCESS_TEXT_EXTRA = "android.intent.extra.PROCESS_TEXT";

// expo-intent-launcher rejects a second activity while one is open.
const activityMutex = new Mutex();

/** The system's translation sheet, on iOS 17.4 and later. The user chooses the languages in it. */
export const translationSheetEngine: TranslateEngine = {
  async translateText({ text, signal }): Promise<string> {
    const result = await runNativeTranslation(signal, () => onTranslateSheet({ input: text }));
    if (result === null) throw new ProviderFailure("dismissed");
    return result;
  },
};

/** An installed Android app that processes text, such as Google Translate. */
export const processTextEngine: TranslateEngine = {
  translateText: ({ text, signal }) =>
    activityMutex.runExclusive(async () => {
      if (signal.aborted) throw new ProviderFailure("canceled");
      const { resultCode, extra } = await startActivityAsync("android.intent.action.PROCESS_TEXT", {
        type: "text/plain",
        extra: { [PROCESS_TEXT_EXTRA]: text, [`${PROCESS_TEXT_EXTRA}_READONLY`]: false },
      }).catch(() => {
        throw new ProviderFailure("engine_unavailable");
      });
      const result = extra && PROCESS_TEXT_EXTRA in extra ? extra[PROCESS_TEXT_EXTRA] : undefined;
      if (resultCode !== ResultCode.Success || typeof result !== "string")
        throw new ProviderFailure("dismissed");
      return result;
    }),
};
