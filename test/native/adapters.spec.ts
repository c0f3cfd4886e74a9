import type { Device } from "./mocks/createDevice";
import { isAndroid } from "./mocks/nativeModule";
import { resetModules } from "./support/launchApp";

let device: Device;

beforeAll(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] }));
beforeEach(async () => {
  device = await resetModules();
});

describe("speechEngine", () => {
  function speakText() {
    const { speechEngine } = require("@/adapters/speech/speechEngine");
    const { signal } = new AbortController();
    return speechEngine.speakText({ text: "Hello", rate: 1, signal }).then(() => "done", String);
  }

  it("stops an utterance that never starts", async () => {
    const outcome = speakText();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await outcome).toContain("did not start");
    expect(device.speech.module.stop).toHaveBeenCalled();
  });

  it("does not limit an utterance that has started", async () => {
    const outcome = speakText();
    await jest.advanceTimersByTimeAsync(9_000);
    device.speech.emitEvent("Started");
    await jest.advanceTimersByTimeAsync(60_000);
    device.speech.emitEvent("Done");
    expect(await outcome).toBe("done");
  });

  it("fails when the engine never initializes", async () => {
    device.speech.module.getVoices.mockReturnValue(new Promise(() => {}));
    const outcome = speakText();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await outcome).toContain("timeout");
    expect(device.speech.utterances).toHaveLength(isAndroid ? 0 : 1);
  });
});

describe("shareReceiver", () => {
  function subscribeListener() {
    const listener = jest.fn();
    require("@/adapters/capture/shareReceiver").shareReceiver.subscribe(listener);
    return listener;
  }

  it("emits each share once, with a launch key only for Android's launch share", async () => {
    device.incomingShares.sendShare({ text: "cold" });
    const listener = subscribeListener();
    await jest.advanceTimersByTimeAsync(0);
    device.incomingShares.sendShare({ text: "warm" });
    if (device.state.linkingUrl) device.openUrl(device.state.linkingUrl);
    device.setAppState("active");
    await jest.advanceTimersByTimeAsync(0);
    expect(listener.mock.calls.flat()).toMatchObject([
      { texts: ["cold"], launchKey: isAndroid ? '{"text":"cold"}' : undefined },
      { texts: ["warm"], launchKey: undefined },
    ]);
  });

  it.each([
    "joinery://projects/1",
    "joinery://dataUrl=joineryShareKey?nonce=1",
    "joinery://dataUrl=joineryShareKey?nonce=1#other",
    "joinery://dataUrl=otherKey?nonce=1#text",
  ])("ignores %s", (input) => {
    subscribeListener();
    device.openUrl(input);
    expect(device.incomingShares.module.getShareIntent).not.toHaveBeenCalled();
  });
});

describe("translation engines", () => {
  const TEXT_EXTRA = "android.intent.extra.PROCESS_TEXT";
  const getModule = () => device.translationModules.ExpoTranslateText;

  function translateText(engineName: "system" | "onDevice", options = {}) {
    const { createDeviceDependencies } = require("@/adapters/createDeviceDependencies");
    const engine = createDeviceDependencies("").deviceTranslateEngines[engineName];
    const { signal } = new AbortController();
    return engine.translateText({ text: "eins", targetLanguage: "fr", signal, ...options });
  }

  it("keeps line breaks and indentation", async () => {
    expect(await translateText("onDevice", { text: "eins \r\n\n  zwei $&" })).toBe(
      "EINS \r\n\n  ZWEI $&",
    );
  });

  it.each([
    { input: "ERR_UNSUPPORTED_OS_VERSION", expected: "engine_unavailable" },
    { input: "INVALID_PARAMETER", expected: "unsupported_language" },
    { input: "MODEL_DOWNLOAD_FAILED", expected: "download_failed" },
    { input: "TEXT_TRANSLATE_FAILED", expected: "engine_failed" },
    { input: undefined, expected: "engine_failed" },
  ])("maps $input to $expected without the native message", async ({ input, expected }) => {
    const error = Object.assign(new Error("Translation failed for: eins"), { code: input });
    getModule().translateTask.mockRejectedValue(error);
    await expect(translateText("onDevice")).rejects.toMatchObject({
      code: expected,
      message: expect.not.stringContaining("eins"),
    });
  });

  if (isAndroid) {
    it("gives ML Kit one source language for all lines", async () => {
      await translateText("onDevice", { text: "eins\nzwei", targetLanguage: "zh-Hans" });
      expect(getModule().translateTask).toHaveBeenLastCalledWith({
        input: ["eins", "zwei"],
        sourceLangCode: "de",
        targetLangCode: "zh",
      });
    });

    it("refuses traditional Chinese, for which ML Kit would write simplified", async () => {
      await expect(translateText("onDevice", { targetLanguage: "zh-Hant" })).rejects.toMatchObject({
        code: "unsupported_language",
      });
    });

    it.each([
      { input: 100, expected: ["translating"] },
      { input: 20_000, expected: ["downloading", "translating"] },
    ])("reports $expected when the sample takes $input ms", async ({ input, expected }) => {
      getModule().translateTask.mockReturnValueOnce(
        new Promise((resolve) => setTimeout(resolve, input, {})),
      );
      const onProgress = jest.fn();
      await Promise.all([translateText("onDevice", { onProgress }), jest.runAllTimersAsync()]);
      expect(onProgress.mock.calls.flat()).toEqual(expected);
    });

    it.each([
      { input: { resultCode: -1, extra: { [TEXT_EXTRA]: "un" } }, expected: "un" },
      { input: { resultCode: -1 }, expected: "dismissed" },
      { input: { resultCode: 0, extra: { [TEXT_EXTRA]: "eins" } }, expected: "dismissed" },
    ])("reads the activity result $input as $expected", async ({ input, expected }) => {
      const { startActivity } = device.translationModules.ExpoIntentLauncher;
      startActivity.mockResolvedValue(input);
      expect(await translateText("system").catch(({ code }) => code)).toBe(expected);
      expect(startActivity.mock.calls).toMatchObject([
        [
          "android.intent.action.PROCESS_TEXT",
          { type: "text/plain", extra: { [TEXT_EXTRA]: "eins" } },
        ],
      ]);
    });

    it("reports a device without a text-processing app", async () => {
      const { startActivity } = device.translationModules.ExpoIntentLauncher;
      startActivity.mockRejectedValue(new Error("android.content.ActivityNotFoundException"));
      await expect(translateText("system")).rejects.toMatchObject({ code: "engine_unavailable" });
    });
  } else {
    it("queues calls behind the system sheet and skips a canceled one", async () => {
      const { translateSheet, translateTask } = getModule();
      const sheet = Promise.withResolvers();
      translateSheet.mockReturnValue(sheet.promise);
      const controller = new AbortController();
      const outcomesPromise = Promise.allSettled([
        translateText("system"),
        translateText("onDevice", { signal: controller.signal }),
        translateText("onDevice"),
      ]);
      await jest.advanceTimersByTimeAsync(0);
      expect(translateSheet).toHaveBeenCalled();
      expect(translateTask).not.toHaveBeenCalled();
      controller.abort();
      sheet.resolve({ cancelled: true });
      expect(await outcomesPromise).toMatchObject([
        { reason: { code: "dismissed" } },
        { reason: { code: "canceled" } },
        { value: "EINS" },
      ]);
    });
  }
});
