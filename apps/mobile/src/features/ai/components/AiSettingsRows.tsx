import type { ReactNode } from "react";

export function AiSettingsRows(): ReactNode {
  return null;
}
