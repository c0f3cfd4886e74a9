import type { BackgroundScheduler } from "@joinery/platform/backgroundScheduler";

import type { DocumentPicker } from "@joinery/platform/documentPicker";
import type { StreamingFileSharer } from "@joinery/platform/fileSharer";
import type { ImageEncoder } from "@joinery/platform/imageEncoder";
import type { PhotoPicker } from "@joinery/platform/photoPicker";
import type { ShareReceiver } from "@joinery/platform/shareReceiver";
import type { StoreApi } from "zustand/vanilla";
import { BackupService } from "./backup/BackupService";
import { RestoreService } from "./backup/RestoreService";
import { createLogger } from "./common/createLogger";
import {
  createLockServices,
  createPlanServices,
  type LockDependencies,
  type LockServices,
  type PlanDependencies,
  type PlanServices,
} from "./createAccessServices";
import { type BaseContext, type BaseDependencies, createBaseServices } from "./createBaseServices";
import {
  type AiDependencies,
  type AiServices,
  createAiServices,
  createProviderServices,
  createSpeechServices,
  type ProviderServices,
  type SpeechDependencies,
  type SpeechServices,
} from "./createProviderServices";
import { createSyncServices, type SyncServices } from "./createSyncServices";
import { ImageService } from "./images/ImageService";
import { ImportService } from "./import/ImportService";
import { type PreviewSettings, previewSettingsSchema } from "./preview/previewSettings";
import { SearchService } from "./search/SearchService";
import { createPersistedStore } from "./settings/createPersistedStore";
import { CaptureQueue } from "./warehouse/CaptureQueue";
import { IncomingShareService } from "./warehouse/IncomingShareService";
import { createShareJournalLoader } from "./warehouse/shareJournal";
import { WarehouseService } from "./warehouse/WarehouseService";

export interface CaptureDependencies {
  imageEncoder: ImageEncoder;
  photoPicker: PhotoPicker;
  shareReceiver: ShareReceiver;
}

export interface CaptureServices {
  images: ImageService;
  warehouse: WarehouseService;
  captureQueue: CaptureQueue;
  incomingShares: IncomingShareService;
}

export function createCaptureServices(context: BaseContext & CaptureDependencies): CaptureServices {
  const logger = createLogger(context.logSink, "capture");
  const loadJournal = createShareJournalLoader(context.settingsStorage, logger);
  const images = new ImageService({ ...context, logger });
  const warehouse = new WarehouseService({ ...context, images, logger });
  const captureQueue = new CaptureQueue({ ...context, warehouse, loadJournal, logger });
  const incomingShares = new IncomingShareService({ ...context, captureQueue, loadJournal });
  return { images, warehouse, captureQueue, incomingShares };
}

export type ServiceDependencies = BaseDependencies &
  CaptureDependencies &
  PlanDependencies &
  LockDependencies &
  AiDependencies &
  SpeechDependencies & {
    backgroundScheduler: BackgroundScheduler;
    documentPicker: DocumentPicker;
    fileSharer: StreamingFileSharer;
  };

/** Every service and device capability. Only the entry points and tests receive this type. */
export type ServiceGraph = BaseContext &
  SyncServices &
  ProviderServices &
  CaptureServices &
  PlanServices &
  LockServices &
  AiServices &
  SpeechServices &
  StandaloneServices;

interface StandaloneServices {
  backups: BackupService;
  backupRestore: RestoreService;
  fileImport: ImportService;
  search: SearchService;
  previewSettingsStore: StoreApi<PreviewSettings>;
}

/** A service's state, read-only, and the listed methods. */
type ServiceView<
  Name extends "itemCache" | "planPolicy" | "projectCatalog",
  Method extends keyof ServiceGraph[Name],
> = Pick<ServiceGraph[Name], Method> & { store: Omit<ServiceGraph[Name]["store"], "setState"> };

/** What screens can reach: no database, record writer or secret, and no way to set the lock or plan. */
export type Services = Pick<
  ServiceGraph,
  | "account"
  | "appLifecycle"
  | "clock"
  | "createExampleProject"
  | "createItemDraft"
  | "drafts"
  | "history"
  | "items"
  | "localization"
  | "networkStatus"
  | "output"
  | "projects"
  | "providerKeys"
  | "recovery"
  | "selections"
  | "settingsStore"
  | "sync"
> &
  CaptureServices &
  PlanServices &
  LockServices &
  AiServices &
  SpeechServices &
  StandaloneServices & {
    commits: Pick<ServiceGraph["commits"], "subscribe">;
    lockStore: Omit<ServiceGraph["lockStore"], "setState">;
    itemCache: ServiceView<"itemCache", "openProject" | "runWithItems">;
    planPolicy: ServiceView<"planPolicy", "assertPremium" | "getRemainingCopyCount" | "isPremium">;
    projectCatalog: ServiceView<
      "projectCatalog",
      "assertCanCreateProject" | "assertProjectEditable" | "getProject"
    >;
  };

/** The composition root. Each stage receives the dependencies and the services of earlier stages. */
export async function createServices(dependencies: ServiceDependencies): Promise<ServiceGraph> {
  const baseContext = { ...dependencies, ...(await createBaseServices(dependencies)) };
  // Sync restores the clock offset and removes orphaned files, so it precedes every feature.
  const context = {
    ...baseContext,
    ...(await createSyncServices(baseContext)),
    ...createProviderServices(baseContext),
  };
  const [plans, ai, previewSettingsStore, speech] = await Promise.all([
    createPlanServices(context),
    createAiServices(context),
    createPersistedStore(context.settingsStorage, "preview", previewSettingsSchema),
    createSpeechServices(context),
    context.drafts.loadDrafts(),
  ]);
  context.syncTriggers.start();
  return {
    ...context,
    backups: new BackupService(context),
    backupRestore: new RestoreService(context),
    fileImport: new ImportService(context),
    search: new SearchService(context),
    ...createCaptureServices(context),
    ...createLockServices(context),
    ...plans,
    ...ai,
    previewSettingsStore,
    ...speech,
  };
}
