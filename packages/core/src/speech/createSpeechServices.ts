import type { AacEncoder } from "@joinery/platform/aacEncoder";
import type { AudioPlayer } from "@joinery/platform/audioPlayer";
import type { FileSharer } from "@joinery/platform/fileSharer";
import type { MediaSession } from "@joinery/platform/mediaSession";
import type { SpeechEngine } from "@joinery/platform/speechEngine";
import type { StoreApi } from "zustand/vanilla";
import { createLogger } from "../common/createLogger";
import { DictionaryService } from "../dictionary/DictionaryService";
import { createPersistedStore } from "../settings/createPersistedStore";
import { AiVoiceDriver } from "./ai/AiVoiceDriver";
import { AudioCache, type AudioCacheDependencies } from "./ai/AudioCache";
import { AudioExporter } from "./ai/AudioExporter";
import { connectMediaSession } from "./connectMediaSession";
import { PlaybackService } from "./PlaybackService";
import { SystemVoiceDriver } from "./system/SystemVoiceDriver";
import { type VoiceSettings, voiceSettingsSchema } from "./voiceSettings";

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
  context: AudioCacheDependencies & SpeechDependencies & { aacEncoder: AacEncoder },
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
