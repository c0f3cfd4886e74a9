import type { ServiceDependencies } from "@joinery/core/createServices";
import { browserShareReceiver } from "../capture/browserShareReceiver";
import { browserDeviceAuthentication } from "../lock/browserDeviceAuthentication";
import { browserDocumentReader } from "./browserDocumentReader";
import { browserFileStorage } from "./browserFileStorage";
import { browserShareSheet } from "./browserShareSheet";
import { createBrowserScheduler } from "./createBrowserScheduler";
import { openBrowserDatabase } from "./openBrowserDatabase";

const SECURE_KEY_PREFIX = "secure.";

export function createBrowserStandIns({
  documentPicker,
  openSqlDatabase,
  settingsStorage,
}: ServiceDependencies): Partial<ServiceDependencies> {
  return {
    openSqlDatabase: () => openBrowserDatabase(openSqlDatabase),
    backgroundScheduler: createBrowserScheduler(),
    // Unlike React Native, a browser does not compress a request body itself.
    bodyCompressor: {
      createGzipBody: (text) =>
        new Response(new Blob([text]).stream().pipeThrough(new CompressionStream("gzip"))).blob(),
    },
    fileStorage: browserFileStorage,
    shareSheet: browserShareSheet,
    shareReceiver: browserShareReceiver,
    documentPicker: { ...documentPicker, ...browserDocumentReader },
    deviceAuthentication: browserDeviceAuthentication,
    // A browser restarts `performance.now()` at each page load, and a device only at boot.
    monotonicClock: { getUptimeMs: () => performance.timeOrigin + performance.now() },
    appSwitcher: { setSnapshotObscured: async () => undefined },
    secureStorage: {
      getItem: (key) => settingsStorage.getItem(SECURE_KEY_PREFIX + key),
      setItem: (key, value) => settingsStorage.setItem(SECURE_KEY_PREFIX + key, value),
      removeItem: (key) => settingsStorage.removeItem(SECURE_KEY_PREFIX + key),
    },
  };
}
