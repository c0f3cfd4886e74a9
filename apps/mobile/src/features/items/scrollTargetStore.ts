import { create } from "zustand";

/** How long the list keeps correcting its offset while the rows around the target are measured. */
const SETTLE_DURATION_MS = 1_000;

export const useScrollTargetStore = create<{ target: { itemId: string } | null }>(() => ({
  target: null,
}));

/** Asks the list that holds `itemId` to bring it into view. */
export function scrollToItem(itemId: string): void {
  const target = { itemId };
  useScrollTargetStore.setState({ target });
  setTimeout(() => {
    if (useScrollTargetStore.getState().target === target) clearScrollTarget();
  }, SETTLE_DURATION_MS);
}

export function clearScrollTarget(): void {
  useScrollTargetStore.setState({ target: null });
}
