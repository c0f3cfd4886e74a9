import type { ServiceDependencies } from "@joinery/core/createServices";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import { getLocales } from "expo-localization";
import { createAiAdapters } from "./ai/createAiAdapters";
import { appLifecycle } from "./appLifecycle";
import { backgroundScheduler } from "./backgroundScheduler";
import { createCaptureAdapters } from "./capture/createCaptureAdapters";
import { cryptography } from "./cryptography";
import { fileStorage } from "./fileStorage";
import { createImportAdapters } from "./import/createImportAdapters";
import { createLockAdapters } from "./lock/createLockAdapters";
import { createNetworkStatus } from "./networkStatus";
import { createPlanAdapters } from "./plans/createPlanAdapters";
import { secureStorage } from "./secureStorage";
import { shareSheet } from "./shareSheet";
import { createSpeechAdapters } from "./speech/createSpeechAdapters";
import { openSqlDatabase } from "./sqlDatabase";

/** The real adapter for every platform interface. */
export function createDeviceDependencies(apiUrl: string): ServiceDependencies {
  return {
    apiUrl,
    openSqlDatabase,
    settingsStorage: AsyncStorage,
    secureStorage,
    fileStorage,
    appLifecycle,
    backgroundScheduler,
    clipboard: { setText: (text) => setStringAsync(text) },
    clock: { getTimeMs: () => Date.now() },
    cryptography,
    localization: { getLocale: () => getLocales()[0].languageTag },
    logSink: console,
    networkStatus: createNetworkStatus(),
    shareSheet,
    ...createImportAdapters(),
    ...createCaptureAdapters(),
    ...createPlanAdapters(),
    ...createLockAdapters(),
    ...createAiAdapters(apiUrl),
    ...createSpeechAdapters(),
  };
}
