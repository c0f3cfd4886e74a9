import { getRandomValues, hash, randomUUID } from "node:crypto";
import appConfig from "../../../apps/mobile/app.config";
import {
  createAuthentication,
  createDocumentPicker,
  createFileSharing,
  createStore,
  createTextSharing,
} from "./dialogs";
import { createEventSource } from "./nativeModule";
import { createNetworking } from "./networking";
import { createAsyncStorage, createSecureStoreModule, createSqliteModule } from "./storage";
import {
  createBackgroundTasks,
  createIncomingShares,
  createScreenCapture,
  createSpeech,
  createTranslationModules,
} from "./systemServices";

export type Device = ReturnType<typeof createDevice>;

/** Creates one phone's storage, dialogs and system services. They outlast a process. */
export function createDevice() {
  const events = createEventSource();
  const state = {
    appState: "active",
    isScreenLocked: false,
    linkingUrl: null as string | null,
  };
  const asyncStorage = createAsyncStorage();
  const sqliteModule = createSqliteModule();
  const secureStoreModule = createSecureStoreModule(() => state.isScreenLocked);
  // The library's own native mock keeps its files in module state.
  jest.resetModules();
  const fileSystem: typeof import("expo-file-system") = jest.requireActual("expo-file-system");

  function openUrl(url: string) {
    state.linkingUrl = url;
    events.emit("url", { url });
  }

  const device = {
    state,
    events,
    fileSystem,
    clipboard: { text: "" },
    authentication: createAuthentication(),
    backgroundTasks: createBackgroundTasks(events),
    documentPicker: createDocumentPicker(),
    fileSharing: createFileSharing(),
    incomingShares: createIncomingShares(events, openUrl),
    networking: createNetworking(),
    screenCapture: createScreenCapture(),
    speech: createSpeech(events),
    store: createStore(),
    textSharing: createTextSharing(),
    translationModules: createTranslationModules(),
    openUrl,
    setAppState(appState: "active" | "inactive" | "background") {
      state.appState = appState;
      events.emit("change", appState);
    },
    setScreenSize(width: number, height: number) {
      const metrics = { width, height, scale: 3, fontScale: 1 };
      require("react-native").Dimensions.set({ window: metrics, screen: metrics });
    },
    installModules,
  };

  /** Connects a new module registry to this device. */
  function installModules() {
    Object.assign(globalThis.expo.modules, {
      ExpoGo: false,
      ExpoSQLite: sqliteModule,
      ExpoSecureStore: secureStoreModule,
      ExpoDocumentPicker: device.documentPicker.module,
      ExpoLocalAuthentication: device.authentication.module,
      ExpoScreenCapture: device.screenCapture.module,
      ExpoShareIntentModule: device.incomingShares.module,
      ExpoSharing: device.fileSharing.module,
      ExpoSpeech: device.speech.module,
      ExponentConstants: { manifest: appConfig, executionEnvironment: "bare" },
      StoreBilling: { ...events, ...device.store.module },
      ...device.backgroundTasks.modules,
      ...device.translationModules,
    });
    require("expo-modules-core").requireNativeViewManager = (moduleName: string) => moduleName;
    jest.doMock("expo-file-system", () => fileSystem);
    jest.doMock("expo-audio", () => device.speech.audioPackage);
    jest.doMock("@react-native-async-storage/async-storage", () => asyncStorage);
    // jest-expo prefers these packages' own native mocks, which keep no state, to `expo.modules`.
    jest.doMock("expo-clipboard", () => ({
      getStringAsync: async () => device.clipboard.text,
      getImageAsync: async () => null,
      setStringAsync: async (text: string) => Boolean(Object.assign(device.clipboard, { text })),
    }));
    jest.doMock("expo-crypto", () => ({
      CryptoDigestAlgorithm: { SHA256: "sha256" },
      digestStringAsync: async (algorithm: string, text: string) => hash(algorithm, text),
      getRandomValues: (array: Uint8Array) => getRandomValues(array),
      randomUUID,
    }));
    jest.doMock("expo-linking", () => ({
      ...jest.requireActual("expo-linking"),
      getLinkingURL: () => state.linkingUrl,
    }));

    const { AppState, Linking, NativeModules } = require("react-native");
    Object.assign(NativeModules, device.textSharing.modules, {
      Networking: device.networking.createModule(),
    });
    device.setScreenSize(390, 844);
    Object.defineProperty(AppState, "currentState", { get: () => state.appState });
    AppState.addEventListener = events.addListener;
    Linking.addEventListener = events.addListener;
    Linking.getInitialURL = async () => state.linkingUrl;
    globalThis.XMLHttpRequest = require("react-native/Libraries/Network/XMLHttpRequest").default;
  }

  return device;
}

export function createPremiumDevice() {
  const device = createDevice();
  device.store.completePurchase();
  return device;
}
