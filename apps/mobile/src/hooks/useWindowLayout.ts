import { useWindowDimensions } from "react-native";
import { create } from "zustand";

const MIN_TABLET_WIDTH = 768;
/** More than the height of any phone in landscape. */
const MIN_REGULAR_HEIGHT = 500;
const MIN_WIDE_PANE_WIDTH = 720;

/** `isFullscreen` hides the tablet's sidebar. */
export const useLayoutStore = create(() => ({ isFullscreen: false }));

interface WindowLayout {
  /** True for a phone in landscape. */
  isShort: boolean;
  /** The project list is a sidebar. */
  isTablet: boolean;
  sidebarWidth: number;
  /** The width of a screen: the window without the sidebar. */
  paneWidth: number;
  /** A screen holds two columns. */
  isPaneWide: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isShort = height < MIN_REGULAR_HEIGHT;
  const isTablet = width >= MIN_TABLET_WIDTH && !isShort;
  const sidebarWidth = isTablet ? Math.min(Math.max(Math.round(width * 0.29), 300), 380) : 0;
  const paneWidth = width - sidebarWidth;
  const isPaneWide = isTablet && paneWidth >= MIN_WIDE_PANE_WIDTH;
  return { isShort, isTablet, sidebarWidth, paneWidth, isPaneWide };
}

export function useIsTablet(): boolean {
  return useWindowLayout().isTablet;
}
