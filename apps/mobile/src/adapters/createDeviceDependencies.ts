import { createProviderClients } from "@joinery/api-client/providers/createProviderClients";
import { createLogger } from "@joinery/core/common/createLogger";
import type { ServiceDependencies } from "@joinery/core/createServices";
import { StoreBilling } from "@joinery/core/plans/StoreBilling";
import type { NativeStore } from "@joinery/platform/nativeStore";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { requireOptionalNativeModule } from "expo";
import { setStringAsync } from "expo-clipboard";
import { getCalendars, getLocales } from "expo-localization";
import { Platform } from "react-native";
import { appleTranslationEngine, mlKitEngine } from "./ai/onDeviceEngines";
import { processTextEngine, translationSheetEngine } from "./ai/systemEngines";
import { appLifecycle } from "./appLifecycle";
import { backgroundScheduler } from "./backgroundScheduler";
import { bodyCompressor } from "./bodyCompressor";
import { clipboardReader } from "./capture/clipboardReader";
import { imageEncoder } from "./capture/imageEncoder";
import { photoPicker } from "./capture/photoPicker";
import { shareReceiver } from "./capture/shareReceiver";
import { cryptography } from "./cryptography";
import { documentPicker } from "./documentPicker";
import { fileSharer } from "./fileSharer";
import { fileStorage } from "./fileStorage";
import { appSwitcher } from "./lock/appSwitcher";
import { deviceAuthentication } from "./lock/deviceAuthentication";
import { createNetworkStatus } from "./networkStatus";
import { secureStorage } from "./secureStorage";
import { shareSheet } from "./shareSheet";
import { audioPlayer } from "./speech/audioPlayer";
import { SilentPlayerMediaSession } from "./speech/SilentPlayerMediaSession";
import { speechEngine } from "./speech/speechEngine";
import { openSqlDatabase } from "./sqlDatabase";

/** The real adapter for every platform interface. */
export function createDeviceDependencies(apiUrl: string): ServiceDependencies {
  const nativeStore = requireOptionalNativeModule<NativeStore>("StoreBilling");
  return {
    apiUrl,
    openSqlDatabase,
    settingsStorage: AsyncStorage,
    secureStorage,
    fileStorage,
    bodyCompressor,
    appLifecycle,
    backgroundScheduler,
    clipboard: { setText: (text) => setStringAsync(text) },
    clock: { getTimeMs: () => Date.now() },
    cryptography,
    localization: {
      getLocale: () => getLocales()[0].languageTag,
      uses24HourClock: () => getCalendars()[0].uses24hourClock ?? undefined,
    },
    logSink: console,
    networkStatus: createNetworkStatus(),
    shareSheet,
    documentPicker,
    fileSharer,
    clipboardReader,
    imageEncoder,
    photoPicker,
    shareReceiver,
    billing: new StoreBilling(nativeStore, createLogger(console, "billing")),
    purchaseUpdates: {
      subscribe: (listener) => void nativeStore?.addListener("onPurchasesUpdated", listener),
    },
    appSwitcher,
    deviceAuthentication,
    // React Native counts from the device's boot, so the value continues across a relaunch.
    monotonicClock: { getUptimeMs: () => performance.now() },
    ...createProviderClients(apiUrl),
    deviceTranslateEngines:
      Platform.OS === "android"
        ? { system: processTextEngine, onDevice: mlKitEngine }
        : { system: translationSheetEngine, onDevice: appleTranslationEngine },
    speechEngine,
    audioPlayer,
    mediaSession: new SilentPlayerMediaSession(),
  };
}
