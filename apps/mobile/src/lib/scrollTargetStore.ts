import { create } from "zustand";

/** How long a list has to lay out the target row. */
const LAYOUT_TIMEOUT_MS = 5_000;
/** How long the list keeps the target in view after the target's offset last changed. */
const SETTLE_DURATION_MS = 1_000;

export const useScrollTargetStore = create<{ target: { itemId: string } | null }>(() => ({
  target: null,
}));

let expiryTimer: ReturnType<typeof setTimeout> | undefined;

/** Asks the list that holds `itemId` to bring it into view. */
export function scrollToItem(itemId: string): void {
  restartExpiryTimer(LAYOUT_TIMEOUT_MS);
  useScrollTargetStore.setState({ target: { itemId } });
}

export function restartExpiryTimer(durationMs = SETTLE_DURATION_MS): void {
  clearTimeout(expiryTimer);
  expiryTimer = setTimeout(clearScrollTarget, durationMs);
}

export function clearScrollTarget(): void {
  useScrollTargetStore.setState({ target: null });
}
