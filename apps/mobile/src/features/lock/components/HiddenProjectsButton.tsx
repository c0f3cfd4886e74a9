import type { ReactNode } from "react";

export function HiddenProjectsButton(): ReactNode {
  return null;
}
