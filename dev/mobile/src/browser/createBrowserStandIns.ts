import type { ServiceDependencies } from "@joinery/core/createServices";
import { browserFileStorage } from "./browserFileStorage";
import { browserShareSheet } from "./browserShareSheet";
import { createBrowserScheduler } from "./createBrowserScheduler";
import { openBrowserDatabase } from "./openBrowserDatabase";

const SECURE_KEY_PREFIX = "secure.";

export function createBrowserStandIns({
  openSqlDatabase,
  settingsStorage,
}: ServiceDependencies): Partial<ServiceDependencies> {
  return {
    openSqlDatabase: () => openBrowserDatabase(openSqlDatabase),
    backgroundScheduler: createBrowserScheduler(),
    fileStorage: browserFileStorage,
    shareSheet: browserShareSheet,
    secureStorage: {
      getItem: (key) => settingsStorage.getItem(SECURE_KEY_PREFIX + key),
      setItem: (key, value) => settingsStorage.setItem(SECURE_KEY_PREFIX + key, value),
      removeItem: (key) => settingsStorage.removeItem(SECURE_KEY_PREFIX + key),
    },
  };
}
