import { truncateText } from "@joinery/core/common/strings";
import type { TranslateEngine } from "@joinery/platform/translateEngine";
import { ProviderFailure } from "@joinery/shared/providers/ProviderFailure";
import { onTranslateTask, type TranslationTaskRequest } from "expo-translate-text";
import { runNativeTranslation } from "./runNativeTranslation";

/** A line without its indentation and trailing white space. */
const LINE_CONTENT = /\S(?:.*\S)?/g;
const SAMPLE_LENGTH = 200;
const DOWNLOAD_THRESHOLD_MS = 1_500;

/** Translates each line by itself, because ML Kit drops line breaks. */
async function translateLines(
  text: string,
  languages: Pick<TranslationTaskRequest, "sourceLangCode" | "targetLangCode">,
  signal: AbortSignal,
): Promise<string> {
  const input = text.match(LINE_CONTENT) ?? [];
  const { translatedTexts } = await runNativeTranslation(signal, () =>
    onTranslateTask({ ...languages, input }),
  );
  const translatedLines = (translatedTexts as string[]).values();
  return text.replace(LINE_CONTENT, (line) => translatedLines.next().value || line);
}

/** Apple's Translation framework, on iOS 18 and later. It presents its own download prompt. */
export const appleTranslationEngine: TranslateEngine = {
  translateText: ({ text, targetLanguage, signal }) =>
    translateLines(text, { targetLangCode: targetLanguage }, signal),
};

/**
 * Google ML Kit, on Android. The module identifies each input's language and downloads its pack
 * without reporting it. Translating a sample first yields one source language for all lines, and a
 * slow sample means that a pack is downloading.
 */
export const mlKitEngine: TranslateEngine = {
  usesMlKit: true,
  async translateText({ text, targetLanguage, signal, onProgress }): Promise<string> {
    // ML Kit's only Chinese model writes simplified characters.
    if (targetLanguage === "zh-Hant") throw new ProviderFailure("unsupported_language");
    const targetLangCode = targetLanguage === "zh-Hans" ? "zh" : targetLanguage;
    const timer = setTimeout(() => onProgress?.("downloading"), DOWNLOAD_THRESHOLD_MS);
    const { sourceLanguage } = await runNativeTranslation(signal, () =>
      onTranslateTask({ input: truncateText(text, SAMPLE_LENGTH), targetLangCode }),
    ).finally(() => clearTimeout(timer));
    onProgress?.("translating");
    const sourceLangCode = sourceLanguage ?? undefined;
    return translateLines(text, { sourceLangCode, targetLangCode }, signal);
  },
};
