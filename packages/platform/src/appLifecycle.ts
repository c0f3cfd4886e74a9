export interface AppLifecycle {
  /** True unless the app is in the background. A system dialog over the app does not count. */
  isForeground(): boolean;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
