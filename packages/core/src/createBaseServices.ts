import { createHttpClient, type HttpClient } from "@joinery/api-client/createHttpClient";
import type { AppLifecycle } from "@joinery/platform/appLifecycle";
import type { Clipboard } from "@joinery/platform/clipboard";
import type { ClipboardReader } from "@joinery/platform/clipboardReader";
import type { Clock } from "@joinery/platform/clock";
import type { Cryptography } from "@joinery/platform/cryptography";
import type { FileStorage } from "@joinery/platform/fileStorage";
import type { KeyValueStorage } from "@joinery/platform/keyValueStorage";
import type { Localization } from "@joinery/platform/localization";
import type { LogSink } from "@joinery/platform/logSink";
import type { NetworkStatus } from "@joinery/platform/networkStatus";
import type { BodyCompressor } from "@joinery/platform/requestBody";
import type { ShareSheet } from "@joinery/platform/shareSheet";
import type { SqlDatabase } from "@joinery/platform/sqlDatabase";
import { createStore, type StoreApi } from "zustand/vanilla";

import { EventEmitter } from "./common/EventEmitter";
import { UserError } from "./common/UserError";
import { Database } from "./database/Database";
import { migrateDatabase, readSchemaVersion } from "./database/migrateDatabase";
import { DraftService } from "./drafts/DraftService";
import { HistoryService } from "./history/HistoryService";
import { createExampleProject } from "./items/createExampleProject";
import { ItemCache } from "./items/ItemCache";
import { ItemService } from "./items/ItemService";
import { loadAppendOffset } from "./items/planPositions";
import { OutputService } from "./output/OutputService";
import { measureItem } from "./output/summarizeOutput";
import { createPlanPolicy, type PlanPolicy } from "./plans/PlanPolicy";
import { type LockState, ProjectCatalog } from "./projects/ProjectCatalog";
import { ProjectService } from "./projects/ProjectService";
import { CorrectedClock } from "./records/CorrectedClock";
import { createIdGenerator } from "./records/createIdGenerator";
import { RecordRepository } from "./records/RecordRepository";
import { RecordWriter } from "./records/RecordWriter";
import { RecoveryService } from "./recovery/RecoveryService";
import { SelectionService } from "./selections/SelectionService";
import { type AppSettings, appSettingsSchema } from "./settings/appSettings";
import { createPersistedStore } from "./settings/createPersistedStore";
import { SecretStorage } from "./settings/SecretStorage";

export interface BaseDependencies {
  apiUrl: string;
  openSqlDatabase(): Promise<SqlDatabase>;
  settingsStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  fileStorage: FileStorage;
  bodyCompressor: BodyCompressor;
  appLifecycle: AppLifecycle;
  clipboard: Clipboard;
  clipboardReader: ClipboardReader;
  clock: Clock;
  cryptography: Cryptography;
  localization: Localization;
  logSink: LogSink;
  networkStatus: NetworkStatus;
  shareSheet: ShareSheet;
}

/** Storage, projects, items and output: the services that every feature builds on. */
export interface BaseServices {
  database: Database;
  commits: Database["commits"];
  records: RecordRepository;
  recordWriter: RecordWriter;
  correctedClock: CorrectedClock;
  secretStorage: SecretStorage;
  httpClient: HttpClient;
  generateId(): string;
  settingsStore: StoreApi<AppSettings>;
  lockStore: StoreApi<LockState>;
  planPolicy: PlanPolicy;
  projectCatalog: ProjectCatalog;
  itemCache: ItemCache;

  /** Emits an object key after sync stored its file. */
  mediaDownloads: EventEmitter<string>;
  projects: ProjectService;
  items: ItemService;
  recovery: RecoveryService;
  selections: SelectionService;
  history: HistoryService;
  createExampleProject(): Promise<string>;
  output: OutputService;
  drafts: DraftService;
  createItemDraft: DraftService["createItemDraft"];
}

/** What a feature's composition function receives. Secrets go through `secretStorage`. */
export type BaseContext = Omit<BaseDependencies, "openSqlDatabase" | "secureStorage"> &
  BaseServices;

/** On a full disk even a read fails, because SQLite cannot create its WAL index file. */
export function createBaseServices(dependencies: BaseDependencies): Promise<BaseServices> {
  return openBaseServices(dependencies).catch((cause: unknown) => {
    if (cause instanceof UserError) throw cause;
    throw new UserError(
      "Couldn't open your projects. Check that this device has free storage, then try again.",
      { cause },
    );
  });
}

async function openBaseServices(dependencies: BaseDependencies): Promise<BaseServices> {
  const [sqlDatabase, settingsStore, planPolicy, appendOffset] = await Promise.all([
    dependencies.openSqlDatabase(),
    createPersistedStore(dependencies.settingsStorage, "settings", appSettingsSchema),
    createPlanPolicy(dependencies),
    loadAppendOffset(dependencies.settingsStorage, dependencies.cryptography),
  ]);
  const database = new Database(sqlDatabase);
  const secretStorage = new SecretStorage(dependencies.secureStorage);
  const schemaVersion = await readSchemaVersion(database);
  // The iOS keychain survives a reinstall, and its secrets belong to the removed database.
  if (schemaVersion === 0) await secretStorage.removeAllItems();
  await migrateDatabase(database, schemaVersion);

  const records = new RecordRepository();
  const correctedClock = new CorrectedClock(dependencies.clock);
  const lockStore = createStore<LockState>(() => ({ isUnlocked: false }));
  const projectCatalog = new ProjectCatalog({
    database,
    records,
    planPolicy,
    lockStore,
  });
  await projectCatalog.loadProjects();

  const services = {
    database,
    commits: database.commits,
    records,
    recordWriter: new RecordWriter(records, correctedClock),
    correctedClock,
    secretStorage,
    httpClient: createHttpClient(dependencies.apiUrl),
    generateId: createIdGenerator(dependencies.clock, dependencies.cryptography),
    settingsStore,
    lockStore,
    planPolicy,
    projectCatalog,
    itemCache: new ItemCache(database, records, measureItem),

    mediaDownloads: new EventEmitter<string>(),
  };
  const projects = new ProjectService(services);
  const items = new ItemService({ ...services, appendOffset });
  const drafts = new DraftService({ ...dependencies, ...services, projects, items });
  const history = new HistoryService({ ...dependencies, ...services });
  const output = new OutputService({ ...dependencies, ...services, history });
  return {
    ...services,
    projects,
    items,
    recovery: new RecoveryService({ ...dependencies, ...services, items }),
    drafts,
    createItemDraft: (item) => drafts.createItemDraft(item),
    selections: new SelectionService({ ...services, items }),
    history,
    createExampleProject: () => createExampleProject({ database, projects, items }),
    output,
  };
}
