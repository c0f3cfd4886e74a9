import { createProviderClients } from "@joinery/api-client/providers/createProviderClients";
import type { AiDependencies } from "@joinery/core/ai/createAiServices";
import { Platform } from "react-native";
import { appleTranslationEngine, mlKitEngine } from "./onDeviceEngines";
import { processTextEngine, translationSheetEngine } from "./systemEngines";

export function createAiAdapters(apiUrl: string): AiDependencies {
  return {
    ...createProviderClients(apiUrl),
    deviceTranslateEngines:
      Platform.OS === "android"
        ? { system: processTextEngine, onDevice: mlKitEngine }
        : { system: translationSheetEngine, onDevice: appleTranslationEngine },
  };
}
