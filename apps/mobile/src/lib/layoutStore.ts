import { create } from "zustand";

/** `isFullscreen` hides the tablet's sidebar. */
export const useLayoutStore = create(() => ({ isFullscreen: false }));
