import type { ReactNode } from "react";

export function LockControls(): ReactNode {
  return null;
}
