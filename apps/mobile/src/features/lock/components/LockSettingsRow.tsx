import type { ReactNode } from "react";

export function LockSettingsRow(): ReactNode {
  return null;
}
