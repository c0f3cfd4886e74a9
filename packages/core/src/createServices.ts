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
import { createSearchServices, type SearchServices } from "./search/createSearchServices";
import {
  createSpeechServices,
  type SpeechDependencies,
  type SpeechServices,
} from "./speech/createSpeechServices";

export type ServiceDependencies = BaseDependencies &
  ImportDependencies &
  CaptureDependencies &
  PlanDependencies &
  LockDependencies &
  AiDependencies &
  SpeechDependencies;

export type Services = BaseContext &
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
  const context = { ...dependencies, ...(await createBaseServices(dependencies)) };
  const [importServices, search, capture, plans, lock, ai, preview, speech] = await Promise.all([
    createImportServices(context),
    createSearchServices(context),
    createCaptureServices(context),
    createPlanServices(context),
    createLockServices(context),
    createAiServices(context),
    createPreviewServices(context),
    createSpeechServices(context),
  ]);
  return {
    ...context,
    ...importServices,
    ...search,
    ...capture,
    ...plans,
    ...lock,
    ...ai,
    ...preview,
    ...speech,
  };
}
