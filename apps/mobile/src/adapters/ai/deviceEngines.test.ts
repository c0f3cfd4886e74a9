import { startActivityAsync } from "expo-intent-launcher";
import { onTranslateSheet, onTranslateTask, TranslationError } from "expo-translate-text";
import { afterEach, expect, it, vi } from "vitest";
import { appleTranslationEngine, mlKitEngine } from "./onDeviceEngines";
import { processTextEngine, translationSheetEngine } from "./systemEngines";

// The native modules cannot load in Node. These mocks follow their Swift and Kotlin sources.
vi.mock("expo-translate-text", () => ({
  onTranslateTask: vi.fn(async ({ input }) => ({
    translatedTexts: Array.isArray(input) ? input.map((line) => line.toUpperCase()) : input,
    sourceLanguage: "de",
  })),
  onTranslateSheet: vi.fn(),
  TranslationError: class extends Error {
    constructor(message, code) {
      super(message);
      this.code = code;
    }
  },
}));
vi.mock("expo-intent-launcher", () => ({
  startActivityAsync: vi.fn(),
  ResultCode: { Success: -1 },
}));

const REQUEST = { text: "eins", targetLanguage: "fr", signal: new AbortController().signal };
const TEXT_EXTRA = "android.intent.extra.PROCESS_TEXT";

afterEach(() => {
  vi.resetAllMocks();
  vi.useRealTimers();
});

it.each([appleTranslationEngine, mlKitEngine])(
  "keeps line breaks and indentation",
  async (engine) => {
    expect(await engine.translateText({ ...REQUEST, text: "eins \r\n\n  zwei $&" })).toBe(
      "EINS \r\n\n  ZWEI $&",
    );
  },
);

it("gives ML Kit one source language for all lines", async () => {
  await mlKitEngine.translateText({ ...REQUEST, text: "eins\nzwei", targetLanguage: "zh-Hans" });
  expect(onTranslateTask).toHaveBeenLastCalledWith({
    input: ["eins", "zwei"],
    sourceLangCode: "de",
    targetLangCode: "zh",
  });
});

it("does not return simplified Chinese as traditional", async () => {
  await expect(
    mlKitEngine.translateText({ ...REQUEST, targetLanguage: "zh-Hant" }),
  ).rejects.toMatchObject({ code: "unsupported_language" });
});

it.each([
  { input: 100, expected: ["translating"] },
  { input: 20_000, expected: ["downloading", "translating"] },
])("reports $expected when the sample takes $input ms", async ({ input, expected }) => {
  vi.useFakeTimers();
  onTranslateTask.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, input, {})));
  const onProgress = vi.fn();
  await Promise.all([
    mlKitEngine.translateText({ ...REQUEST, onProgress }),
    vi.runAllTimersAsync(),
  ]);
  expect(onProgress.mock.calls.flat()).toEqual(expected);
});

it("queues calls behind the system sheet and skips a canceled one", async () => {
  const sheet = Promise.withResolvers();
  onTranslateSheet.mockReturnValue(sheet.promise);
  const controller = new AbortController();
  const outcomesPromise = Promise.allSettled([
    translationSheetEngine.translateText(REQUEST),
    appleTranslationEngine.translateText({ ...REQUEST, signal: controller.signal }),
    appleTranslationEngine.translateText(REQUEST),
  ]);
  await vi.waitFor(() => expect(onTranslateSheet).toHaveBeenCalled());
  expect(onTranslateTask).not.toHaveBeenCalled();
  controller.abort();
  sheet.resolve(null);
  expect(await outcomesPromise).toMatchObject([
    { reason: { code: "dismissed" } },
    { reason: { code: "canceled" } },
    { value: "EINS" },
  ]);
});

it.each([
  { input: "ERR_UNSUPPORTED_OS_VERSION", expected: "engine_unavailable" },
  { input: "INVALID_PARAMETER", expected: "unsupported_language" },
  { input: "MODEL_DOWNLOAD_FAILED", expected: "download_failed" },
  { input: "TEXT_TRANSLATE_FAILED", expected: "engine_failed" },
  { input: undefined, expected: "engine_failed" },
])("maps $input to $expected without the native message", async ({ input, expected }) => {
  onTranslateTask.mockRejectedValue(new TranslationError("Translation failed for: eins", input));
  await expect(mlKitEngine.translateText(REQUEST)).rejects.toMatchObject({
    code: expected,
    message: expect.not.stringContaining("eins"),
  });
});

it.each([
  { input: { resultCode: -1, extra: { [TEXT_EXTRA]: "un" } }, expected: "un" },
  { input: { resultCode: -1 }, expected: "dismissed" },
  { input: { resultCode: 0, extra: { [TEXT_EXTRA]: "eins" } }, expected: "dismissed" },
])("reads the activity result $input as $expected", async ({ input, expected }) => {
  startActivityAsync.mockResolvedValue(input);
  expect(await processTextEngine.translateText(REQUEST).catch(({ code }) => code)).toBe(expected);
  expect(startActivityAsync.mock.calls).toMatchObject([
    ["android.intent.action.PROCESS_TEXT", { type: "text/plain", extra: { [TEXT_EXTRA]: "eins" } }],
  ]);
});

it("reports an Android device without a text-processing app", async () => {
  startActivityAsync.mockRejectedValue(new Error("android.content.ActivityNotFoundException"));
  await expect(processTextEngine.translateText(REQUEST)).rejects.toMatchObject({
    code: "engine_unavailable",
  });
});
