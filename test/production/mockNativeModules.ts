import { getRandomValues, randomUUID } from "node:crypto";
import { vi } from "vitest";
import { createTestDevice } from "../support/createTestDevice";

/** Loading the app imports these, but a sync must not call them. */
const UNUSED_MODULE_NAMES = [
  "@expo/metro-runtime",
  "expo-audio",
  "expo-clipboard",
  "expo-document-picker",
  "expo-image-manipulator",
  "expo-image-picker",
  "expo-intent-launcher",
  "expo-linking",
  "expo-local-authentication",
  "expo-localization",
  "expo-screen-capture",
  "expo-share-intent",
  "expo-sharing",
  "expo-speech",
  "expo-translate-text",
];

function mockFileSystem(files: Map<string, Uint8Array>) {
  class Directory {
    create() {}
    list = () => [...files].map(([name, bytes]) => ({ name, size: bytes.length }));
  }
  class File {
    constructor(
      _parent: unknown,
      readonly uri: string,
    ) {}
    get exists() {
      return files.has(this.uri);
    }
    write = (bytes: Uint8Array) => files.set(this.uri, bytes);
    bytes = async () => files.get(this.uri) ?? new Uint8Array();
    delete = () => files.delete(this.uri);
    async move(destination: File) {
      destination.write(await this.bytes());
      this.delete();
    }
  }
  vi.doMock("expo-file-system", () => ({ Directory, File, Paths: {} }));
}

/** Replaces the native modules with one device's state, which outlasts `vi.resetModules`. */
export function mockNativeModules() {
  const { sqlDatabase, settingsStorage } = createTestDevice();
  const keychain = new Map<string, { value: string; keychainAccessible?: string }>();
  const device = {
    isLocked: false,
    appState: { currentState: "active", addEventListener: () => ({ remove() {} }) },
    files: new Map<string, Uint8Array>(),
    definedTasks: new Map<string, () => Promise<string>>(),
    registeredTasks: new Map<string, unknown>(),
    registerRootComponent: vi.fn(),
  };

  for (const name of UNUSED_MODULE_NAMES) vi.doMock(name, () => ({}));
  mockFileSystem(device.files);
  vi.doMock("react-native", () => ({ AppState: device.appState, Platform: { OS: "ios" } }));
  vi.doMock("expo", () => ({
    registerRootComponent: device.registerRootComponent,
    requireOptionalNativeModule: () => null,
  }));
  vi.doMock("expo-splash-screen", () => ({ preventAutoHideAsync: async () => true }));
  vi.doMock("expo-crypto", () => ({ getRandomValues, randomUUID }));
  vi.doMock("@react-native-async-storage/async-storage", () => ({ default: settingsStorage }));
  vi.doMock("@react-native-community/netinfo", () => ({
    default: { configure() {}, addEventListener() {} },
  }));
  vi.doMock("expo-sqlite", () => ({
    openDatabaseAsync: async () => ({
      prepareAsync: async (sql: string) => ({
        executeForRawResultAsync: async (parameters: []) => ({
          getAllAsync: () => sqlDatabase.executeStatement(sql, parameters),
        }),
        finalizeAsync: async () => undefined,
      }),
    }),
  }));
  vi.doMock("expo-secure-store", () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
    setItemAsync: async (key: string, value: string, options: object) =>
      keychain.set(key, { value, ...options }),
    deleteItemAsync: async (key: string) => keychain.delete(key),
    async getItemAsync(key: string) {
      const entry = keychain.get(key);
      if (entry && device.isLocked && entry.keychainAccessible !== "afterFirstUnlock")
        throw new Error(`The keychain entry is unreadable while locked: key=${key}`);
      return entry?.value ?? null;
    },
  }));
  vi.doMock("expo-task-manager", () => ({
    defineTask: (name: string, task: () => Promise<string>) => device.definedTasks.set(name, task),
  }));
  vi.doMock("expo-background-task", () => ({
    BackgroundTaskResult: { Success: "success", Failed: "failed" },
    registerTaskAsync: async (name: string, options: object) =>
      device.registeredTasks.set(name, options),
    unregisterTaskAsync: async (name: string) => device.registeredTasks.delete(name),
  }));
  return device;
}
