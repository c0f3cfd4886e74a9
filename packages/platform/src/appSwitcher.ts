export interface AppSwitcher {
  setSnapshotObscured(isObscured: boolean): Promise<void>;
}
