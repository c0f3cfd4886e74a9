import { randomUUID } from "node:crypto";
import { createEventSource, isAndroid } from "./nativeModule";

type EventSource = ReturnType<typeof createEventSource>;

/** The native modules of expo-task-manager and expo-background-task. */
export function createBackgroundTasks(events: EventSource) {
  const optionsByTaskName = new Map<string, object>();
  return {
    optionsByTaskName,
    /** Resolves to the result that the task reports. */
    runTask: (taskName: string) =>
      new Promise((resolve) => {
        events.addListener("taskFinished", resolve);
        events.emit("executeTask", { executionInfo: { taskName } });
      }),
    modules: {
      ExpoTaskManager: {
        ...events,
        __expo_module_name__: "ExpoTaskManager",
        EVENT_NAME: "executeTask",
        isTaskRegisteredAsync: async (taskName: string) => optionsByTaskName.has(taskName),
        notifyTaskFinishedAsync: async (_taskName, { result }) =>
          events.emit("taskFinished", result),
      },
      ExpoBackgroundTask: {
        getStatusAsync: async () => 2,
        registerTaskAsync: async (taskName, options) => optionsByTaskName.set(taskName, options),
        unregisterTaskAsync: async (taskName: string) => optionsByTaskName.delete(taskName),
      },
    },
  };
}

/** ExpoShareIntentModule.swift with its share extension, and ExpoShareIntentModule.kt. */
export function createIncomingShares(events: EventSource, openUrl: (url: string) => void) {
  let storedPayload: object | undefined;
  return {
    /** Delivers a share to the running app, or stores it for the launch that follows. */
    sendShare(payload: object) {
      if (isAndroid && events.emit("onChange", { value: payload })) return;
      storedPayload = payload;
      if (!isAndroid) openUrl(`joinery://dataUrl=joineryShareKey?nonce=${randomUUID()}#text`);
    },
    module: {
      ...events,
      hasShareIntent: () => isAndroid && storedPayload !== undefined,
      getShareIntent: jest.fn(async () => {
        const value = isAndroid ? storedPayload : JSON.stringify(storedPayload);
        if (isAndroid) storedPayload = undefined;
        if (value) queueMicrotask(() => events.emit("onChange", { value }));
      }),
      clearShareIntent() {
        storedPayload = undefined;
      },
    },
  };
}

/** ScreenCaptureModule.kt sets FLAG_SECURE, and ScreenCaptureModule.swift adds a blur. */
export function createScreenCapture() {
  const createSetter = (isObscured: boolean) => async () => {
    screenCapture.isObscured = isObscured;
  };
  const screenCapture = {
    isObscured: false,
    module: isAndroid
      ? { preventScreenCapture: createSetter(true), allowScreenCapture: createSetter(false) }
      : {
          enableAppSwitcherProtection: createSetter(true),
          disableAppSwitcherProtection: createSetter(false),
        },
  };
  return screenCapture;
}

/** SpeechModule.kt ignores the result of `TextToSpeech.speak`, so a dead engine sends no event. */
export function createSpeech(events: EventSource) {
  const utterances: { id: string; text: string }[] = [];
  const createAudioPlayer = () => ({
    ...createEventSource(),
    paused: true,
    play() {
      this.paused = false;
    },
    pause() {
      this.paused = true;
    },
    setActiveForLockScreen() {},
    clearLockScreenControls() {},
    remove() {},
    release() {},
  });
  return {
    utterances,
    /** Sends an event for the last utterance. */
    emitEvent: (name: "Started" | "Done" | "Stopped" | "Error") =>
      events.emit(`Exponent.speaking${name}`, { id: utterances.at(-1)?.id }),
    module: {
      ...events,
      getVoices: jest.fn(async () => [{ identifier: "voice", name: "Voice", language: "en-US" }]),
      speak: async (id: string, text: string) => void utterances.push({ id, text }),
      stop: jest.fn(async () => undefined),
    },
    audioPackage: {
      createAudioPlayer,
      setAudioModeAsync: async () => undefined,
      setIsAudioActiveAsync: async () => undefined,
    },
  };
}

/** expo-translate-text returns the shape of its input. Its translation here is upper case. */
export function createTranslationModules() {
  return {
    ExpoTranslateText: {
      translateSheet: jest.fn(),
      translateTask: jest.fn(async ({ input }) => ({
        translatedTexts: Array.isArray(input) ? input.map((line) => line.toUpperCase()) : input,
        sourceLanguage: "de",
      })),
    },
    ExpoIntentLauncher: { startActivity: jest.fn() },
  };
}
