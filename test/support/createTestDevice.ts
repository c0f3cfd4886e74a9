import { hash, randomBytes } from "node:crypto";
import { gzipSync } from "node:zlib";
import { EventEmitter } from "@joinery/core/common/EventEmitter";
import { type BaseDependencies, createBaseServices } from "@joinery/core/createBaseServices";
import type { FileStorage } from "@joinery/platform/fileStorage";
import { openNodeDatabase } from "./openNodeDatabase";

function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

function createMemoryFileStorage(): FileStorage {
  const files = new Map<string, Uint8Array>();
  return {
    writeFile: async (objectKey, bytes) => void files.set(objectKey, bytes),
    readFile: async (objectKey) => files.get(objectKey) ?? null,
    getFileUri: async (objectKey) => (files.has(objectKey) ? `memory://${objectKey}` : null),
    async createUploadBody(objectKey) {
      const bytes = files.get(objectKey);
      return bytes ? { data: Buffer.from(bytes), byteCount: bytes.length } : null;
    },
    deleteFile: async (objectKey) => void files.delete(objectKey),
    listFiles: async () =>
      [...files].map(([objectKey, bytes]) => ({
        objectKey,
        sizeBytes: bytes.length,
      })),
  };
}

function createObservableFlag() {
  const changes = new EventEmitter<boolean>();
  let value = true;
  return {
    getValue: () => value,
    setValue(nextValue: boolean) {
      value = nextValue;
      changes.emit(value);
    },
    subscribe: changes.subscribe.bind(changes),
  };
}

/** Creates one device's storage and hardware. Launching it again simulates a relaunch of the app. */
export function createTestDevice(databasePath?: string) {
  const sqlDatabase = openNodeDatabase(databasePath);
  const online = createObservableFlag();
  const foreground = createObservableFlag();
  const copiedTexts: string[] = [];
  const sharedTexts: string[] = [];
  const logEntries: unknown[][] = [];
  const appendLogEntry = (...values: unknown[]) => void logEntries.push(values);
  const dependencies = {
    // A test that sends requests replaces this with the address of a server that it started.
    apiUrl: "",
    openSqlDatabase: async () => sqlDatabase,
    settingsStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    fileStorage: createMemoryFileStorage(),
    bodyCompressor: { createGzipBody: async (text: string) => gzipSync(text) },
    appLifecycle: {
      isForeground: foreground.getValue,
      subscribe: foreground.subscribe,
    },
    networkStatus: { isOnline: online.getValue, subscribe: online.subscribe },
    clipboard: { setText: async (text: string) => copiedTexts.push(text) > 0 },
    clipboardReader: {
      readText: async () => copiedTexts.at(-1) ?? "",
      readImageUri: async (): Promise<string | null> => null,
    },
    shareSheet: {
      shareText: async (text: string) => sharedTexts.push(text) > 0,
    },
    clock: { getTimeMs: () => Date.now() },
    cryptography: {
      generateRandomBytes: (byteCount: number): Uint8Array => randomBytes(byteCount),
      computeSha256: async (text: string) => hash("sha256", text),
    },
    localization: { getLocale: (): string => "en-US", uses24HourClock: (): boolean => false },
    logSink: { warn: appendLogEntry, error: appendLogEntry },
  } satisfies BaseDependencies;
  return {
    ...dependencies,
    sqlDatabase,
    copiedTexts,
    sharedTexts,
    logEntries,
    setOnline: online.setValue,
    setForeground: foreground.setValue,
  };
}

/** Starts the base services on `device`. The result is a `BaseContext`. */
export async function launchTestApp(device = createTestDevice()) {
  return { ...device, ...(await createBaseServices(device)) };
}

export type TestApp = Awaited<ReturnType<typeof launchTestApp>>;

export function grantPremium({ planPolicy }: Pick<TestApp, "planPolicy">) {
  planPolicy.store.setState({ plan: "annual", expiresAt: null });
}

/** Creates a project with one selected item for each of `texts`, and keeps it open. */
export async function createOpenProject(app: TestApp, texts: string[] = [], title = "Test") {
  const projectId = await app.projects.createProject(title);
  await app.itemCache.openProject(projectId).loadPromise;
  await app.items.addItems(projectId, texts);
  const getItems = () => app.itemCache.store.getState()[projectId] ?? [];
  return {
    projectId,
    getItems,
    getTexts: () => getItems().map(({ text }) => text),
  };
}
