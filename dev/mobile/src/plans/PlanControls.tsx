import type { ReactNode } from "react";

export function PlanControls(): ReactNode {
  return null;
}
