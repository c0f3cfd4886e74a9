import { create } from "zustand";

const DOUBLE_TAP_TIMEOUT_MS = 350;
/** The maximum distance, on each axis, between the two taps of a double tap. */
export const DOUBLE_TAP_SLOP = 32;

export interface Press {
  controlId: string;
  /** Absent when a keyboard or screen reader activated the control. */
  point?: { x: number; y: number };
  isRepeatable?: boolean;
}

interface PressState {
  /** The number of accepted presses. */
  pressCount: number;
  /** The last press of a control that acts once, until `DOUBLE_TAP_TIMEOUT_MS` has elapsed. */
  recentPress?: Press;
}

export const usePressStore = create<PressState>(() => ({ pressCount: 0 }));

function isDoubleTap(first: Press, second: Press): boolean {
  if (!first.point || !second.point) return first.controlId === second.controlId;
  return (
    Math.abs(first.point.x - second.point.x) < DOUBLE_TAP_SLOP &&
    Math.abs(first.point.y - second.point.y) < DOUBLE_TAP_SLOP
  );
}

/**
 * Returns false for the second tap of a double tap. Taps are compared by position, because the
 * first one often replaces its control with another: the next row, a sheet or a screen.
 */
export function acceptPress(press: Press): boolean {
  const { pressCount, recentPress } = usePressStore.getState();
  if (recentPress && isDoubleTap(recentPress, press)) return false;
  usePressStore.setState({
    pressCount: pressCount + 1,
    recentPress: press.isRepeatable ? undefined : press,
  });
  setTimeout(() => {
    if (usePressStore.getState().recentPress === press)
      usePressStore.setState({ recentPress: undefined });
  }, DOUBLE_TAP_TIMEOUT_MS);
  return true;
}
