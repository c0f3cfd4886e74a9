import type { ReactNode } from "react";

export function PlanSettingsRows(): ReactNode {
  return null;
}
