import type { BackgroundScheduler } from "@joinery/platform/backgroundScheduler";
import { type AiDependencies, type AiServices, createAiServices } from "./ai/createAiServices";
import {
  type CaptureDependencies,
  type CaptureServices,
  createCaptureServices,
} from "./capture/createCaptureServices";
import { type BaseContext, type BaseDependencies, createBaseServices } from "./createBaseServices";
import {
  createImportServices,
  type ImportDependencies,
  type ImportServices,
} from "./import/createImportServices";
import {
  createLockServices,
  type LockDependencies,
  type LockServices,
} from "./lock/createLockServices";
import {
  createPlanServices,
  type PlanDependencies,
  type PlanServices,
} from "./plans/createPlanServices";
import { createPreviewServices, type PreviewServices } from "./preview/createPreviewServices";
import { createProviderServices, type ProviderServices } from "./providers/createProviderServices";
import { createSearchServices, type SearchServices } from "./search/createSearchServices";
import {
  createSpeechServices,
  type SpeechDependencies,
  type SpeechServices,
} from "./speech/createSpeechServices";
import { createSyncServices, type SyncServices } from "./sync/createSyncServices";

export type ServiceDependencies = BaseDependencies &
  ImportDependencies &
  CaptureDependencies &
  PlanDependencies &
  LockDependencies &
  AiDependencies &
  SpeechDependencies & { backgroundScheduler: BackgroundScheduler };

export type Services = BaseContext &
  SyncServices &
  ProviderServices &
  SearchServices &
  PreviewServices &
  ImportServices &
  CaptureServices &
  PlanServices &
  LockServices &
  AiServices &
  SpeechServices;

/** The composition root. Each stage receives the dependencies and the services of earlier stages. */
export async function createServices(dependencies: ServiceDependencies): Promise<Services> {
  const baseContext = { ...dependencies, ...(await createBaseServices(dependencies)) };
  // Sync restores the clock offset and removes orphaned files, so it precedes every feature.
  const context = {
    ...baseContext,
    ...(await createSyncServices(baseContext)),
    ...createProviderServices(baseContext),
  };
  const [plans, ai, preview, speech] = await Promise.all([
    createPlanServices(context),
    createAiServices(context),
    createPreviewServices(context),
    createSpeechServices(context),
  ]);
  context.syncTriggers.start();
  return {
    ...context,
    ...createImportServices(context),
    ...createSearchServices(context),
    ...createCaptureServices(context),
    ...createLockServices(context),
    ...plans,
    ...ai,
    ...preview,
    ...speech,
  };
}
