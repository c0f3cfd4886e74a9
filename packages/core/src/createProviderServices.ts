import type { ProviderClients } from "@joinery/api-client/providers/createProviderClients";
import type { AacEncoder } from "@joinery/platform/aacEncoder";
import type { AudioPlayer } from "@joinery/platform/audioPlayer";
import type { FileSharer } from "@joinery/platform/fileSharer";
import type { MediaSession } from "@joinery/platform/mediaSession";
import type { SpeechEngine } from "@joinery/platform/speechEngine";
import type { TranslateEngine } from "@joinery/platform/translateEngine";
import type { DeviceEngineId } from "@joinery/shared/providers/catalog";
import type { StoreApi } from "zustand/vanilla";
import { AiAssignments, aiAssignmentsSchema } from "./ai/AiAssignments";
import { ComposeDrafts, composeDraftsSchema } from "./ai/ComposeDrafts";
import { type ComposeDependencies, ComposeService } from "./ai/ComposeService";
import { TitleSuggestionService } from "./ai/TitleSuggestionService";
import { createLogger } from "./common/createLogger";
import type { BaseContext } from "./createBaseServices";
import { DictionaryService } from "./dictionary/DictionaryService";
import { ProviderCallRunner } from "./providers/ProviderCallRunner";
import { ProviderKeys } from "./providers/ProviderKeys";
import { createPersistedStore } from "./settings/createPersistedStore";
import { AiVoiceDriver } from "./speech/ai/AiVoiceDriver";
import { AudioCache, type AudioCacheDependencies } from "./speech/ai/AudioCache";
import { AudioExporter } from "./speech/ai/AudioExporter";
import { connectMediaSession } from "./speech/connectMediaSession";
import { PlaybackService } from "./speech/PlaybackService";
import { SystemVoiceDriver } from "./speech/system/SystemVoiceDriver";
import { type VoiceSettings, voiceSettingsSchema } from "./speech/voiceSettings";
import { TranslateSettings, translateSettingsSchema } from "./translate/TranslateSettings";
import { TranslationService } from "./translate/TranslationService";
import { TranslationWriter } from "./translate/TranslationWriter";

export interface ProviderServices {
  providerKeys: ProviderKeys;
  providerCalls: ProviderCallRunner;
}

export function createProviderServices(context: BaseContext): ProviderServices {
  const logger = createLogger(context.logSink, "providers");
  const providerKeys = new ProviderKeys(context.secretStorage);
  // The first screen shows no key, so launch does not wait for the keychain.
  providerKeys
    .loadMaskedKeys()
    .catch((error) => logger.warn("Reading provider keys failed", error));
  return {
    providerKeys,
    providerCalls: new ProviderCallRunner({ ...context, providerKeys, logger }),
  };
}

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

export interface SpeechDependencies {
  speechEngine: SpeechEngine;
  audioPlayer: AudioPlayer;
  mediaSession: MediaSession;
  fileSharer: FileSharer;
}

export interface SpeechServices {
  speechEngine: SpeechEngine;
  voiceSettingsStore: StoreApi<VoiceSettings>;
  dictionary: DictionaryService;
  playback: PlaybackService;
  audioCache: AudioCache;
  audioExporter: AudioExporter;
}

export async function createSpeechServices(
  context: BaseContext & AudioCacheDependencies & SpeechDependencies & { aacEncoder: AacEncoder },
): Promise<SpeechServices> {
  const services = {
    speechEngine: context.speechEngine,
    voiceSettingsStore: await createPersistedStore(
      context.settingsStorage,
      "voice",
      voiceSettingsSchema,
    ),
    dictionary: new DictionaryService(context),
    audioCache: new AudioCache(context),
  };
  const dependencies = { ...context, ...services, logger: createLogger(context.logSink, "speech") };
  const playback = new PlaybackService({
    ...dependencies,
    drivers: { system: new SystemVoiceDriver(dependencies), ai: new AiVoiceDriver(dependencies) },
  });
  connectMediaSession({ ...dependencies, playback });
  return { ...services, playback, audioExporter: new AudioExporter(dependencies) };
}
