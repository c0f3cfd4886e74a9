export interface BackgroundScheduler {
  /** Must be called while the bundle loads. `task` resolves to false when it failed. */
  defineTask(task: () => Promise<boolean>): void;
  /** While enabled, the system runs the task at times of its own choosing. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
