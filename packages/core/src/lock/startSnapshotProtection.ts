import type { AppLifecycle } from "@joinery/platform/appLifecycle";
import type { AppSwitcher } from "@joinery/platform/appSwitcher";
import type { StoreApi } from "zustand/vanilla";
import type { Logger } from "../common/createLogger";
import type { LockState } from "../projects/ProjectCatalog";

interface SnapshotProtectionDependencies {
  lockStore: StoreApi<LockState>;
  appLifecycle: AppLifecycle;
  appSwitcher: AppSwitcher;
  logger: Logger;
}

/** Obscures the app-switcher snapshot while hidden projects are unlocked. */
export function startSnapshotProtection({
  lockStore,
  appLifecycle,
  appSwitcher,
  logger,
}: SnapshotProtectionDependencies): void {
  let isObscured = false;

  function updateProtection(): void {
    const { isUnlocked } = lockStore.getState();
    // After a lock in the background, the last drawn frame may still show a hidden project.
    if (!isUnlocked && (!isObscured || !appLifecycle.isForeground())) return;
    isObscured = isUnlocked;
    // Repeated while unlocked, because Android drops the flag when it recreates the activity.
    appSwitcher
      .setSnapshotObscured(isObscured)
      .catch((error) => logger.warn("setSnapshotObscured failed", error));
  }

  lockStore.subscribe(updateProtection);
  appLifecycle.subscribe((isForeground) => {
    if (isForeground) updateProtection();
  });
}
