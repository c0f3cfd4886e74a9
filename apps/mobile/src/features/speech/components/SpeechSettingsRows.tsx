import type { ReactNode } from "react";

export function SpeechSettingsRows(): ReactNode {
  return null;
}
