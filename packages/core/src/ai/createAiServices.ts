import type { ProviderClients } from "@joinery/api-client/providers/createProviderClients";
import type { TranslateEngine } from "@joinery/platform/translateEngine";
import type { DeviceEngineId } from "@joinery/shared/providers/catalog";
import type { BaseContext } from "../createBaseServices";
import type { ProviderServices } from "../providers/createProviderServices";
import { createPersistedStore } from "../settings/createPersistedStore";
import { TranslateSettings, translateSettingsSchema } from "../translate/TranslateSettings";
import { TranslationService } from "../translate/TranslationService";
import { TranslationWriter } from "../translate/TranslationWriter";
import { AiAssignments, aiAssignmentsSchema } from "./AiAssignments";
import { ComposeDrafts, composeDraftsSchema } from "./ComposeDrafts";
import { type ComposeDependencies, ComposeService } from "./ComposeService";
import { TitleSuggestionService } from "./TitleSuggestionService";

export interface AiDependencies extends ProviderClients {
  deviceTranslateEngines: Record<DeviceEngineId, TranslateEngine>;
}

export interface AiServices {
  aiAssignments: AiAssignments;
  translateSettings: TranslateSettings;
  translation: TranslationService;
  translationWriter: TranslationWriter;
  composeDrafts: ComposeDrafts;
  compose: ComposeService;
  titleSuggestions: TitleSuggestionService;
}

type AiContext = BaseContext &
  ProviderServices &
  Omit<AiDependencies, "voiceSynth" | "aacEncoder"> &
  Pick<ComposeDependencies, "photoPicker" | "imageEncoder">;

export async function createAiServices(context: AiContext): Promise<AiServices> {
  const { settingsStorage, cloudTranslateEngines, deviceTranslateEngines } = context;
  const [assignmentStore, translateStore, draftStore] = await Promise.all([
    createPersistedStore(settingsStorage, "ai-assignments", aiAssignmentsSchema),
    createPersistedStore(settingsStorage, "translate-settings", translateSettingsSchema),
    createPersistedStore(settingsStorage, "compose-drafts", composeDraftsSchema),
  ]);
  const aiAssignments = new AiAssignments(assignmentStore, context.providerKeys);
  const composeDrafts = new ComposeDrafts(draftStore, context.records);
  const engines = { ...cloudTranslateEngines, ...deviceTranslateEngines };
  return {
    aiAssignments,
    translateSettings: new TranslateSettings(translateStore, aiAssignments, context.localization),
    translation: new TranslationService(engines, context.providerCalls),
    translationWriter: new TranslationWriter(context),
    composeDrafts,
    compose: new ComposeService({ ...context, aiAssignments, composeDrafts }),
    titleSuggestions: new TitleSuggestionService({ ...context, aiAssignments }),
  };
}
